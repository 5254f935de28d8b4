import type { z } from "zod";

import { type Company, companySchema } from "@/src/domain/company";
import { type CollectionName, getCompanyPath, getDocumentPath } from "@/src/domain/documents";

import type { DocumentReader } from "./types";

/** Returns null if the document is missing. Throws if it does not match `schema`. */
export const readDocument = async <Value>(
  reader: DocumentReader,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> => {
  const [document] = await reader.getDocuments([path]);
  return document ? schema.parse(document.data) : null;
};

/** Reads each distinct id once. Missing documents are absent from the result. */
export const readDocumentsById = async <Value>(
  reader: DocumentReader,
  companyId: string,
  collection: CollectionName,
  ids: string[],
  schema: z.ZodType<Value>,
): Promise<Map<string, Value>> => {
  const paths = [...new Set(ids)].map((id) => getDocumentPath(companyId, collection, id));
  const documents = (await reader.getDocuments(paths)).filter((document) => document !== null);
  return new Map(documents.map((document) => [document.id, schema.parse(document.data)]));
};

export const readCompany = async (reader: DocumentReader, companyId: string): Promise<Company> => {
  const company = await readDocument(reader, getCompanyPath(companyId), companySchema);
  if (!company) throw new Error(`No company document has companyId "${companyId}"`);
  return company;
};
