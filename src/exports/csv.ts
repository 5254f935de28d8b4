import Papa from "papaparse";

export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** papaparse's own pattern misses a cell that has several lines. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Pass numbers as numbers, which never do. */
export const formatCsv = (rows: CsvCell[][]): string =>
  BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: "\r\n" });
