import { EXTRA_KINDS, type ExtraKind } from "@/src/domain/timesheet";
import { type CostGroup, type ExtraTotal, getHoursPerUnit } from "@/src/services/reports/costQueries";
import type { CostRows, SummaryGrouping } from "@/src/services/reports/reports";

import type { TableText } from "./hoursTables";
import { EMPTY_CELL, type TableModel, type TableRow } from "./tableModel";

type CostReport = CostRows & { totalHours: number };

const MIN_TITLE_WIDTH = 124;

export const getGroupTitle = ({ t }: TableText, grouping: SummaryGrouping, { charge }: CostGroup): string =>
  grouping === "costCode"
    ? `${charge.costCode} ${charge.costCodeName}`
    : (charge.poNumber ?? t("table.noPoNumber"));

export const getGroupSubtitle = (grouping: SummaryGrouping, { charge }: CostGroup): string | undefined =>
  grouping === "costCode" ? charge.jobCode : (charge.workOrder ?? undefined);

export const formatQuantity = ({ formatNumber }: TableText, { quantity, unit }: ExtraTotal): string =>
  `${formatNumber(quantity)} ${unit}`.trim();

const formatQuantities = (text: TableText, totals: ExtraTotal[], kind: ExtraKind): string =>
  totals
    .filter((total) => total.kind === kind)
    .map((total) => formatQuantity(text, total))
    .join("\n") || EMPTY_CELL;

const createGroupRow = (
  text: TableText,
  grouping: SummaryGrouping,
  group: CostGroup,
  cells: string[],
): TableRow => {
  const { costCodeId, poNumber, workOrder } = group.charge;
  return {
    id: group.id,
    variant: "item",
    title: getGroupTitle(text, grouping, group),
    subtitle: getGroupSubtitle(grouping, group),
    cells,
    action: {
      kind: "listSheets",
      source: grouping === "costCode" ? { costCodeId } : { poNumber, workOrder },
    },
  };
};

/** `formatNumber` keeps two decimals, which would show 0.004 hours a unit as 0. */
const formatRate = ({ formatNumber }: TableText, rate: number | null): string => {
  if (rate === null) return EMPTY_CELL;
  return rate < 1 ? String(rate) : formatNumber(rate);
};

export const createProductionTable = (text: TableText, report: CostReport): TableModel => {
  const { t, formatNumber } = text;
  const rows = report.groups.map((group) => {
    const rates = group.extraTotals.map(({ quantity }) =>
      formatRate(text, getHoursPerUnit(group.hours, quantity)),
    );
    return createGroupRow(text, report.grouping, group, [
      formatQuantities(text, group.extraTotals, "production"),
      formatNumber(group.hours),
      rates.join("\n") || EMPTY_CELL,
    ]);
  });
  const totalCells = [
    formatQuantities(text, report.extraTotals, "production"),
    formatNumber(report.totalHours),
    "",
  ];
  return {
    titleHeader: t("table.costCode"),
    headers: [t("table.quantity"), t("table.hours"), t("table.hoursPerUnit")],
    emphasizedColumnIndex: 0,
    minTitleWidth: MIN_TITLE_WIDTH,
    rows: [...rows, { id: "total", variant: "total", title: t("table.total"), cells: totalCells }],
    footnote: report.groups.some((group) => group.extraTotals.length > 1)
      ? t("table.sharedHours")
      : undefined,
  };
};

export const createSummaryTable = (text: TableText, report: CostReport): TableModel => {
  const { t } = text;
  const formatCells = (hours: number, totals: ExtraTotal[]): string[] => [
    text.formatHours(hours),
    ...EXTRA_KINDS.map((kind) => formatQuantities(text, totals, kind)),
  ];
  const rows = report.groups.map((group) =>
    createGroupRow(text, report.grouping, group, formatCells(group.hours, group.extraTotals)),
  );
  const totalCells = formatCells(report.totalHours, report.extraTotals);
  return {
    titleHeader: t(`table.${report.grouping}`),
    headers: [t("table.labor"), ...EXTRA_KINDS.map((kind) => t(`table.${kind}`))],
    emphasizedColumnIndex: 0,
    minTitleWidth: MIN_TITLE_WIDTH,
    rows: [...rows, { id: "total", variant: "total", title: t("table.total"), cells: totalCells }],
  };
};
