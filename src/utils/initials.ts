/** Returns the first letters of the first and last words of `name`. */
export const getInitials = (name: string): string => {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  const lastLetter = letters.length > 1 ? letters[letters.length - 1] : "";
  return `${letters[0]}${lastLetter}`.toUpperCase();
};
