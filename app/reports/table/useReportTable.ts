import { useState } from "react";

import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { listCrewAssignments, listDayPeople } from "@/src/services/reports/drillDown";
import type { Report } from "@/src/services/reports/reports";
import type { ReportFilter } from "@/src/services/reports/scope";

import { createProductionTable, createSummaryTable } from "./costTables";
import { createCrewTable, createDailyTable } from "./hoursTables";
import type { TableModel } from "./tableModel";
import { useTableText } from "./useTableText";

interface ReportTable {
  table: TableModel;
  toggleRow: (rowId: string) => void;
  /** Set when the child rows failed to load. */
  failedQuery: { error: unknown; refetch: () => unknown } | undefined;
}

/** Child rows are read only for the rows that are expanded. */
export const useReportTable = (report: Report, filter: ReportFilter): ReportTable => {
  const text = useTableText();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const getOptions = (kind: Report["kind"]): { enabled: boolean; keepPreviousData: boolean } => ({
    enabled: report.kind === kind && expandedIds.length > 0,
    keepPreviousData: true,
  });
  const peopleQuery = useLocalQueryWith(getOptions("dailyHours"), listDayPeople, filter, expandedIds);
  const assignmentsQuery = useLocalQueryWith(getOptions("crews"), listCrewAssignments, filter, expandedIds);

  const createTable = (): TableModel => {
    switch (report.kind) {
      case "dailyHours":
        return createDailyTable(text, report.days, filter, { expandedIds, children: peopleQuery.data ?? [] });
      case "crews":
        return createCrewTable(text, report.employees, {
          expandedIds,
          children: assignmentsQuery.data ?? [],
        });
      case "production":
        return createProductionTable(text, report);
      case "summary":
        return createSummaryTable(text, report);
    }
  };

  return {
    table: createTable(),
    toggleRow: (rowId) =>
      setExpandedIds((ids) => (ids.includes(rowId) ? ids.filter((id) => id !== rowId) : [...ids, rowId])),
    failedQuery: [peopleQuery, assignmentsQuery].find((query) => query.isError),
  };
};
