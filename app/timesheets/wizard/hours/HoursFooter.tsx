import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Footer } from "@/src/components/Footer";
import { HoursFigure } from "@/src/components/HoursFigure";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import { getSameDayHours, type SplitContext } from "@/src/domain/timesheetHours";
import { listDayTotalRefusals } from "@/src/domain/timesheetValidation";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import { getColumnLabel } from "../columnLabels";
import { StepFooter } from "../StepFooter";
import { useStepNavigation } from "../useStepNavigation";
import { useWizard, useWizardSession } from "../wizardContext";
import { openKeypad } from "../wizardStore";
import { useColumnEditing } from "./useColumnEditing";
import { useKeypadLayout } from "./useKeypadLayout";

const TabletActions = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const pickOption = useOptionPicker();
  const { store } = useWizardSession();
  const { openColumnSheet } = useColumnEditing();

  const setEveryone = async (): Promise<void> => {
    const { columns } = store.getState().content;
    const options = columns.map((column) => ({ label: getColumnLabel(column), value: column.id }));
    const columnId =
      columns.length === 1 ? columns[0]?.id : await pickOption({ title: t("hours.setEveryone"), options });
    if (columnId) openKeypad(store, { employeeId: null, columnId, field: "total" });
  };

  return (
    <>
      <Button variant="tonal" label={t("hours.setEveryone")} onPress={setEveryone} />
      <Button variant="tonal" icon="add" label={t("columns.add")} onPress={() => openColumnSheet(null)} />
    </>
  );
};

export const HoursFooter = ({ splitContext }: { splitContext: SplitContext }): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const isWide = useIsWideLayout();
  const { replacesFooter } = useKeypadLayout();
  const { openStep, startSigning } = useStepNavigation();
  const isKeypadOpen = useWizard((wizard) => wizard.keypadTarget !== null);
  const isRepeat = useWizard((wizard) => wizard.state.repeat !== null);
  const totalHours = useWizard((wizard) => getTotalHours(sumHours(wizard.content.laborLines)));
  const errorCount = useWizard(
    ({ content, state }) =>
      state.invalidEntries.length + listDayTotalRefusals(content, getSameDayHours(splitContext)).length,
  );
  if (isKeypadOpen && replacesFooter) return null;

  const isDisabled = errorCount > 0 || totalHours === 0;
  const summary = (
    <>
      <HoursFigure hours={totalHours} variant="heading" />
      {isDisabled && (
        <AppText variant="secondary" aria-live="polite">
          {errorCount > 0 ? t("hours.errorCount", { count: errorCount }) : t("hours.required")}
        </AppText>
      )}
    </>
  );
  const next = isRepeat
    ? { label: t("next.signatures"), onPress: startSigning }
    : { label: t("next.extras"), onPress: () => openStep("extras") };

  return (
    <Footer isFullWidth>
      <StepFooter summary={summary} actions={isWide && <TabletActions />} next={{ ...next, isDisabled }} />
    </Footer>
  );
};
