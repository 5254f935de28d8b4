export type CollectionName =
  | "users"
  | "employees"
  | "checklistTemplates"
  | "jobs"
  | "sites"
  | "tasks"
  | "costCodes"
  | "timesheets"
  | "inspections"
  | "photos"
  | "tags"
  | "tagEvents"
  | "pushTokens"
  | "employeeDayTotals"
  | "tagNumberIndex"
  | "processedMutations"
  | "notifications";

export const getCompanyPath = (companyId: string): string => `companies/${companyId}`;

export const getCollectionPath = (companyId: string, collection: CollectionName): string =>
  `${getCompanyPath(companyId)}/${collection}`;

export const getDocumentPath = (companyId: string, collection: CollectionName, id: string): string =>
  `${getCollectionPath(companyId, collection)}/${id}`;

/** A position in the order `(updatedAt, id)`. */
export interface DocumentCursor {
  /** Epoch microseconds, which is Firestore's precision. */
  updatedAtMicros: number;
  id: string;
}

/** A stored document. `data` holds its own `id` field and omits `updatedAt`. It is not validated yet. */
export interface ServerDocument extends DocumentCursor {
  data: Record<string, unknown>;
}

export type FilterValue = string | number | boolean;

export type QueryFilter =
  | { field: string; operator: "==" | "array-contains"; value: FilterValue }
  | { field: string; operator: "in"; value: FilterValue[] };

/** Results are ordered by `(updatedAt, id)`. */
export interface DocumentQuery {
  collectionPath: string;
  filters: QueryFilter[];
  /** Defaults to ascending. */
  direction?: "asc" | "desc";
  /** An empty `id` starts before the first document with that `updatedAtMicros`. */
  startAfter?: DocumentCursor;
  limit: number;
}

/** The fields that the `Timestamp` classes of both Firestore SDKs have. */
interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

export const convertToMicros = ({ seconds, nanoseconds }: TimestampParts): number =>
  seconds * 1_000_000 + Math.floor(nanoseconds / 1000);

export const convertFromMicros = (micros: number): TimestampParts => ({
  seconds: Math.floor(micros / 1_000_000),
  nanoseconds: (micros % 1_000_000) * 1000,
});
