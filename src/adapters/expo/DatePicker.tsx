import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { getLocalDate } from "@/src/domain/dates";
import { useTheme } from "@/src/theme/ThemeProvider";
import type { DatePickerProps } from "@/src/types/views";

import { CalendarModal } from "./CalendarModal";

/** A date with a time is parsed in the device's time zone. Without one it is UTC, which can be another day. */
const parseLocalDate = (date: string, time: string): Date => new Date(`${date}T${time}`);

const getNativeDates = ({
  value,
  minDate,
  maxDate,
}: DatePickerProps): { value: Date; minimumDate?: Date; maximumDate?: Date } => ({
  value: parseLocalDate(value, "12:00:00"),
  minimumDate: minDate ? parseLocalDate(minDate, "00:00:00") : undefined,
  maximumDate: maxDate ? parseLocalDate(maxDate, "23:59:59") : undefined,
});

/** Opens the dialog once. The library's component reopens it, and resets it, when a callback changes. */
const AndroidDatePicker = (props: DatePickerProps): null => {
  const { t } = useTranslation();
  const selectDate = useEffectEvent((date: Date) => props.onSelect(getLocalDate(date.getTime())));
  const cancel = useEffectEvent(() => props.onCancel());
  const getOptions = useEffectEvent(() => ({
    ...getNativeDates(props),
    positiveButton: { label: t("actions.ok") },
    negativeButton: { label: t("actions.cancel") },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode: "date",
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
};

/** The calendar also reports a change when its month wheel turns, so the choice needs a Done button. */
const IosDatePicker = (props: DatePickerProps): ReactElement => {
  const { i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <CalendarModal title={props.title} onCancel={props.onCancel} onConfirm={() => props.onSelect(value)}>
      <DateTimePicker
        {...getNativeDates({ ...props, value })}
        mode="date"
        display="inline"
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setValue(getLocalDate(date.getTime()))}
        style={styles.calendar}
      />
    </CalendarModal>
  );
};

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
