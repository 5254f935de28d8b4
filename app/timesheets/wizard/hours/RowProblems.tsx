import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/src/components/Pill";
import { LONG_DAY_HOURS, MAX_DAY_HOURS, parseHours } from "@/src/domain/hours";
import { getTotalHours } from "@/src/domain/hoursTotals";
import type { CrewMember, HoursSplit } from "@/src/domain/timesheet";
import { findSplitCorrection, getKnownHours, type SplitContext } from "@/src/domain/timesheetHours";
import type { InvalidEntry } from "@/src/domain/wizardState";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";
import { spacing } from "@/src/theme/scales";

import { getShortColumnLabel } from "../columnLabels";
import { useWizard } from "../wizardContext";
import { SplitCorrection } from "./SplitCorrection";

interface RowProblemsProps {
  member: CrewMember;
  /** The person's hours on this sheet, across its columns. */
  hours: HoursSplit;
  invalidEntries: InvalidEntry[];
  splitContext: SplitContext;
}

export const RowProblems = ({
  member,
  hours,
  invalidEntries,
  splitContext,
}: RowProblemsProps): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const { formatHours } = useFormatters();
  const getReasonText = useReasonText();
  const columns = useWizard((wizard) => wizard.content.columns);
  const isEditing = useWizard((wizard) => wizard.keypadTarget?.employeeId === member.employeeId);
  const sheetHours = getTotalHours(hours);
  const otherHours = getTotalHours(getKnownHours(splitContext, member.employeeId).sameDay);
  const dayHours = sheetHours > 0 ? sheetHours + otherHours : 0;

  const getEntryMessage = (entry: InvalidEntry): string => {
    const result = parseHours(entry.text);
    const message = result.success ? "" : getReasonText(result.reason);
    const column = columns.find(({ id }) => id === entry.columnId);
    return column && columns.length > 1 ? `${getShortColumnLabel(column, columns)}: ${message}` : message;
  };
  const errors = new Set(invalidEntries.map(getEntryMessage));
  if (dayHours > MAX_DAY_HOURS) errors.add(t("hours.aboveDayLimit", { limit: MAX_DAY_HOURS }));
  const correction = errors.size === 0 ? findSplitCorrection(hours, member.employeeId, splitContext) : null;
  useAnnouncement(isEditing && errors.size > 0 ? [...errors].join(". ") : null);
  if (errors.size === 0 && dayHours <= LONG_DAY_HOURS && otherHours === 0 && !correction) return null;

  return (
    <View style={styles.problems}>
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
      {correction && <SplitCorrection member={member} expected={correction} splitContext={splitContext} />}
    </View>
  );
};

const styles = StyleSheet.create({
  problems: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
