import type { DocumentQuery, ServerDocument } from "@/src/domain/documents";
import type { Clock, Logger } from "@/src/types/common";

export interface DocumentReader {
  /** Returns one result for each path, in order, with null for a missing document. */
  getDocuments(paths: string[]): Promise<(ServerDocument | null)[]>;
  queryDocuments(query: DocumentQuery): Promise<ServerDocument[]>;
}

/** All reads must precede the first write. Every write also sets `updatedAt` to the server's time. */
export interface DocumentTransaction extends DocumentReader {
  setDocument(path: string, data: Record<string, unknown>): void;
  /** Replaces the given top-level fields of an existing document. */
  updateDocument(path: string, data: Record<string, unknown>): void;
  deleteDocument(path: string): void;
}

/** Firestore with administrator access. `work` runs again when the transaction meets contention. */
export interface DocumentStore extends DocumentReader {
  runTransaction<Result>(work: (transaction: DocumentTransaction) => Promise<Result>): Promise<Result>;
}

export interface PushMessage {
  token: string;
  platform: "ios" | "android";
  title: string;
  body: string;
  timesheetId: string;
}

export interface PushSender {
  /** Resolves with the tokens that are no longer registered. Rejects if the send should be retried. */
  sendMessages(messages: PushMessage[]): Promise<{ deadTokens: string[] }>;
}

export interface MediaUrlSigner {
  createUploadUrl(key: string, contentType: string, byteCount: number): Promise<string>;
  createDownloadUrl(key: string): Promise<string>;
}

/** The verified token of a callable's request. Roles and access are read from the user's document. */
export interface Caller {
  userId: string;
  companyId: string;
}

/** What every handler needs. */
export interface HandlerContext {
  store: DocumentStore;
  clock: Pick<Clock, "getTime">;
  logger: Logger;
}

/** What an entry point hands to `createFunctions`. */
export interface FunctionDependencies {
  pushSender: PushSender;
  mediaUrlSigner: MediaUrlSigner;
}
