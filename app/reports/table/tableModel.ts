import type { RowSource } from "@/src/services/reports/drillDown";

export type RowAction =
  | { kind: "toggle"; isExpanded: boolean }
  | { kind: "listSheets"; source: RowSource }
  | { kind: "openSheet"; timesheetId: string };

export interface TableRow {
  /** An expandable row's id is its date or employee id. */
  id: string;
  /** A `link` row has no cells and spans the table. */
  variant: "item" | "child" | "link" | "total";
  title: string;
  subtitle?: string;
  /** A cell has one line for each unit. */
  cells: string[];
  action?: RowAction;
}

export interface TableModel {
  titleHeader: string;
  headers: string[];
  emphasizedColumnIndex: number;
  minTitleWidth: number;
  rows: TableRow[];
  footnote?: string;
}

export interface TableLayout {
  titleWidth: number;
  columnWidths: number[];
  /** How far the value columns can slide. It is 0 when they all fit. */
  maxOffset: number;
}

export const EMPTY_CELL = "–";

// Rows are virtualized and cannot measure each other, so widths are estimated from the longest text.
const CHARACTER_WIDTH = 9.5;
const CELL_PADDING = 12;
const MIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_COUNT = 18;
const MAX_TITLE_WIDTH_RATIO = 0.5;

const getColumnWidth = (table: TableModel, columnIndex: number, fontScale: number): number => {
  const texts = [table.headers[columnIndex], ...table.rows.map((row) => row.cells[columnIndex])];
  const characterCount = texts
    .flatMap((text = "") => text.split("\n"))
    .reduce((max, line) => Math.max(max, line.length), MIN_CHARACTER_COUNT);
  return Math.min(characterCount, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale + CELL_PADDING;
};

/** Half of any spare width goes to the first column, and the other columns share the rest. */
export const getTableLayout = (table: TableModel, tableWidth: number, fontScale: number): TableLayout => {
  const minWidths = table.headers.map((_, index) => getColumnWidth(table, index, fontScale));
  const minTitleWidth = Math.min(table.minTitleWidth * fontScale, tableWidth * MAX_TITLE_WIDTH_RATIO);
  const spareWidth = minWidths.reduce((remaining, width) => remaining - width, tableWidth - minTitleWidth);
  const sharedWidth = Math.max(spareWidth, 0) / 2;
  return {
    titleWidth: minTitleWidth + sharedWidth,
    columnWidths: minWidths.map((width) => width + sharedWidth / minWidths.length),
    maxOffset: Math.max(-spareWidth, 0),
  };
};
