import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { Sheet } from "@/src/components/Sheet";
import type { ExtraInput } from "@/src/domain/timesheetColumns";
import { upsertExtra, removeExtra } from "@/src/domain/timesheetEditing";
import { hasUnsavedInput } from "@/src/domain/timesheetForms";

import { useEditContent } from "../useEditContent";
import { useWizard, useWizardSession } from "../wizardContext";
import { updateWizardState } from "../wizardStore";
import { ExtraForm } from "./ExtraForm";

export const ExtraSheet = (): ReactElement | null => {
  const { t } = useTranslation(["wizard", "common"]);
  const confirm = useConfirm();
  const { store } = useWizardSession();
  const editContent = useEditContent();
  const fields = useWizard((wizard) => wizard.state.extraFields);
  const { columns, extras } = useWizard((wizard) => wizard.content);
  if (!fields) return null;

  const storedExtra = extras.find((extra) => extra.id === fields.id);
  const isDirty = hasUnsavedInput(fields, storedExtra);
  const stateChanges = { extraFields: null };

  const closeSheet = async (): Promise<void> => {
    const dialog = {
      title: t("common:discardChanges.title"),
      message: t("common:discardChanges.message"),
      confirmLabel: t("common:actions.discard"),
      cancelLabel: t("common:actions.keepEditing"),
      isDestructive: true,
    };
    if (!isDirty || (await confirm(dialog))) updateWizardState(store, stateChanges);
  };

  const saveExtra = (input: ExtraInput & { columnId: string }): Promise<boolean> =>
    editContent((content) => upsertExtra(content, input, input.columnId), { stateChanges });

  const confirmAndRemove = (): Promise<boolean> =>
    editContent((content) => removeExtra(content, fields.id), {
      stateChanges,
      confirmation: {
        title: t("extras.removeTitle"),
        confirmLabel: t("common:actions.remove"),
        isDestructive: true,
      },
    });

  return (
    <Sheet title={t(`extras.${fields.kind}.section`)} isDismissible={!isDirty} onClose={closeSheet}>
      <ExtraForm
        initialFields={fields}
        columns={columns}
        onChange={(extraFields) => updateWizardState(store, { extraFields })}
        onSave={saveExtra}
        onRemove={storedExtra && confirmAndRemove}
      />
    </Sheet>
  );
};
