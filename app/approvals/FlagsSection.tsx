import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSplitFormatter } from "@/app/timesheets/useSplitFormatter";
import { AppText } from "@/src/components/AppText";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconSquare } from "@/src/components/IconSquare";
import { SectionHeader } from "@/src/components/SectionHeader";
import { LONG_DAY_HOURS } from "@/src/domain/hours";
import { ZERO_HOURS } from "@/src/domain/hoursTotals";
import type { FlagKind, StatementPart, Timesheet, TimesheetFlag } from "@/src/domain/timesheet";
import { useFormatters } from "@/src/hooks/useFormatters";
import { spacing } from "@/src/theme/scales";

import { FLAG_APPEARANCES } from "./flagAppearances";

type FlagSubject = TimesheetFlag["subjects"][number];

const useSubjectExplanation = (
  timesheet: Timesheet,
): ((kind: FlagKind, subject: FlagSubject) => string | null) => {
  const { t } = useTranslation(["approvals", "signing"]);
  const formatters = useFormatters();
  const formatSplit = useSplitFormatter();

  const getNote = (signerId: string, part: StatementPart): string => {
    const note = timesheet.reportedProblems.find(
      (problem) => problem.signerId === signerId && problem.part === part,
    )?.note;
    return note ? `“${note}”` : t("signing:problems.noNote");
  };

  return (kind, { id, dayHours = 0, actual = ZERO_HOURS, expected = ZERO_HOURS, before, after }) => {
    switch (kind) {
      case "injury":
        return getNote(id, "injury");
      case "wrongHours":
        return getNote(id, "hours");
      case "missedBreak":
        return getNote(id, "breaks");
      case "longDay":
      case "multipleSheets":
        return t("flags.dayHours", { hours: formatters.formatHours(dayHours) });
      case "overtimeMismatch":
        return t("flags.split", {
          actual: formatSplit(actual),
          expected: formatSplit(expected),
        });
      case "orderChanged":
        return t("flags.orders", {
          before: before || t("flags.noOrder"),
          after: after || t("flags.noOrder"),
        });
      case "refusal": {
        const reason = timesheet.signatures.find(({ signerId }) => signerId === id)?.refusalReason;
        return reason ? t(`signing:refusal.states.${reason}`) : null;
      }
      default:
        return null;
    }
  };
};

/** Explains each flag person by person. */
export const FlagsSection = ({ timesheet }: { timesheet: Timesheet }): ReactElement => {
  const { t } = useTranslation("approvals");
  const explainSubject = useSubjectExplanation(timesheet);
  return (
    <>
      <SectionHeader title={t("flags.title")} count={timesheet.flags.length} />
      <RowGroup>
        {timesheet.flags.map(({ kind, subjects }) => (
          <View key={kind} style={styles.flag}>
            <IconSquare {...FLAG_APPEARANCES[kind]} size="small" />
            <View style={styles.text}>
              <AppText variant="rowTitle">{t(`flags.titles.${kind}`, { limit: LONG_DAY_HOURS })}</AppText>
              {subjects.map((subject) => {
                const explanation = explainSubject(kind, subject);
                return (
                  <View key={subject.id} accessible>
                    <AppText variant="label">{subject.name}</AppText>
                    {explanation && <AppText variant="secondary">{explanation}</AppText>}
                  </View>
                );
              })}
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  flag: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm, paddingVertical: 5 },
});
