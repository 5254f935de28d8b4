import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { listCalendarDates } from "@/src/domain/dates";
import { getTotalHours, ZERO_HOURS } from "@/src/domain/hoursTotals";
import type { DateRange } from "@/src/domain/reportRange";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { DayHours } from "@/src/services/reports/hoursQueries";
import { PIN_COLORS } from "@/src/theme/palette";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

const CHART_HEIGHT = 108;
const MAX_LABELED_BAR_COUNT = 14;
const MAX_SPACED_BAR_COUNT = 31;

export const DayChartLegend = (): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation(["reports", "common"]);
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.legendItem}>
        <View style={[styles.swatch, styles.regular]} />
        <AppText variant="secondary">{t("common:hourTypes.regular")}</AppText>
      </View>
      <View style={styles.legendItem}>
        <View style={[styles.swatch, styles.premium]} />
        <AppText variant="secondary">{t("figures.premium")}</AppText>
      </View>
    </View>
  );
};

export const DayChart = ({ days, range }: { days: DayHours[]; range: DateRange }): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("reports");
  const { formatDate } = useFormatters();
  const dates = listCalendarDates(range.fromDate, range.toDate);
  const hoursByDate = new Map(days.map((day) => [day.date, day]));
  const pointsPerHour = CHART_HEIGHT / Math.max(1, ...days.map(getTotalHours));
  const hasDayLabels = dates.length <= MAX_LABELED_BAR_COUNT;
  const gap = hasDayLabels ? 8 : dates.length <= MAX_SPACED_BAR_COUNT ? 3 : 1;

  return (
    <View accessible role="img" aria-label={t("figures.dayChart")} style={styles.chart}>
      <View style={[styles.bars, { gap }]}>
        {dates.map((date) => {
          const { regular, overtime, doubleTime } = hoursByDate.get(date) ?? ZERO_HOURS;
          return (
            <View key={date} style={[styles.bar, !hoursByDate.has(date) && styles.emptyBar]}>
              <View style={[styles.premium, { height: (overtime + doubleTime) * pointsPerHour }]} />
              <View style={[styles.regular, { height: regular * pointsPerHour }]} />
            </View>
          );
        })}
      </View>
      <View style={[styles.labels, { gap }]}>
        {(hasDayLabels ? dates : [range.fromDate, range.toDate]).map((date) => (
          <AppText
            key={date}
            variant="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={hasDayLabels && styles.dayLabel}
          >
            {formatDate(date, hasDayLabels ? "weekdayNarrow" : "monthDay")}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end" },
  bar: { flex: 1, borderTopLeftRadius: 6, borderTopRightRadius: 6, overflow: "hidden" },
  emptyBar: { height: 1, backgroundColor: colors.divider },
  regular: { backgroundColor: colors.primary },
  premium: { backgroundColor: PIN_COLORS.due },
  labels: { flexDirection: "row", justifyContent: "space-between" },
  dayLabel: { flex: 1 },
  legend: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
}));
