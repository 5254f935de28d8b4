import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Touchable } from "@/src/components/Touchable";
import type { CrewMember, HoursSplit, LaborColumn, PayType } from "@/src/domain/timesheet";
import { type HoursCell, PAY_TYPES } from "@/src/domain/timesheetHours";
import type { InvalidEntry } from "@/src/domain/wizardState";
import { useFormatters } from "@/src/hooks/useFormatters";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { getColumnLabel } from "../columnLabels";
import { useWizardSession } from "../wizardContext";
import { openKeypad } from "../wizardStore";
import { CELL_GAP } from "./gridMetrics";

interface HoursCellsProps {
  member: CrewMember;
  column: LaborColumn;
  hours: HoursSplit;
  invalidEntries: InvalidEntry[];
  activeField: HoursCell["field"] | null;
  cellWidth: number;
}

/** One person's regular, overtime and double-time cells under one column. */
export const HoursCells = ({
  member,
  column,
  hours,
  invalidEntries,
  activeField,
  cellWidth,
}: HoursCellsProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation(["wizard", "common"]);
  const { formatNumber } = useFormatters();
  const { store } = useWizardSession();

  const renderCell = (payType: PayType): ReactElement => {
    // An invalid total has no split, so it is shown in the first cell.
    const invalidEntry = invalidEntries.find(
      ({ columnId, field }) => columnId === column.id && (field === "total" ? "regular" : field) === payType,
    );
    const text = invalidEntry?.text ?? (hours[payType] === 0 ? "" : formatNumber(hours[payType]));
    const isActive = activeField === payType || activeField === "total";
    const textColor = text === "" ? "textSecondary" : "textPrimary";
    const cell = {
      employeeId: member.employeeId,
      columnId: column.id,
      field: invalidEntry?.field ?? payType,
    };
    return (
      <Touchable
        key={payType}
        aria-label={t("hours.cellLabel", {
          name: member.name,
          column: getColumnLabel(column),
          field: t(`common:hourTypes.${payType}`),
          value: text || "0",
        })}
        aria-selected={isActive}
        onPress={() => openKeypad(store, cell)}
        style={[
          styles.cell,
          { width: cellWidth },
          isActive && styles.activeCell,
          invalidEntry && styles.invalidCell,
        ]}
      >
        <AppText
          variant={text.length > 3 ? "label" : "figure"}
          color={invalidEntry ? "danger" : textColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={text === "" && styles.placeholder}
        >
          {text || "–"}
        </AppText>
      </Touchable>
    );
  };

  return <View style={styles.cells}>{PAY_TYPES.map(renderCell)}</View>;
};

export const PayTypeLabels = ({ cellWidth }: { cellWidth: number }): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.cells}>
      {PAY_TYPES.map((payType) => (
        <AppText
          key={payType}
          variant="section"
          align="center"
          maxFontSizeMultiplier={1.15}
          style={{ width: cellWidth }}
        >
          {t(`hourTypesShort.${payType}`)}
        </AppText>
      ))}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, radius, typography }) => ({
  cells: { flexDirection: "row", gap: CELL_GAP },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.iconSquare,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalidCell: { borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  placeholder: { fontFamily: typography.body.fontFamily },
}));
