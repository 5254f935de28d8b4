import type { z } from "zod";

import type { ServerDocument } from "@/src/domain/documents";

import type { AccountContext } from "./context";

/** Returns the documents that match `schema`, and reports the others. */
export const parseDocuments = <Value>(
  context: AccountContext,
  schema: z.ZodType<Value>,
  documents: ServerDocument[],
): Value[] =>
  documents.flatMap(({ id, data }) => {
    const result = schema.safeParse(data);
    if (result.success) return [result.data];
    context.dependencies.logger.reportError(
      `Skipped document "${id}": schema validation failed`,
      result.error,
    );
    return [];
  });
