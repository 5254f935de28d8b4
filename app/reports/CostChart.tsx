import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import type { CostRows } from "@/src/services/reports/reports";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { getGroupSubtitle, getGroupTitle } from "./table/costTables";
import { useTableText } from "./table/useTableText";

const BAR_COUNT = 3;

/** The cost codes or POs with the most labor, as shares of the total. */
export const CostChart = ({ report }: { report: CostRows & { totalHours: number } }): ReactElement => {
  const styles = useStyles(getStyles);
  const text = useTableText();
  const { grouping, totalHours } = report;
  const largestGroups = report.groups
    .filter((group) => group.hours > 0)
    .sort((left, right) => right.hours - left.hours)
    .slice(0, BAR_COUNT);
  return (
    <View style={styles.chart}>
      <AppText variant="section">{text.t("figures.mostHours")}</AppText>
      {largestGroups.map((group) => (
        <View key={group.id} accessible style={styles.item}>
          <View style={styles.labels}>
            <AppText variant="secondary" numberOfLines={1} style={styles.name}>
              {[getGroupTitle(text, grouping, group), getGroupSubtitle(grouping, group)]
                .filter(Boolean)
                .join(" · ")}
            </AppText>
            <AppText variant="label" isTabular>
              {text.formatHours(group.hours)}
            </AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * group.hours) / totalHours}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  chart: { gap: spacing.sm },
  item: { gap: spacing.xs },
  labels: { flexDirection: "row", gap: spacing.sm },
  name: { flex: 1 },
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.surfaceInset },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.primary },
}));
