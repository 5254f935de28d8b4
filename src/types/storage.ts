export type SqlValue = string | number | null;

/** One SQLite connection. `src/database` serializes all calls to it. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** Encrypted storage for small strings. Any key is allowed. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  /** `totalByteCount` is null when the server does not state a length. */
  onProgress?: (receivedByteCount: number, totalByteCount: number | null) => void;
}

/** Files in the documents directory. Paths are relative, because the directory moves between app updates. */
export interface FileStore {
  /** Copies a temporary file, such as picker output, to `path` and creates missing directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Downloads to `path`. An interrupted or aborted download leaves an existing file unchanged. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<{ byteCount: number }>;
  /** Returns a URI for images and uploads, or null if the file is missing. */
  getUri(path: string): Promise<string | null>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
}
