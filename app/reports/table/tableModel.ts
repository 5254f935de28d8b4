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
const CHARACTER_WIDTH = 10.4;
const NARROW_CHARACTER_PATTERN = /[ ,./Ifijlrt]/g;
const CELL_PADDING = 16;
const MIN_TEXT_WIDTH = 30;
const MAX_TEXT_WIDTH = 170;
const MAX_TITLE_WIDTH_RATIO = 0.5;
/** The first column gives up this much if the table then fits without sliding. */
const MAX_TITLE_SHRINKAGE = 20;

const estimateTextWidth = (text: string): number =>
  (text.length - (text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0) / 2) * CHARACTER_WIDTH;

const getColumnWidth = (table: TableModel, columnIndex: number, fontScale: number): number => {
  const texts = [table.headers[columnIndex], ...table.rows.map((row) => row.cells[columnIndex])];
  const textWidth = texts
    .flatMap((text = "") => text.split("\n"))
    .reduce((max, line) => Math.max(max, estimateTextWidth(line)), MIN_TEXT_WIDTH);
  return Math.min(textWidth, MAX_TEXT_WIDTH) * fontScale + CELL_PADDING;
};

export const getTableLayout = (table: TableModel, tableWidth: number, fontScale: number): TableLayout => {
  const columnWidths = table.headers.map((_, index) => getColumnWidth(table, index, fontScale));
  const titleWidth = Math.min(table.minTitleWidth * fontScale, tableWidth * MAX_TITLE_WIDTH_RATIO);
  const spareWidth = columnWidths.reduce((remaining, width) => remaining - width, tableWidth - titleWidth);
  if (spareWidth < -MAX_TITLE_SHRINKAGE) return { titleWidth, columnWidths, maxOffset: -spareWidth };
  if (spareWidth < 0) return { titleWidth: titleWidth + spareWidth, columnWidths, maxOffset: 0 };
  return {
    titleWidth: titleWidth + spareWidth / 2,
    columnWidths: columnWidths.map((width) => width + spareWidth / 2 / columnWidths.length),
    maxOffset: 0,
  };
};
