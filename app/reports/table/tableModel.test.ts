import { getTableLayout, type TableModel } from "./tableModel";

const buildTable = (cell: string): TableModel => ({
  titleHeader: "Date",
  headers: ["Reg", "OT", "DT", "Total"],
  emphasizedColumnIndex: 3,
  minTitleWidth: 120,
  rows: [{ id: "total", variant: "total", title: "Total", cells: [cell, cell, cell, cell] }],
});

test("columns that fit fill the table's width", () => {
  const { titleWidth, columnWidths, maxOffset } = getTableLayout(buildTable("80"), 356, 1);

  expect(columnWidths.reduce((sum, width) => sum + width, titleWidth)).toBeCloseTo(356);
  expect(maxOffset).toBe(0);
});

test("columns that overflow slide by exactly the overflow", () => {
  const { titleWidth, columnWidths, maxOffset } = getTableLayout(buildTable("124,000.25"), 356, 1);

  expect(columnWidths.reduce((sum, width) => sum + width, titleWidth) - maxOffset).toBeCloseTo(356);
  expect(titleWidth).toBe(120);
});

test("the first column takes at most half the width with large text", () => {
  expect(getTableLayout(buildTable("80"), 286, 2).titleWidth).toBe(143);
});
