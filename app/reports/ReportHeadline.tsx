import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { HoursFigure } from "@/src/components/HoursFigure";
import { Row } from "@/src/components/Row";
import { SwitchRow } from "@/src/components/SwitchRow";
import { ValueTile } from "@/src/components/ValueTile";
import { sumHours } from "@/src/domain/hoursTotals";
import { PAY_TYPES } from "@/src/domain/timesheetHours";
import type { Report } from "@/src/services/reports/reports";
import type { ReportFilter } from "@/src/services/reports/scope";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { CostChart } from "./CostChart";
import { DayChart, DayChartLegend } from "./DayChart";
import { formatQuantity } from "./table/costTables";
import type { TableText } from "./table/hoursTables";
import { useTableText } from "./table/useTableText";

interface ReportHeadlineProps {
  report: Report;
  filter: ReportFilter;
  onApprovedOnlyChange: (isApprovedOnly: boolean) => void;
}

const listFigures = (
  text: TableText,
  report: Report,
  hasChart: boolean,
): [label: string, value: string][] => {
  const { t, formatNumber } = text;
  if (report.kind === "dailyHours" && !hasChart) {
    const hours = sumHours(report.days);
    return PAY_TYPES.map((payType) => [t(`common:hourTypes.${payType}`), formatNumber(hours[payType])]);
  }
  if (report.kind === "crews") {
    return [
      [t("figures.people"), formatNumber(report.employees.length)],
      [
        t("figures.personDays"),
        formatNumber(report.employees.reduce((sum, { dayCount }) => sum + dayCount, 0)),
      ],
    ];
  }
  if (report.kind === "production" && report.extraTotals.length > 0) {
    return [
      [t("table.production"), report.extraTotals.map((total) => formatQuantity(text, total)).join(" · ")],
    ];
  }
  return [];
};

export const ReportHeadline = ({
  report,
  filter,
  onApprovedOnlyChange,
}: ReportHeadlineProps): ReactElement => {
  const styles = useStyles(getStyles);
  const text = useTableText();
  const { t } = text;
  const { kind, sheetCount, unapprovedCount, uncounted } = report;
  const hasDayChart = kind === "dailyHours" && filter.fromDate !== filter.toDate;
  const figures = listFigures(text, report, hasDayChart);

  return (
    <Card isPadded={false}>
      <View style={styles.figures}>
        <View style={styles.total}>
          <View accessible>
            <AppText variant="secondary">
              {t(kind === "dailyHours" || kind === "crews" ? "figures.totalHours" : "figures.laborHours")}
            </AppText>
            <HoursFigure hours={report.totalHours} variant="display" />
          </View>
          {hasDayChart && <DayChartLegend />}
        </View>
        {uncounted.sheetCount > 0 && (
          <AppText variant="secondary" color="warning" style={styles.uncounted}>
            {t(filter.isApprovedOnly ? "uncounted.unapproved" : "uncounted.sentBack", {
              count: uncounted.sheetCount,
              hours: text.formatHours(uncounted.totalHours),
            })}
          </AppText>
        )}
        {hasDayChart && <DayChart days={report.days} range={filter} />}
        {kind === "summary" && report.groups.length > 1 && <CostChart report={report} />}
        {figures.length > 0 && (
          <Row isWrapping>
            {figures.map(([label, value]) => (
              <ValueTile key={label} label={label} value={value} />
            ))}
          </Row>
        )}
      </View>
      <SwitchRow
        title={t("approvedOnly.title")}
        subtitle={
          unapprovedCount > 0
            ? t("approvedOnly.someUnapproved", { unapprovedCount, sheetCount })
            : t("approvedOnly.allApproved", { count: sheetCount })
        }
        isOn={filter.isApprovedOnly}
        onChange={onApprovedOnlyChange}
      />
    </Card>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  figures: { gap: spacing.md, padding: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  uncounted: { marginTop: -spacing.md },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
}));
