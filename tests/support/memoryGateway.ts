import type { MemoryStore } from "@/dev/fakes/memoryStore";
import type { Caller } from "@/functions/src/types";
import { userSchema } from "@/src/domain/company";
import { getDocumentPath, type ServerDocument } from "@/src/domain/documents";
import { canReadOthersTimesheets, hasJobAccess, hasSiteAccess, isFieldUser } from "@/src/domain/permissions";
import { type CallableName, ServerError, type ServerGateway } from "@/src/types/server";

type Data = Record<string, unknown>;
type CallHandler = (name: CallableName, caller: Caller, payload: unknown) => Promise<unknown>;

const getCollectionName = (path: string): string | undefined => path.split("/")[2];

const assertIsAllowed = (isAllowed: boolean, path: string): void => {
  if (!isAllowed) throw new ServerError("denied", `The rules refuse access to "${path}"`);
};

/** A gateway with the main decisions of firestore.rules. The real rules are tested on the emulator. */
export const createMemoryGateway = (
  store: MemoryStore,
  getCaller: () => Caller,
  handleCall: CallHandler,
): ServerGateway => {
  const getUser = () => {
    const { companyId, userId } = getCaller();
    const path = getDocumentPath(companyId, "users", userId);
    const user = userSchema.safeParse(store.documents.get(path)?.data).data;
    if (!user?.active) throw new ServerError("denied", `User "${userId}" is not active`);
    return user;
  };

  const assertCanRead = (path: string, document: ServerDocument | null): void => {
    const user = getUser();
    if (!document) return;
    const { foremanId, inspectorId, isAccepted, jobId, siteId } = document.data;
    if (foremanId === user.id || inspectorId === user.id) return;
    const collectionName = getCollectionName(path);
    if (collectionName === "timesheets")
      assertIsAllowed(isAccepted === true && canReadOthersTimesheets(user), path);
    if (typeof jobId === "string") assertIsAllowed(hasJobAccess(user, jobId), path);
    else if (collectionName === "jobs") assertIsAllowed(hasJobAccess(user, document.id), path);
    else if (typeof siteId === "string") assertIsAllowed(hasSiteAccess(user, siteId), path);
  };

  const assertCanWriteTimesheet = (path: string, before: Data | undefined, after: Data): void => {
    const user = getUser();
    const isAllowedTransition =
      !before ||
      (!before.isDeleted && before.status === "draft") ||
      (before.status === "sent_back" && after.status === "queued");
    const hasAccess =
      after.isDeleted === true || (isFieldUser(user) && hasJobAccess(user, String(after.jobId)));
    assertIsAllowed(after.foremanId === user.id && isAllowedTransition && hasAccess, path);
  };

  return {
    getDocument: async (path) => {
      const [document = null] = await store.getDocuments([path]);
      const { companyId, userId } = getCaller();
      if (path !== getDocumentPath(companyId, "users", userId)) assertCanRead(path, document);
      return document;
    },
    queryDocuments: async (query) => {
      const documents = await store.queryDocuments(query);
      [null, ...documents].forEach((document) => assertCanRead(query.collectionPath, document));
      return documents;
    },
    setDocument: async (path, data) => {
      const user = getUser();
      if (getCollectionName(path) !== "pushTokens") {
        const isOwnRecord = data.inspectorId === user.id && hasSiteAccess(user, String(data.siteId));
        const hasCurrentName = (data.inspectorName ?? user.name) === user.name;
        assertIsAllowed(isOwnRecord && hasCurrentName && !store.documents.has(path), path);
      }
      store.putDocument(path, data);
    },
    writeVersionedDocument: (path, data) =>
      store.runTransaction(async (transaction) => {
        const [current = null] = await transaction.getDocuments([path]);
        assertCanRead(path, current);
        if (current && current.data.version !== data.version - 1) return { isWritten: false, current };
        assertCanWriteTimesheet(path, current?.data, data);
        transaction.setDocument(path, { ...current?.data, ...data });
        return { isWritten: true };
      }),
    deleteDocument: async (path) => {
      getUser();
      store.documents.delete(path);
    },
    callFunction: async (name, payload) =>
      JSON.parse(JSON.stringify(await handleCall(name, getCaller(), JSON.parse(JSON.stringify(payload))))),
  };
};
