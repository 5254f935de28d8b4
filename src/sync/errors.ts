import { type Reason, ReasonError } from "@/src/domain/reason";
import type { Logger } from "@/src/types/common";
import { ServerError, type ServerErrorKind } from "@/src/types/server";

export const CONNECTION_ERROR_KINDS: ServerErrorKind[] = ["unreachable", "timeout"];
export const AUTH_ERROR_KINDS: ServerErrorKind[] = ["sessionExpired", "accountDisabled"];
export const REFUSAL_ERROR_KINDS: ServerErrorKind[] = ["denied", "invalid"];

export const isServerError = (error: unknown, kinds: ServerErrorKind[]): error is ServerError =>
  error instanceof ServerError && kinds.includes(error.kind);

/** An error that is neither a server's answer nor a rule's refusal is a defect, so it is also reported. */
export const convertToReason = (error: unknown, logger: Logger): Reason => {
  if (error instanceof ServerError) return { code: error.kind };
  if (error instanceof ReasonError) return error.reason;
  logger.reportError("Sync failed with an unexpected error", error);
  return { code: "unexpected" };
};
