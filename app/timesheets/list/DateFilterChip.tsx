import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/src/components/Chip";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { addCalendarDays, listWorkweekDates } from "@/src/domain/dates";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useProfile } from "@/src/hooks/useProfile";
import { useDependencies } from "@/src/hooks/useRuntime";
import type { TimesheetFilter } from "@/src/services/timesheets";

type DateRange = TimesheetFilter["dateRange"];

interface DateFilterChipProps {
  today: string;
  dateRange: DateRange;
  onChange: (dateRange: DateRange) => void;
}

const createRange = (fromDate: string, dayCount: number): DateRange => ({
  fromDate,
  toDate: addCalendarDays(fromDate, dayCount - 1),
});

export const DateFilterChip = ({ today, dateRange, onChange }: DateFilterChipProps): ReactElement => {
  const { t } = useTranslation(["timesheets", "common"]);
  const { formatDate, formatDateRange } = useFormatters();
  const { DatePicker } = useDependencies();
  const { company } = useProfile();
  const pickOption = useOptionPicker();
  const [isPickingDay, setIsPickingDay] = useState(false);

  const [weekStart = today] = listWorkweekDates(today, company.workweekStartDay);
  const presets = [
    { label: t("filters.anyDate"), value: null },
    { label: t("common:time.today"), value: createRange(today, 1) },
    { label: t("common:time.yesterday"), value: createRange(addCalendarDays(today, -1), 1) },
    { label: t("filters.thisWeek"), value: createRange(weekStart, 7) },
    { label: t("filters.lastWeek"), value: createRange(addCalendarDays(weekStart, -7), 7) },
  ];
  const preset = presets.find(
    ({ value }) => value?.fromDate === dateRange?.fromDate && value?.toDate === dateRange?.toDate,
  );
  const { fromDate, toDate } = dateRange ?? { fromDate: today, toDate: today };
  const rangeLabel = fromDate === toDate ? formatDate(fromDate) : formatDateRange(fromDate, toDate);

  const pickRange = async (): Promise<void> => {
    const value = await pickOption<DateRange | "day">({
      title: t("filters.date"),
      options: [...presets, { label: t("filters.pickDay"), value: "day" }],
      selectedValue: preset ? preset.value : "day",
    });
    if (value === "day") setIsPickingDay(true);
    else if (value !== undefined) onChange(value);
  };

  const selectDay = (date: string): void => {
    setIsPickingDay(false);
    onChange(createRange(date, 1));
  };

  return (
    <>
      <Chip
        isDropdown
        label={preset?.label ?? rangeLabel}
        isSelected={dateRange !== null}
        onPress={pickRange}
      />
      {isPickingDay && (
        <DatePicker
          title={t("filters.pickDay")}
          value={fromDate}
          maxDate={addCalendarDays(today, 1)}
          onSelect={selectDay}
          onCancel={() => setIsPickingDay(false)}
        />
      )}
    </>
  );
};
