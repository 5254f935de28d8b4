import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/src/components/Chip";
import { Row } from "@/src/components/Row";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { LaborColumn } from "@/src/domain/timesheet";
import { useFormatters } from "@/src/hooks/useFormatters";

import { getColumnLabel } from "../columnLabels";
import { useWizard, useWizardSession } from "../wizardContext";
import { getSelectedColumn } from "../wizardStore";
import { useColumnEditing } from "./useColumnEditing";

const ColumnChip = ({ column }: { column: LaborColumn }): ReactElement => {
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
  const name = getColumnLabel(column);

  return isSelected ? (
    <Chip
      isSelected
      isDropdown
      label={name}
      accessibilityLabel={t("columns.menuLabel", { name })}
      onPress={() => openColumnMenu(column)}
    />
  ) : (
    <Chip
      label={`${name} · ${formatHours(hours)}`}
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
        <ColumnChip key={column.id} column={column} />
      ))}
      <Chip
        label={t("columns.addShort")}
        trailingIcon="add"
        accessibilityLabel={t("columns.add")}
        onPress={() => openColumnSheet(null)}
      />
    </Row>
  );
};
