/** Joins the parts of a label with " · " and omits the empty ones. */
export const joinParts = (parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(" · ");
