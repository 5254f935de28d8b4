import { type UserProfile, userSchema } from "@/src/domain/company";
import { getDocumentPath } from "@/src/domain/documents";

import { readDocument } from "./readDocuments";
import type { Caller, DocumentReader } from "./types";

/** Returns null if the user is missing or deactivated. A token stays valid for an hour after either. */
export const readActiveUser = async (reader: DocumentReader, caller: Caller): Promise<UserProfile | null> => {
  const path = getDocumentPath(caller.companyId, "users", caller.userId);
  const user = await readDocument(reader, path, userSchema);
  return user?.active ? user : null;
};
