import indexConfiguration from "@/firestore.indexes.json";
import type { DocumentQuery } from "@/src/domain/documents";

const formatIndex = (collection: string, filterFields: string[], order: string): string =>
  `${collection}(${[...filterFields].sort().join(", ")}, updatedAt ${order})`;

export const DECLARED_INDEXES = indexConfiguration.indexes.map(({ collectionGroup, fields }) => {
  const filterFields = fields
    .slice(0, -1)
    .map((field) => field.fieldPath + ("arrayConfig" in field ? "[]" : ""));
  const lastField = fields.at(-1) as { fieldPath: string; order: string };
  return formatIndex(
    collectionGroup,
    filterFields,
    lastField.fieldPath === "updatedAt" ? lastField.order : "none",
  );
});

/**
 * Returns the composite index that serves `query`, or null if it needs none. Throws if the index is not
 * declared, as Firestore does and its emulator does not.
 */
export const findQueryIndex = ({ collectionPath, filters, direction }: DocumentQuery): string | null => {
  if (filters.length === 0) return null;
  const index = formatIndex(
    collectionPath.slice(collectionPath.lastIndexOf("/") + 1),
    filters.map(({ field, operator }) => field + (operator === "array-contains" ? "[]" : "")),
    direction === "desc" ? "DESCENDING" : "ASCENDING",
  );
  if (!DECLARED_INDEXES.includes(index)) throw new Error(`firestore.indexes.json lacks the index ${index}`);
  return index;
};
