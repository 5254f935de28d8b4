import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { AppText } from "@/src/components/AppText";
import { Avatar } from "@/src/components/Avatar";
import { Touchable } from "@/src/components/Touchable";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { CrewMember, LaborColumn } from "@/src/domain/timesheet";
import { getColumnHours, getKnownHours, type SplitContext } from "@/src/domain/timesheetHours";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { getColumnLabel, getColumnOrderLabel } from "../columnLabels";
import { useWizard } from "../wizardContext";
import { CELL_WIDTH, COLUMN_WIDTH, DAY_TOTAL_WIDTH, NAME_MIN_WIDTH } from "./gridMetrics";
import { HoursCells, PayTypeLabels } from "./HoursCells";
import { HoursNotices } from "./HoursNotices";
import { RowName } from "./RowName";
import { RowProblems } from "./RowProblems";
import { useActiveColumnScroll } from "./useActiveColumnScroll";
import { useActiveRowScroll } from "./useActiveRowScroll";
import { useColumnEditing } from "./useColumnEditing";
import { useEmployeeHours } from "./useEmployeeHours";

/** A row can hold 30 cells or more, so only about two are rendered beyond the viewport. */
const DRAW_DISTANCE = 70;

interface PinnedProps {
  scrollX: SharedValue<number>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Stays at the left edge while the columns scroll under it. */
const Pinned = ({ scrollX, style, children }: PinnedProps): ReactElement => {
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[style, pinnedStyle]}>{children}</Animated.View>;
};

interface TabletRowProps {
  member: CrewMember;
  columns: LaborColumn[];
  splitContext: SplitContext;
  scrollX: SharedValue<number>;
}

const TabletRow = ({ member, columns, splitContext, scrollX }: TabletRowProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { formatNumber } = useFormatters();
  const { lines, invalidEntries, activeCell } = useEmployeeHours(member.employeeId);
  const hours = sumHours(lines);
  const sheetHours = getTotalHours(hours);
  const known = getKnownHours(splitContext, member.employeeId);
  return (
    <View style={styles.row}>
      <View style={styles.rowContent}>
        <Pinned scrollX={scrollX} style={styles.name}>
          <Avatar name={member.name} />
          <RowName member={member} sheetHours={sheetHours} known={known} />
        </Pinned>
        {columns.map((column) => (
          <View key={column.id} style={styles.column}>
            <HoursCells
              member={member}
              column={column}
              hours={getColumnHours(lines, column.id)}
              invalidEntries={invalidEntries}
              activeField={activeCell?.columnId === column.id ? activeCell.field : null}
              cellWidth={CELL_WIDTH}
            />
          </View>
        ))}
        <AppText aria-hidden variant="heading" align="center" isTabular style={styles.dayTotal}>
          {formatNumber(sheetHours + getTotalHours(known.sameDay))}
        </AppText>
      </View>
      <Pinned scrollX={scrollX} style={styles.problems}>
        <RowProblems
          member={member}
          hours={hours}
          invalidEntries={invalidEntries}
          splitContext={splitContext}
        />
      </Pinned>
    </View>
  );
};

const ColumnHeadings = ({ columns, scrollX }: Pick<TabletRowProps, "columns" | "scrollX">): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const { openColumnMenu } = useColumnEditing();
  return (
    <View style={[styles.row, styles.rowContent, styles.heading]}>
      <Pinned scrollX={scrollX} style={[styles.name, styles.heading]}>
        <AppText variant="section">{t("steps.crew")}</AppText>
      </Pinned>
      {columns.map((column) => (
        <Touchable
          key={column.id}
          aria-label={t("columns.menuLabel", { name: getColumnLabel(column) })}
          onPress={() => openColumnMenu(column)}
          style={[styles.column, styles.columnHeading]}
        >
          <AppText variant="bodyStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {column.costCodeName}{" "}
            <AppText variant="secondary">{getColumnOrderLabel(column) ?? column.costCode}</AppText>
          </AppText>
          <PayTypeLabels cellWidth={CELL_WIDTH} />
        </Touchable>
      ))}
      <AppText variant="section" align="center" style={styles.dayTotal}>
        {t("hours.day")}
      </AppText>
    </View>
  );
};

/** Shows all columns, and scrolls sideways when they do not fit. */
export const TabletGrid = ({ splitContext }: { splitContext: SplitContext }): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const { listRef, handleListLayout } = useActiveRowScroll();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const handleGridLayout = useActiveColumnScroll(scrollRef, scrollX);
  const crew = useWizard((wizard) => wizard.content.crew);
  const columns = useWizard((wizard) => wizard.content.columns);
  const minWidth = NAME_MIN_WIDTH + columns.length * COLUMN_WIDTH + DAY_TOTAL_WIDTH;

  return (
    <View style={styles.page}>
      <ScrollView style={styles.notices} contentContainerStyle={styles.noticesContent}>
        <HoursNotices splitContext={splitContext} />
        {/* Adds a gap after the last notice, and none if there is no notice. */}
        <View />
      </ScrollView>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={handleGridLayout}
        style={styles.card}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.table, { width: minWidth }]}>
          <ColumnHeadings columns={columns} scrollX={scrollX} />
          <View onLayout={handleListLayout} style={styles.list}>
            <FlashList
              ref={listRef}
              data={crew}
              keyExtractor={(member) => member.employeeId}
              drawDistance={DRAW_DISTANCE}
              ListFooterComponent={
                <Pinned scrollX={scrollX} style={styles.hint}>
                  <AppText variant="secondary">{t(`hours.splitHint.${splitContext.rule}`)}</AppText>
                </Pinned>
              }
              renderItem={({ item }) => (
                <TabletRow member={item} columns={columns} splitContext={splitContext} scrollX={scrollX} />
              )}
              keyboardShouldPersistTaps="always"
              maintainVisibleContentPosition={{ disabled: true }}
            />
          </View>
        </View>
      </Animated.ScrollView>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  // A long comment, or a phone on its side, must leave room for the rows.
  notices: { flexGrow: 0, maxHeight: "35%" },
  noticesContent: { gap: spacing.md },
  page: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1 },
  list: { flex: 1 },
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  rowContent: { flexDirection: "row", alignItems: "center" },
  name: {
    flex: 1,
    zIndex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
  },
  heading: { backgroundColor: colors.surfaceInset },
  column: { width: COLUMN_WIDTH, alignItems: "center" },
  columnHeading: {
    alignSelf: "stretch",
    justifyContent: "flex-end",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  dayTotal: { width: DAY_TOTAL_WIDTH },
  hint: { maxWidth: 480, padding: spacing.lg },
  problems: { paddingHorizontal: spacing.lg },
}));
