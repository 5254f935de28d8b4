import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { extras, laborTotals, timesheets } from "@/src/database/schema/timesheets";
import type { ExtraKind } from "@/src/domain/timesheet";

import { LABOR_TOTALS_JOIN, LATEST_DATE, sumColumn } from "./scope";

/** What labor and extras are charged to. A cost code belongs to one job. */
export interface Charge {
  jobCode: string;
  costCodeId: string;
  costCode: string;
  costCodeName: string;
  poNumber: string | null;
  workOrder: string | null;
}

export type ChargeKey = "costCodeId" | "poNumber" | "workOrder";

/** In a grouped row, only the fields that follow from its keys describe the whole group. */
export interface LaborTotal extends Charge {
  hours: number;
}

export interface ExtraTotal extends Charge {
  kind: ExtraKind;
  description: string;
  quantity: number;
  unit: string;
}

const EXTRAS_JOIN = eq(extras.timesheetId, timesheets.id);

/** "EA" and "ea " are one unit. */
const NORMALIZED_UNIT = sql<string>`lower(trim(${extras.unit}))`;

/** Rounding removes binary noise, such as the end of 0.1 + 0.2. */
const QUANTITY_SUM = sql<number>`round(total(${extras.quantity}), 6)`;

export const selectLaborTotals = (db: Sql, condition: SQL, keys: ChargeKey[]): Promise<LaborTotal[]> =>
  db
    .select({
      jobCode: timesheets.jobCode,
      costCodeId: laborTotals.costCodeId,
      costCode: laborTotals.costCode,
      costCodeName: laborTotals.costCodeName,
      poNumber: laborTotals.poNumber,
      workOrder: laborTotals.workOrder,
      hours: sumColumn(sql`${laborTotals.regular} + ${laborTotals.overtime} + ${laborTotals.doubleTime}`),
      latestDate: LATEST_DATE,
    })
    .from(timesheets)
    .innerJoin(laborTotals, LABOR_TOTALS_JOIN)
    .where(condition)
    .groupBy(...keys.map((key) => laborTotals[key]));

/** Always groups by kind and unit as well, so different units are never added. */
export const selectExtraTotals = (
  db: Sql,
  condition: SQL,
  keys: (ChargeKey | "description")[],
  kind?: ExtraKind,
): Promise<ExtraTotal[]> =>
  db
    .select({
      jobCode: timesheets.jobCode,
      costCodeId: extras.costCodeId,
      costCode: extras.costCode,
      costCodeName: extras.costCodeName,
      poNumber: extras.poNumber,
      workOrder: extras.workOrder,
      kind: extras.kind,
      description: extras.description,
      quantity: QUANTITY_SUM,
      unit: sql<string>`trim(${extras.unit})`,
      latestDate: LATEST_DATE,
    })
    .from(timesheets)
    .innerJoin(extras, EXTRAS_JOIN)
    .where(and(condition, kind && eq(extras.kind, kind)))
    .groupBy(...keys.map((key) => extras[key]), extras.kind, NORMALIZED_UNIT)
    .orderBy(extras.kind, NORMALIZED_UNIT);

export interface CostGroup {
  id: string;
  charge: Charge;
  hours: number;
  extraTotals: ExtraTotal[];
}

const SORT_FIELDS: Record<ChargeKey, (keyof Charge)[]> = {
  costCodeId: ["jobCode", "costCode"],
  poNumber: ["poNumber"],
  workOrder: ["workOrder"],
};

/** A missing PO or work order sorts last. */
const getSortText = (charge: Charge, keys: ChargeKey[]): string =>
  keys.flatMap((key) => SORT_FIELDS[key].map((field) => charge[field] ?? "\uFFFF")).join("\n");

/** Pairs labor and extras that were grouped by the same `keys`. Either side can be absent. */
export const mergeCostGroups = (
  keys: ChargeKey[],
  laborTotals: LaborTotal[],
  extraTotals: ExtraTotal[],
): CostGroup[] => {
  const groupsById = new Map<string, CostGroup>();
  const getGroup = (charge: Charge): CostGroup => {
    const id = JSON.stringify(keys.map((key) => charge[key]));
    const group = groupsById.get(id) ?? { id, charge, hours: 0, extraTotals: [] };
    groupsById.set(id, group);
    return group;
  };
  for (const total of laborTotals) getGroup(total).hours = total.hours;
  for (const total of extraTotals) getGroup(total).extraTotals.push(total);
  return [...groupsById.values()]
    .map((group) => ({ group, sortText: getSortText(group.charge, keys) }))
    .sort((left, right) => (left.sortText < right.sortText ? -1 : 1))
    .map(({ group }) => group);
};

export const selectCostGroups = async (
  db: Sql,
  condition: SQL,
  keys: ChargeKey[],
  kind?: ExtraKind,
): Promise<CostGroup[]> =>
  mergeCostGroups(
    keys,
    await selectLaborTotals(db, condition, keys),
    await selectExtraTotals(db, condition, keys, kind),
  );

export const getHoursPerUnit = (hours: number, quantity: number): number | null =>
  hours > 0 && quantity > 0 ? Number((hours / quantity).toPrecision(3)) : null;
