import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Pill } from "@/src/components/Pill";
import { Touchable } from "@/src/components/Touchable";
import type { CrewMember, HoursSplit } from "@/src/domain/timesheet";
import { resplitEmployeeHours, type SplitContext } from "@/src/domain/timesheetHours";
import { spacing } from "@/src/theme/scales";

import { useSplitFormatter } from "../../useSplitFormatter";
import { useEditContent } from "../useEditContent";
import { useWizardSession } from "../wizardContext";

interface SplitCorrectionProps {
  member: CrewMember;
  expected: HoursSplit;
  splitContext: SplitContext;
}

/** Offers the overtime rule's split to a row that differs from it, before the person signs. */
export const SplitCorrection = ({ member, expected, splitContext }: SplitCorrectionProps): ReactElement => {
  const { t } = useTranslation("wizard");
  const formatSplit = useSplitFormatter();
  const { store } = useWizardSession();
  const editContent = useEditContent();
  const split = formatSplit(expected);

  const applyCorrection = (): void => {
    // The keypad would keep the cell's old text.
    store.setState({ keypadTarget: null });
    void editContent((content) => resplitEmployeeHours(content, member.employeeId, splitContext));
  };

  return (
    <Touchable
      aria-label={t("hours.correctionLabel", { name: member.name, split })}
      onPress={applyCorrection}
      style={styles.correction}
    >
      <Pill tone="warning" icon="calculator" label={t("hours.correction", { split })} style={styles.pill} />
      <AppText variant="action" color="primary">
        {t("hours.applyCorrection")}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  correction: { flexDirection: "row", alignItems: "center", gap: spacing.md, maxWidth: "100%" },
  pill: { flexShrink: 1 },
});
