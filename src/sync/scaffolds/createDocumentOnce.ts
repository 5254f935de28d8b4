import type { ServerGateway } from "@/src/types/server";

import { isServerError, REFUSAL_ERROR_KINDS } from "../errors";

/**
 * Creates an immutable document, and resolves with false if the server refuses it. Security rules deny a
 * replay in the same way, so after a refusal the stored `identityField` tells the two apart.
 */
export const createDocumentOnce = async (
  server: ServerGateway,
  path: string,
  data: Record<string, unknown>,
  identityField: string,
): Promise<boolean> => {
  try {
    await server.setDocument(path, data);
    return true;
  } catch (error) {
    if (!isServerError(error, REFUSAL_ERROR_KINDS)) throw error;
  }
  // An owner can always read the document, so a refusal here says nothing about it and is retried.
  return (await server.getDocument(path))?.data[identityField] === data[identityField];
};
