import type { DocumentQuery, ServerDocument } from "@/src/domain/documents";
import type { ServerGateway } from "@/src/types/server";

/** Calls `handlePage` for each page that has documents, while the next page is already downloading. */
export const readPages = async (
  server: ServerGateway,
  query: DocumentQuery,
  handlePage: (documents: ServerDocument[], lastDocument: ServerDocument) => Promise<void>,
): Promise<void> => {
  let documents = await server.queryDocuments(query);
  for (let last = documents.at(-1); last; last = documents.at(-1)) {
    const startAfter = { updatedAtMicros: last.updatedAtMicros, id: last.id };
    const nextPage = documents.length < query.limit ? [] : server.queryDocuments({ ...query, startAfter });
    const [next, handled] = await Promise.allSettled([nextPage, handlePage(documents, last)]);
    if (handled.status === "rejected") throw handled.reason;
    if (next.status === "rejected") throw next.reason;
    documents = next.value;
  }
};
