import { Keyboard } from "react-native";

import { useToast } from "@/src/components/useToast";
import { getSigningBlocker, WIZARD_STEPS, type WizardStep } from "@/src/domain/wizardState";
import { useAccount } from "@/src/hooks/useAccount";
import { createSplitContextQuery, getSplitContext } from "@/src/services/knownHours";

import { useWizardSession } from "./wizardContext";

interface StepNavigation {
  /** Nobody signs a sheet that cannot be submitted, so the last step redirects to what has to be fixed. */
  openStep: (step: WizardStep) => void;
  /** Like opening the last step, but starts at the first pad. */
  startSigning: () => void;
  openPreviousStep: () => void;
}

export const useStepNavigation = (): StepNavigation => {
  const { store } = useWizardSession();
  const account = useAccount();
  const toast = useToast();

  const showStep = (step: WizardStep, startsAtFirstPad = false): void => {
    Keyboard.dismiss();
    store.setState(({ state }) => ({
      state: { ...state, step },
      startsAtFirstPad,
      keypadTarget: null,
      acknowledgedSignatures: [],
    }));
  };

  const openSignatures = async (startsAtFirstPad: boolean): Promise<void> => {
    const { timesheetId, content, state } = store.getState();
    const splitContext = await getSplitContext(account, createSplitContextQuery(timesheetId, content));
    const blocker = getSigningBlocker(content, state, splitContext);
    if (blocker) toast.showError(blocker.reason);
    showStep(blocker?.step ?? "signatures", startsAtFirstPad);
  };

  return {
    openStep: (step) =>
      step === "signatures" ? void openSignatures(false).catch(toast.showError) : showStep(step),
    startSigning: () => void openSignatures(true).catch(toast.showError),
    openPreviousStep: () =>
      showStep(WIZARD_STEPS[WIZARD_STEPS.indexOf(store.getState().state.step) - 1] ?? "job"),
  };
};
