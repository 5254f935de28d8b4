import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Touchable } from "@/src/components/Touchable";
import { getTotalHours } from "@/src/domain/hoursTotals";
import { getKnownWeekHours, type KnownHours } from "@/src/domain/overtime";
import type { CrewMember } from "@/src/domain/timesheet";
import { useFormatters } from "@/src/hooks/useFormatters";

import { useWizardSession } from "../wizardContext";
import { getSelectedColumn, openKeypad } from "../wizardStore";

interface RowNameProps {
  member: CrewMember;
  sheetHours: number;
  known: KnownHours;
}

/** The person's name and totals. Pressing it enters their total for the selected column. */
export const RowName = ({ member, sheetHours, known }: RowNameProps): ReactElement => {
  const { t } = useTranslation("wizard");
  const { formatNumber } = useFormatters();
  const { store } = useWizardSession();
  const totals = t("hours.totals", {
    day: formatNumber(sheetHours + getTotalHours(known.sameDay)),
    week: formatNumber(sheetHours + getKnownWeekHours(known)),
  });

  const enterTotal = (): void => {
    const column = getSelectedColumn(store.getState());
    if (column) openKeypad(store, { employeeId: member.employeeId, columnId: column.id, field: "total" });
  };

  return (
    <Touchable
      aria-label={t("hours.totalLabel", { name: member.name, totals })}
      onPress={enterTotal}
      style={styles.name}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {member.name}
      </AppText>
      <AppText variant="secondary">{totals}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 0, justifyContent: "center" },
});
