import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/src/components/useToast";
import { useDependencies } from "@/src/hooks/useRuntime";

import { useWizardSession } from "../wizardContext";

export interface Submission {
  submitSheet: () => void;
  isSubmitting: boolean;
}

/** Queues the sheet and returns to the list, or shows why the sheet was refused. */
export const useSubmission = (): Submission => {
  const { t } = useTranslation("wizard");
  const navigation = useNavigation();
  const { system } = useDependencies();
  const toast = useToast();
  const { autosaver } = useWizardSession();

  const mutation = useMutation({
    mutationFn: autosaver.submit,
    onError: (error) => {
      system.playHaptic("warning");
      toast.showError(error);
    },
  });
  const isSubmitted = mutation.data === true;

  const finishSubmission = useEffectEvent(() => {
    system.playHaptic("success");
    toast.showSuccess(t("submitted"));
    navigation.dispatch(StackActions.popTo("Home", { screen: "Timesheets" }));
  });
  // Leaving in an effect lets `usePreventRemove` first see that an earlier failed save is resolved.
  useEffect(() => {
    if (isSubmitted) finishSubmission();
  }, [isSubmitted]);

  return { submitSheet: () => mutation.mutate(), isSubmitting: mutation.isPending || isSubmitted };
};
