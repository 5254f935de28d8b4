/** Longer text is never valid, and would not fit its cell. */
export const MAX_KEYPAD_TEXT_LENGTH = 8;

/**
 * Applies a digit or a quarter-hour key. While the cell's old text is selected, a digit replaces it.
 * A quarter-hour key always keeps the whole hours and replaces the fraction.
 */
export const applyKey = (text: string, key: string, isTextSelected: boolean): string => {
  if (key.startsWith(".")) return `${/^\d+/.exec(text.trim())?.[0] ?? "0"}${key}`;
  return isTextSelected || text === "0" ? key : `${text}${key}`.slice(0, MAX_KEYPAD_TEXT_LENGTH);
};

/** Removes a fraction as one unit, since a part of it would not be a quarter hour. */
export const deleteLastKey = (text: string, isTextSelected: boolean): string =>
  isTextSelected ? "" : text.replace(/([.,:]\d*|.)$/u, "");
