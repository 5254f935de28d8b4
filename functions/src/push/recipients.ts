import { type UserProfile, userSchema } from "@/src/domain/company";
import { getCollectionPath, getDocumentPath } from "@/src/domain/documents";
import { getReviewRefusal, hasJobAccess } from "@/src/domain/permissions";
import { type PushToken, pushTokenSchema } from "@/src/domain/pushToken";
import type { Timesheet } from "@/src/domain/timesheet";

import { readActiveUser } from "../readActiveUser";
import { readCompany } from "../readDocuments";
import type { DocumentReader, DocumentStore } from "../types";

const MAX_APPROVER_COUNT = 1000;

/** Registration rewrites a token's document, so the newest ones belong to the devices that are in use. */
const MAX_DEVICE_COUNT = 10;

type NotifiedSheet = Pick<Timesheet, "status" | "jobId" | "foremanId">;

const listApprovers = async (
  reader: DocumentReader,
  companyId: string,
  timesheet: NotifiedSheet,
): Promise<UserProfile[]> => {
  // A query takes one array-contains filter, and a company has fewer approvers than a large job has users.
  const [company, documents] = await Promise.all([
    readCompany(reader, companyId),
    reader.queryDocuments({
      collectionPath: getCollectionPath(companyId, "users"),
      filters: [{ field: "roles", operator: "array-contains", value: "approver" }],
      limit: MAX_APPROVER_COUNT,
    }),
  ]);
  return documents
    .map((document) => userSchema.parse(document.data))
    .filter((user) => getReviewRefusal(user, company, timesheet) === null);
};

const listRecipients = async (
  reader: DocumentReader,
  companyId: string,
  timesheet: NotifiedSheet,
): Promise<UserProfile[]> => {
  if (timesheet.status === "pending_approval") return listApprovers(reader, companyId, timesheet);
  const foreman = await readActiveUser(reader, { companyId, userId: timesheet.foremanId });
  return foreman && hasJobAccess(foreman, timesheet.jobId) ? [foreman] : [];
};

/** The tokens of the users who may review a pending sheet, or else of the sheet's foreman. */
export const listRecipientTokens = async (
  reader: DocumentReader,
  companyId: string,
  timesheet: NotifiedSheet,
): Promise<PushToken[]> => {
  const recipients = await listRecipients(reader, companyId, timesheet);
  const pages = await Promise.all(
    recipients.map((user) =>
      reader.queryDocuments({
        collectionPath: getCollectionPath(companyId, "pushTokens"),
        filters: [{ field: "userId", operator: "==", value: user.id }],
        direction: "desc",
        limit: MAX_DEVICE_COUNT,
      }),
    ),
  );
  return pages.flat().flatMap((document) => pushTokenSchema.safeParse(document.data).data ?? []);
};

/** Keeps a document whose device registered a new token while the send was in progress. */
export const deleteTokens = (store: DocumentStore, companyId: string, tokens: PushToken[]): Promise<void> =>
  store.runTransaction(async (transaction) => {
    const getPath = (id: string): string => getDocumentPath(companyId, "pushTokens", id);
    const documents = await transaction.getDocuments(tokens.map(({ id }) => getPath(id)));
    tokens.forEach(({ id, token }, index) => {
      if (documents[index]?.data.token === token) transaction.deleteDocument(getPath(id));
    });
  });
