export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows its prompt, so only the system settings can grant it. */
export type PermissionState = "granted" | "undetermined" | "denied" | "blocked";

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin. It never decreases within one process. */
  getMonotonicTime(): number;
}

export interface Logger {
  reportError(message: string, cause: unknown): void;
}
