import type { DocumentQuery, ServerDocument } from "@/src/domain/documents";

/**
 * - `unreachable`, `timeout`: the outcome is unknown, because the request may still be committed.
 * - `denied`, `invalid`: the server refused the request and changed nothing.
 * - `invalidCredentials`, `accountDisabled`, `rateLimited`: a sign-in was refused.
 * - `sessionExpired`, `accountDisabled`: a token refresh was refused.
 */
export type ServerErrorKind =
  | "unreachable"
  | "timeout"
  | "denied"
  | "invalid"
  | "invalidCredentials"
  | "rateLimited"
  | "accountDisabled"
  | "sessionExpired";

/** The only error type with which `AuthService`, `ServerGateway` and `MediaStore` reject. */
export class ServerError extends Error {
  readonly kind: ServerErrorKind;

  constructor(kind: ServerErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ServerError";
    this.kind = kind;
  }
}

export interface AuthIdentity {
  userId: string;
  /** The token's company claim, or null for an account that no company issued. */
  companyId: string | null;
  /** Server time at which the token was issued, in epoch milliseconds. */
  issuedAt: number;
}

export interface AuthService {
  signIn(email: string, password: string): Promise<AuthIdentity>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Refreshes the token if it has expired. Rejects with `sessionExpired` when no user is signed in. */
  getIdentity(): Promise<AuthIdentity>;
}

export type VersionedData = Record<string, unknown> & { version: number };

export type VersionedWriteResult = { isWritten: true } | { isWritten: false; current: ServerDocument };

export type CallableName = "reviewTimesheet" | "applyTagChange" | "createMediaUrl";

/** Paths are complete Firestore paths. Every write also sets `updatedAt` to the server's time. */
export interface ServerGateway {
  getDocument(path: string): Promise<ServerDocument | null>;
  queryDocuments(query: DocumentQuery): Promise<ServerDocument[]>;
  setDocument(path: string, data: Record<string, unknown>): Promise<void>;
  /** Merges `data` in a transaction if the document is missing or its version is `data.version - 1`. */
  writeVersionedDocument(path: string, data: VersionedData): Promise<VersionedWriteResult>;
  deleteDocument(path: string): Promise<void>;
  callFunction(name: CallableName, payload: unknown): Promise<unknown>;
}

export interface MediaStore {
  /** `key` comes from `src/domain/media.ts`. Repeating an upload overwrites the same object. */
  upload(localUri: string, key: string): Promise<string>;
  /** Returns a short-lived download URL for a `remoteRef` that `upload` returned. */
  url(remoteRef: string): Promise<string>;
}
