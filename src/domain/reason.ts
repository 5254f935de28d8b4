import { z } from "zod";

export const reasonSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

/** Why a rule refused something. Screens translate `code` as a key of the `reasons` namespace. */
export type Reason = z.infer<typeof reasonSchema>;

/** Thrown by a service command that a rule refuses. The command's transaction is rolled back. */
export class ReasonError extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(`Refused with code "${reason.code}" and params ${JSON.stringify(reason.params ?? {})}`);
    this.name = "ReasonError";
    this.reason = reason;
  }
}
