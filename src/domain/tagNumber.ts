export const TAG_NUMBER_MAX_LENGTH = 40;

const NUMBER_PATTERN = /^[0-9A-ZÀ-ÖØ-Þ#][0-9A-ZÀ-ÖØ-Þ ./#_-]*$/;
const URL_PATH_PATTERN = /^https?:\/\/[^/?#\s]+(\/[^?#\s]*)/i;

/** Numbers are stored and compared in this form. */
export const normalizeTagNumber = (text: string): string => text.trim().toUpperCase();

export const isValidTagNumber = (number: string): boolean =>
  number.length <= TAG_NUMBER_MAX_LENGTH && NUMBER_PATTERN.test(number);

const decodePathSegment = (segment: string): string => {
  try {
    return decodeURIComponent(segment);
  } catch {
    return "";
  }
};

/** A segment with no digit is ignored, so that an unrelated link such as `/menu` is not read as a tag. */
const extractNumberFromPath = (path: string): string => {
  const segment = decodePathSegment(path.split("/").filter(Boolean).pop() ?? "");
  return /\d/.test(segment) ? segment : "";
};

/** Returns the normalized number in a scanned or typed code, or null if the code is not a tag. */
export const parseTagNumber = (text: string): string | null => {
  const urlPath = URL_PATH_PATTERN.exec(text.trim())?.[1];
  const number = normalizeTagNumber(urlPath === undefined ? text : extractNumberFromPath(urlPath));
  return isValidTagNumber(number) ? number : null;
};

/** The id of the `tagNumberIndex` document `{ id, siteId, number, tagId }` that reserves a number on a site. */
export const getTagNumberIndexId = (siteId: string, number: string): string =>
  `${siteId}:${encodeURIComponent(normalizeTagNumber(number))}`;
