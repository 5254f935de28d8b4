import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CalendarModal } from "@/src/adapters/expo/CalendarModal";
import { AppText } from "@/src/components/AppText";
import { IconButton } from "@/src/components/IconButton";
import { Touchable } from "@/src/components/Touchable";
import { addCalendarDays, getUtcMidnight, listCalendarDates, listWorkweekDates } from "@/src/domain/dates";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import type { DatePickerProps } from "@/src/types/views";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

/** Six weeks hold any month, and a fixed count keeps the buttons from moving between months. */
const CELL_COUNT = 42;

const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;

export const DatePicker = ({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { i18n } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const previousMonthEnd = addCalendarDays(monthStart, -1);
  const nextMonthStart = getMonthStart(addCalendarDays(monthStart, 31));
  const firstWeekDates = listWorkweekDates(monthStart, 0);
  const [firstDate = monthStart] = firstWeekDates;

  const formatDate = (date: string, options: Intl.DateTimeFormatOptions): string =>
    capitalizeFirstLetter(
      new Date(getUtcMidnight(date)).toLocaleDateString(i18n.language, { ...options, timeZone: "UTC" }),
    );
  const formatMonth = (date: string): string => formatDate(date, { month: "long", year: "numeric" });
  const isInRange = (date: string): boolean => date >= (minDate ?? date) && date <= (maxDate ?? date);

  const renderDay = (date: string): ReactElement => {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    const color = isInRange(date) ? "textPrimary" : "controlBorder";
    return (
      <Touchable
        key={date}
        testID={`date-${date}`}
        aria-label={formatDate(date, { dateStyle: "long" })}
        aria-selected={isSelected}
        disabled={!isInRange(date)}
        onPress={() => onSelect(date)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <AppText variant={isInRange(date) ? "action" : "body"} color={isSelected ? "onPrimary" : color}>
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    );
  };

  return (
    <CalendarModal title={title} onCancel={onCancel}>
      <View style={styles.monthRow}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={formatMonth(previousMonthEnd)}
          isDisabled={!isInRange(previousMonthEnd)}
          onPress={() => setMonthStart(getMonthStart(previousMonthEnd))}
        />
        <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.month}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={formatMonth(nextMonthStart)}
          isDisabled={!isInRange(nextMonthStart)}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View style={styles.grid}>
        {firstWeekDates.map((date) => (
          <AppText
            key={`weekday-${date}`}
            aria-hidden
            variant="caption"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, { weekday: "short" })}
          </AppText>
        ))}
        {listCalendarDates(firstDate, addCalendarDays(firstDate, CELL_COUNT - 1)).map(renderDay)}
      </View>
    </CalendarModal>
  );
};

const COLUMN_WIDTH = "14.28%";

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes }) => ({
  monthRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.sm },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: spacing.sm },
  weekday: { width: COLUMN_WIDTH, paddingBottom: spacing.xs },
  cell: {
    width: COLUMN_WIDTH,
    minWidth: 0,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
