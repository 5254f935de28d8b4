import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/src/components/useToast";
import { removeCrewMembers } from "@/src/domain/timesheetEditing";
import { useAccount } from "@/src/hooks/useAccount";

import { SignaturesStep } from "./signatures/SignaturesStep";
import type { SigningChange } from "./signaturesStepProps";
import { StepIndicator } from "./StepIndicator";
import { useEditContent } from "./useEditContent";
import { useStepNavigation } from "./useStepNavigation";
import { useWizard, useWizardSession } from "./wizardContext";
import { WizardSaveIndicator } from "./WizardHeader";

/** Connects the signing screens to the wizard's store, and submits the sheet. */
export const SubmissionStep = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const navigation = useNavigation();
  const account = useAccount();
  const toast = useToast();
  const { autosaver } = useWizardSession();
  const editContent = useEditContent();
  const { openPreviousStep } = useStepNavigation();
  const content = useWizard((wizard) => wizard.content);
  const startsAtFirstPad = useWizard((wizard) => wizard.startsAtFirstPad);
  const { system } = account.dependencies;

  const applyChange = (change?: SigningChange): Promise<boolean> =>
    editContent((current) => ({ ...current, ...change }));

  const submission = useMutation({
    mutationFn: async (change?: SigningChange) => {
      if (change) await applyChange(change);
      return autosaver.submit();
    },
    onError: (error) => {
      system.playHaptic("warning");
      toast.showError(error);
    },
  });
  const isSubmitted = submission.data === true;

  const finishSubmission = useEffectEvent(() => {
    system.playHaptic("success");
    toast.showSuccess(t("submitted"));
    navigation.dispatch(StackActions.popTo("Home", { screen: "Timesheets" }));
  });
  useEffect(() => {
    if (isSubmitted) finishSubmission();
  }, [isSubmitted]);

  return (
    <SignaturesStep
      content={content}
      startsAtFirstPad={startsAtFirstPad}
      stepIndicator={<StepIndicator />}
      saveIndicator={<WizardSaveIndicator />}
      isSubmitting={submission.isPending || isSubmitted}
      onChange={applyChange}
      onRemoveCrewMember={(employeeId) => editContent((current) => removeCrewMembers(current, [employeeId]))}
      onSubmit={submission.mutate}
      onBack={openPreviousStep}
      onClose={navigation.goBack}
    />
  );
};
