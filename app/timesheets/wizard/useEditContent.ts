import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import type { DialogContent } from "@/src/components/Dialog";
import { useToast } from "@/src/components/useToast";
import { reconcileSignatures } from "@/src/domain/signatureCoverage";
import type { TimesheetContent, TimesheetSignature } from "@/src/domain/timesheet";
import { getCountRefusal } from "@/src/domain/timesheetLimits";
import { pruneWizardState, type WizardState } from "@/src/domain/wizardState";

import { useWizardSession } from "./wizardContext";

interface EditOptions {
  /** Applied together with the content. */
  stateChanges?: Partial<WizardState>;
  /** Asked first. The warning about signatures, if there is one, is added to it. */
  confirmation?: DialogContent;
}

/** Resolves to false if a limit refused the edit or the user cancelled it. */
type EditContent = (
  edit: (content: TimesheetContent) => TimesheetContent,
  options?: EditOptions,
) => Promise<boolean>;

/** Every content change goes through this function, which enforces the limits and clears outdated signatures. */
export const useEditContent = (): EditContent => {
  const { store } = useWizardSession();
  const { t } = useTranslation("wizard");
  const confirm = useConfirm();
  const toast = useToast();

  const getSignatureWarning = (signatures: TimesheetSignature[]): string => {
    const crewSignatures = signatures.filter((signature) => signature.signerRole === "crew");
    return [
      crewSignatures.length > 0 &&
        t("clearSignatures.crew", { count: crewSignatures.length, name: crewSignatures[0]?.signerName }),
      crewSignatures.length < signatures.length && t("clearSignatures.foreman"),
    ]
      .filter(Boolean)
      .join(" ");
  };

  const getDialog = (
    signatures: TimesheetSignature[],
    confirmation?: DialogContent,
  ): DialogContent | undefined => {
    if (signatures.length === 0) return confirmation;
    const warning = getSignatureWarning(signatures);
    if (confirmation) return { ...confirmation, message: `${confirmation.message ?? ""} ${warning}`.trim() };
    return {
      icon: "create-outline",
      title: t("clearSignatures.title"),
      message: warning,
      confirmLabel: t("clearSignatures.confirm"),
    };
  };

  return async (edit, { stateChanges, confirmation } = {}) => {
    const { content, state, acknowledgedSignatures } = store.getState();
    const result = reconcileSignatures(content, edit(content), state.suspendedSignatures);

    // A sheet that is already above a limit can still be reduced.
    const limitRefusal = getCountRefusal(result.content);
    if (limitRefusal && !getCountRefusal(content)) {
      toast.showError(limitRefusal);
      return false;
    }

    const newlyCleared = result.clearedSignatures.filter(
      (signature) => !acknowledgedSignatures.includes(signature),
    );
    const dialog = getDialog(newlyCleared, confirmation);
    if (dialog && !(await confirm(dialog))) return false;

    const { suspendedSignatures } = result;
    store.setState((current) => ({
      content: result.content,
      state: pruneWizardState({ ...current.state, ...stateChanges, suspendedSignatures }, result.content),
      acknowledgedSignatures: [...acknowledgedSignatures, ...newlyCleared],
    }));
    return true;
  };
};
