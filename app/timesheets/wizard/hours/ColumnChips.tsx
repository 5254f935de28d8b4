import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/src/components/Chip";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { LaborColumn } from "@/src/domain/timesheet";
import { useFormatters } from "@/src/hooks/useFormatters";
import { radius } from "@/src/theme/scales";

import { getColumnLabel, getShortColumnLabel } from "../columnLabels";
import { useIsNarrowLayout } from "../useIsNarrowLayout";
import { useWizard, useWizardSession } from "../wizardContext";
import { getSelectedColumn } from "../wizardStore";
import { useColumnEditing } from "./useColumnEditing";

const ColumnChip = ({ column, columns }: { column: LaborColumn; columns: LaborColumn[] }): ReactElement => {
  const { t } = useTranslation("wizard");
  const { formatHours } = useFormatters();
  const { store } = useWizardSession();
  const { openColumnMenu } = useColumnEditing();
  const isSelected = useWizard((wizard) => getSelectedColumn(wizard)?.id === column.id);
  const hasError = useWizard(({ state }) =>
    state.invalidEntries.some((entry) => entry.columnId === column.id),
  );
  const hours = useWizard(({ content }) =>
    getTotalHours(sumHours(content.laborLines.filter((line) => line.columnId === column.id))),
  );
  const isNarrow = useIsNarrowLayout();
  const name = getColumnLabel(column);
  const shortName = getShortColumnLabel(column, columns);

  return isSelected ? (
    <Chip
      isSelected
      isDropdown
      label={isNarrow && columns.length > 1 ? shortName : name}
      accessibilityLabel={t("columns.menuLabel", { name })}
      onPress={() => openColumnMenu(column)}
    />
  ) : (
    <Chip
      label={`${shortName} · ${formatHours(hours)}`}
      trailingIcon={hasError ? "alert-circle" : undefined}
      onPress={() => store.setState({ selectedColumnId: column.id, keypadTarget: null })}
    />
  );
};

export const ColumnChips = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const { openColumnSheet } = useColumnEditing();
  const columns = useWizard((wizard) => wizard.content.columns);
  // The chips wrap instead of scrolling, so no column that holds hours is out of sight.
  return (
    <Row isWrapping>
      {columns.map((column) => (
        <ColumnChip key={column.id} column={column} columns={columns} />
      ))}
      {columns.length === 1 ? (
        <Chip
          label={t("columns.addShort")}
          trailingIcon="add"
          accessibilityLabel={t("columns.add")}
          onPress={() => openColumnSheet(null)}
        />
      ) : (
        <IconButton
          icon="add"
          label={t("columns.add")}
          onPress={() => openColumnSheet(null)}
          style={styles.addButton}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ addButton: { borderRadius: radius.round } });
