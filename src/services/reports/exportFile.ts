export interface ExportFile {
  fileName: string;
  /** CSV text, or the HTML of a PDF. */
  content: string;
}

/** File systems allow 255 bytes, and a job code or a name can be longer. */
const NAME_PART_MAX_LENGTH = 30;

export const createFileName = (parts: string[], extension: "csv" | "pdf"): string => {
  const shortParts = parts.filter(Boolean).map((part) => [...part].slice(0, NAME_PART_MAX_LENGTH).join(""));
  return `${shortParts.join("_").replace(/\s+/g, "-")}.${extension}`;
};
