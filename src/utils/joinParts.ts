/** Joins the parts of a label with " · " and omits the empty ones. */
export const joinParts = (parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");
