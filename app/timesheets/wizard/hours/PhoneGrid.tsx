import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { GroupedRow } from "@/src/components/GroupedRow";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { KnownHours } from "@/src/domain/overtime";
import type { CrewMember, LaborColumn } from "@/src/domain/timesheet";
import { getColumnHours, getKnownHours, type SplitContext } from "@/src/domain/timesheetHours";
import { useIsLargeText } from "@/src/theme/useIsLargeText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { useIsNarrowLayout } from "../useIsNarrowLayout";
import { useWizard } from "../wizardContext";
import { getSelectedColumn } from "../wizardStore";
import { ColumnChips } from "./ColumnChips";
import { EveryoneCard } from "./EveryoneCard";
import { CELL_WIDTH, NARROW_CELL_WIDTH } from "./gridMetrics";
import { HoursCells, PayTypeLabels } from "./HoursCells";
import { HoursNotices } from "./HoursNotices";
import { RowName } from "./RowName";
import { RowProblems } from "./RowProblems";
import { useActiveRowScroll } from "./useActiveRowScroll";
import { useEmployeeHours } from "./useEmployeeHours";

interface PhoneRowProps {
  member: CrewMember;
  column: LaborColumn;
  known: KnownHours;
  cellWidth: number;
  isLast: boolean;
}

const PhoneRow = ({ member, column, known, cellWidth, isLast }: PhoneRowProps): ReactElement => {
  const styles = useStyles(getStyles);
  const isStacked = useIsLargeText();
  const { lines, invalidEntries, activeCell } = useEmployeeHours(member.employeeId);
  const sheetHours = getTotalHours(sumHours(lines));
  return (
    <GroupedRow isFirst={false} isLast={isLast} style={styles.row}>
      <View style={styles.rowContent}>
        <View style={[styles.name, isStacked && styles.stackedName]}>
          <RowName member={member} sheetHours={sheetHours} known={known} />
        </View>
        <HoursCells
          member={member}
          column={column}
          hours={getColumnHours(lines, column.id)}
          invalidEntries={invalidEntries}
          activeField={activeCell?.field ?? null}
          cellWidth={cellWidth}
        />
      </View>
      <RowProblems invalidEntries={invalidEntries} sheetHours={sheetHours} otherHours={known.sameDayHours} />
    </GroupedRow>
  );
};

/** Shows one column at a time. */
export const PhoneGrid = ({ splitContext }: { splitContext: SplitContext }): ReactElement | null => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const cellWidth = useIsNarrowLayout() ? NARROW_CELL_WIDTH : CELL_WIDTH;
  const { listRef, handleListLayout } = useActiveRowScroll();
  const crew = useWizard((wizard) => wizard.content.crew);
  const column = useWizard(getSelectedColumn);
  if (!column) return null;

  const header = (
    <View style={styles.header}>
      <HoursNotices splitContext={splitContext} />
      <ColumnChips />
      <EveryoneCard columnId={column.id} splitContext={splitContext} />
      <GroupedRow isFirst isLast={false} style={[styles.row, styles.labels]}>
        <AppText variant="section" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.name}>
          {t("steps.crew")}
        </AppText>
        <PayTypeLabels cellWidth={cellWidth} />
      </GroupedRow>
    </View>
  );

  return (
    <View onLayout={handleListLayout} style={styles.fill}>
      <FlashList
        ref={listRef}
        data={crew}
        keyExtractor={(member) => member.employeeId}
        renderItem={({ item, index }) => (
          <PhoneRow
            member={item}
            column={column}
            known={getKnownHours(splitContext, item.employeeId)}
            cellWidth={cellWidth}
            isLast={index === crew.length - 1}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <AppText variant="secondary" style={styles.hint}>
            {t(`hours.splitHint.${splitContext.rule}`)}
          </AppText>
        }
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md },
  row: { paddingLeft: 14, paddingRight: 10, paddingVertical: spacing.sm },
  labels: { flexDirection: "row", alignItems: "center", backgroundColor: colors.surfaceInset },
  rowContent: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  name: { flexDirection: "row", flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  stackedName: { flexBasis: "100%" },
  hint: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
}));
