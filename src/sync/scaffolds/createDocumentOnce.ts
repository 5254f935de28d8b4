import { ServerError, type ServerGateway } from "@/src/types/server";

const isRefusal = (error: unknown): boolean =>
  error instanceof ServerError && (error.kind === "denied" || error.kind === "invalid");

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
    if (!isRefusal(error)) throw error;
  }
  try {
    return (await server.getDocument(path))?.data[identityField] === data[identityField];
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return false;
  }
};
