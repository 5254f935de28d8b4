const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

const normalizeText = (text: string): string =>
  text.normalize("NFD").replace(COMBINING_MARK_PATTERN, "").toLowerCase();

/** True if each word of `searchText` occurs in one of `fields`, without regard to case or accents. */
export const matchesSearch = (searchText: string, fields: string[]): boolean => {
  if (searchText === "") return true;
  const text = normalizeText(fields.join(" "));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => text.includes(word));
};
