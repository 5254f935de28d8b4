import Papa from "papaparse";
import type { z } from "zod";

import { splitList } from "./cells";
import { readTextFile } from "./files";
import { type InputContext, quoteValue } from "./problems";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 25;

type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

export interface TableDefinition<Schema extends RowSchema> {
  fileName: string;
  /** One key for each column. A column whose schema accepts an empty string can be absent. */
  schema: Schema;
  /** Columns that must be in the header although their cells can be empty. */
  requiredColumns?: string[];
  allowsNoRows?: boolean;
}

export interface TableRow<Value> {
  number: number;
  cells: Record<string, string>;
  /** Null if a cell is invalid. */
  value: Value | null;
}

export interface Table<Value = unknown> {
  fileName: string;
  rows: TableRow<Value>[];
  /** False if the file or its header could not be read, so references to it cannot be checked. */
  isReadable: boolean;
}

interface Header {
  delimiter: string;
  rowIndex: number;
  /** The schema's column for each cell of the header row, or undefined for an extra column. */
  columns: (string | undefined)[];
  labels: string[];
}

const normalizeCell = (text: string): string =>
  text
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize();

const normalizeLabel = (label: string): string => label.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

const countKnownColumns = (header: Header): number => new Set(header.columns.filter(Boolean)).size;

/** The header is the earliest row, under any delimiter, that names the most known columns. */
const findHeader = (text: string, columns: string[]): Header | undefined => {
  const columnsByLabel = new Map(columns.map((column) => [normalizeLabel(column), column]));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (labels, rowIndex) => ({
        delimiter,
        rowIndex,
        labels: labels.map(normalizeCell),
        columns: labels.map((label) => columnsByLabel.get(normalizeLabel(label))),
      }),
    ),
  );
  return candidates
    .filter((candidate) => countKnownColumns(candidate) > 0)
    .sort((first, second) => countKnownColumns(second) - countKnownColumns(first))[0];
};

const readHeader = (
  context: InputContext,
  { fileName, schema, requiredColumns = [] }: TableDefinition<RowSchema>,
  text: string,
): Header | null => {
  const columns = Object.keys(schema.shape);
  const header = findHeader(text, columns);
  if (!header) {
    const cause = text.trim()
      ? `no header in the first ${HEADER_SEARCH_ROW_COUNT} rows`
      : "the file is empty";
    context.errors.push({ fileName, cause: `${cause}. Expected the columns ${columns.join(", ")}` });
    return null;
  }

  const row = header.rowIndex + 1;
  const errors = Object.entries(schema.shape).flatMap(([column, cell]) => {
    const count = header.columns.filter((candidate) => candidate === column).length;
    if (count > 1) return [{ fileName, row, column, cause: `the header has this column ${count} times` }];
    const isMissing = count === 0 && (requiredColumns.includes(column) || !cell.safeParse("").success);
    return isMissing ? [{ fileName, row, column, cause: "the header lacks this required column" }] : [];
  });
  context.errors.push(...errors);

  // A misspelled optional column would otherwise go unnoticed.
  const extraLabels = header.labels.filter((label, index) => label && !header.columns[index]);
  if (extraLabels.length > 0) {
    context.warnings.push({
      fileName,
      row,
      cause: `ignored the columns ${extraLabels.map(quoteValue).join(", ")}`,
    });
  }
  return errors.length === 0 ? header : null;
};

const findCellCountProblem = (header: Header, fields: string[], isUnterminated: boolean): string | null => {
  const counts = `the row has ${fields.length} cells and the header has ${header.labels.length}`;
  if (fields.slice(header.labels.length).some(Boolean)) {
    return `${counts}. Put quotes around a value that contains ${quoteValue(header.delimiter)}`;
  }
  const lacksKnownColumn = header.columns.slice(fields.length).some(Boolean);
  if (isUnterminated && lacksKnownColumn) return `${counts}, and the file ends there. It may be truncated`;
  // Every table has two or more required columns, so a single cell is a note or has another delimiter.
  if (fields.length === 1) {
    return `the row has only the cell ${quoteValue(fields[0] ?? "")}. Delete it, or separate its cells with ${quoteValue(header.delimiter)}`;
  }
  return null;
};

/** Reads a CSV file, validates each cell, and reports every problem to `context`. */
export const readTable = <Schema extends RowSchema>(
  context: InputContext,
  definition: TableDefinition<Schema>,
): Table<z.output<Schema>> => {
  const { fileName, schema } = definition;
  // papaparse splits on one kind of line ending, and edited files mix them.
  const text = readTextFile(context, fileName)?.replace(/\r\n?/g, "\n");
  const header = text === undefined ? null : readHeader(context, definition, text);
  if (text === undefined || !header) return { fileName, rows: [], isReadable: false };

  const { data, errors: quoteErrors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: "\n",
  });
  const quoteError = quoteErrors.find(({ row = 0 }) => row > header.rowIndex);
  if (quoteError) {
    const cause = 'a quoted value is not closed correctly. Inside quotes, write a quote as ""';
    context.errors.push({ fileName, row: (quoteError.row ?? 0) + 1, cause });
    return { fileName, rows: [], isReadable: false };
  }

  const columnIndexes = Object.keys(schema.shape).map(
    (column) => [column, header.columns.indexOf(column)] as const,
  );
  const rows: TableRow<z.output<Schema>>[] = [];
  data.forEach((rawFields, rowIndex) => {
    const fields = rawFields.map(normalizeCell);
    const isRepeatedHeader = header.labels.every((label, index) => label === fields[index]);
    if (rowIndex <= header.rowIndex || isRepeatedHeader || !fields.some(Boolean)) return;

    const row = rowIndex + 1;
    const cells = Object.fromEntries(columnIndexes.map(([column, index]) => [column, fields[index] ?? ""]));
    const cellCountProblem = findCellCountProblem(header, fields, row === data.length);
    if (cellCountProblem) context.errors.push({ fileName, row, cause: cellCountProblem });

    const result = cellCountProblem ? null : schema.safeParse(cells);
    for (const issue of result?.error?.issues ?? []) {
      const column = String(issue.path[0]);
      const itemIndex = issue.path[1];
      const value = typeof itemIndex === "number" ? splitList(cells[column] ?? "")[itemIndex] : cells[column];
      const cause = value ? `${quoteValue(value)} ${issue.message}` : issue.message;
      context.errors.push({ fileName, row, column, cause });
    }
    rows.push({ number: row, cells, value: result?.data ?? null });
  });

  if (rows.length === 0 && !definition.allowsNoRows) {
    context.errors.push({ fileName, cause: "the file has a header and no rows" });
    return { fileName, rows, isReadable: false };
  }
  return { fileName, rows, isReadable: true };
};

export const listValues = <Value>(table: Table<Value> | null): Value[] =>
  table?.rows.flatMap(({ value }) => (value ? [value] : [])) ?? [];
