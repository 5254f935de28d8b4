import { getDocumentPath } from "@/src/domain/documents";

import type { Caller, DocumentReader, DocumentTransaction } from "./types";

// The id includes the user, so one user's mutationId cannot acknowledge another user's request.
const getRecordId = (caller: Caller, mutationId: string): string => `${caller.userId}_${mutationId}`;

const getRecordPath = (caller: Caller, mutationId: string): string =>
  getDocumentPath(caller.companyId, "processedMutations", getRecordId(caller, mutationId));

export const isMutationProcessed = async (
  reader: DocumentReader,
  caller: Caller,
  mutationId: string,
): Promise<boolean> => {
  const [document] = await reader.getDocuments([getRecordPath(caller, mutationId)]);
  return Boolean(document);
};

/** Call it in the transaction that applies the mutation. Refusals are not recorded. */
export const recordProcessedMutation = (
  transaction: DocumentTransaction,
  caller: Caller,
  mutationId: string,
): void => {
  transaction.setDocument(getRecordPath(caller, mutationId), {
    id: getRecordId(caller, mutationId),
    userId: caller.userId,
    mutationId,
  });
};
