import { useIsFocused, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import type { WizardStep } from "@/src/domain/wizardState";
import { useAccount } from "@/src/hooks/useAccount";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import type { EditableTimesheet } from "@/src/services/timesheetEditor";

import { createAutosaver } from "./autosaver";
import { CrewStep } from "./crew/CrewStep";
import { ExtrasStep } from "./extras/ExtrasStep";
import { HoursStep } from "./hours/HoursStep";
import { JobStep } from "./job/JobStep";
import { SignaturesStep } from "./signatures/SignaturesStep";
import { useStepNavigation } from "./useStepNavigation";
import { useWizard, useWizardSession, WizardContext, type WizardSession } from "./wizardContext";
import { createWizardStore } from "./wizardStore";

const STEP_COMPONENTS: Record<WizardStep, () => ReactElement> = {
  job: JobStep,
  crew: CrewStep,
  hours: HoursStep,
  extras: ExtrasStep,
  signatures: SignaturesStep,
};

/** Renders before the step, so that the back handler of a step's sheet or pad is the later one and wins. */
const BackNavigationHandler = (): null => {
  const { t } = useTranslation(["wizard", "common"]);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { store } = useWizardSession();
  const { openPreviousStep } = useStepNavigation();
  const step = useWizard((wizard) => wizard.state.step);
  const hasSaveFailed = useWizard((wizard) => wizard.saveError !== null);

  useHardwareBack(() => {
    if (step === "job") navigation.goBack();
    else if (store.getState().keypadTarget) store.setState({ keypadTarget: null });
    else openPreviousStep();
  }, useIsFocused());

  usePreventRemove(hasSaveFailed, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t("saveFailed.leaveTitle"),
      message: t("saveFailed.leaveMessage"),
      confirmLabel: t("saveFailed.leave"),
      cancelLabel: t("common:actions.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return null;
};

const CurrentStep = (): ReactElement => {
  const Step = STEP_COMPONENTS[useWizard((wizard) => wizard.state.step)];
  return <Step />;
};

interface WizardProps {
  sheet: EditableTimesheet;
  /** Runs when a pull changes or removes the sheet. */
  onSuperseded: () => void;
}

export const Wizard = ({ sheet, onSuperseded }: WizardProps): ReactElement => {
  const account = useAccount();
  const [session] = useState((): WizardSession => {
    const store = createWizardStore(sheet);
    return { store, autosaver: createAutosaver(account, store) };
  });
  const handleSuperseded = useEffectEvent(onSuperseded);
  useEffect(() => session.autosaver.start(() => handleSuperseded()), [session]);

  return (
    <WizardContext value={session}>
      <BackNavigationHandler />
      <CurrentStep />
    </WizardContext>
  );
};
