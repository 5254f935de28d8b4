import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/src/components/Pill";
import { LONG_DAY_HOURS, MAX_DAY_HOURS, parseHours } from "@/src/domain/hours";
import type { InvalidEntry } from "@/src/domain/wizardState";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";
import { spacing } from "@/src/theme/scales";

import { getShortColumnLabel } from "../columnLabels";
import { useWizard } from "../wizardContext";

interface RowProblemsProps {
  invalidEntries: InvalidEntry[];
  sheetHours: number;
  /** The person's hours on the other sheets of the date. */
  otherHours: number;
}

export const RowProblems = ({
  invalidEntries,
  sheetHours,
  otherHours,
}: RowProblemsProps): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const { formatHours } = useFormatters();
  const getReasonText = useReasonText();
  const columns = useWizard((wizard) => wizard.content.columns);
  const dayHours = sheetHours > 0 ? sheetHours + otherHours : 0;
  if (invalidEntries.length === 0 && dayHours <= LONG_DAY_HOURS && otherHours === 0) return null;

  const getEntryMessage = (entry: InvalidEntry): string => {
    const result = parseHours(entry.text);
    const message = result.success ? "" : getReasonText(result.reason);
    const column = columns.find(({ id }) => id === entry.columnId);
    return column && columns.length > 1 ? `${getShortColumnLabel(column, columns)}: ${message}` : message;
  };
  const errors = new Set(invalidEntries.map(getEntryMessage));
  if (dayHours > MAX_DAY_HOURS) errors.add(t("hours.aboveDayLimit", { limit: MAX_DAY_HOURS }));

  return (
    <View aria-live="polite" style={styles.problems}>
      {[...errors].map((message) => (
        <Pill key={message} tone="danger" icon="alert-circle" label={message} />
      ))}
      {dayHours > LONG_DAY_HOURS && dayHours <= MAX_DAY_HOURS && (
        <Pill tone="warning" icon="warning" label={t("hours.longDay", { limit: LONG_DAY_HOURS })} />
      )}
      {otherHours > 0 && (
        <Pill
          tone="info"
          icon="documents"
          label={t("hours.otherSheets", { hours: formatHours(otherHours) })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  problems: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingTop: spacing.sm },
});
