import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { GroupedRow } from "@/src/components/GroupedRow";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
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
  splitContext: SplitContext;
  cellWidth: number;
  isLast: boolean;
}

const PhoneRow = ({ member, column, splitContext, cellWidth, isLast }: PhoneRowProps): ReactElement => {
  const styles = useStyles(getStyles);
  const isStacked = useIsLargeText();
  const { lines, invalidEntries, activeCell } = useEmployeeHours(member.employeeId);
  const hours = sumHours(lines);
  const sheetHours = getTotalHours(hours);
  const known = getKnownHours(splitContext, member.employeeId);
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
      <RowProblems
        member={member}
        hours={hours}
        invalidEntries={invalidEntries}
        splitContext={splitContext}
      />
    </GroupedRow>
  );
};

const LABELS_HEIGHT = 34;

const GridLabels = ({ cellWidth }: { cellWidth: number }): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  return (
    <GroupedRow isFirst isLast={false} style={[styles.row, styles.labels]}>
      <AppText variant="section" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.name}>
        {t("steps.crew")}
      </AppText>
      <PayTypeLabels cellWidth={cellWidth} />
    </GroupedRow>
  );
};

/** Shows one column at a time. The pay type labels stay in view while the rows scroll. */
export const PhoneGrid = ({ splitContext }: { splitContext: SplitContext }): ReactElement | null => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const cellWidth = useIsNarrowLayout() ? NARROW_CELL_WIDTH : CELL_WIDTH;
  const { listRef, handleListLayout } = useActiveRowScroll(LABELS_HEIGHT);
  const [areLabelsPinned, setAreLabelsPinned] = useState(false);
  const crew = useWizard((wizard) => wizard.content.crew);
  const column = useWizard(getSelectedColumn);
  if (!column) return null;

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const firstRowOffset = listRef.current?.getFirstItemOffset() ?? Infinity;
    setAreLabelsPinned(nativeEvent.contentOffset.y > firstRowOffset - LABELS_HEIGHT);
  };

  const header = (
    <View style={styles.header}>
      <HoursNotices splitContext={splitContext} />
      <ColumnChips />
      <EveryoneCard columnId={column.id} splitContext={splitContext} />
      <GridLabels cellWidth={cellWidth} />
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
            splitContext={splitContext}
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
        onScroll={handleScroll}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {areLabelsPinned && (
        <View aria-hidden style={styles.pinnedLabels}>
          <GridLabels cellWidth={cellWidth} />
        </View>
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md },
  row: { paddingLeft: 14, paddingRight: 10, paddingVertical: spacing.sm },
  pinnedLabels: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    backgroundColor: colors.background,
  },
  labels: {
    height: LABELS_HEIGHT,
    paddingVertical: 0,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.surfaceInset,
  },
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
