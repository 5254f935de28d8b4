import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Screen } from "@/src/components/Screen";
import { SectionHeader } from "@/src/components/SectionHeader";
import { useToast } from "@/src/components/useToast";
import { getInspectionResult } from "@/src/domain/inspection";
import { useAccount } from "@/src/hooks/useAccount";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useLocale } from "@/src/hooks/useLocale";
import { saveDraftDetails, submitInspection } from "@/src/services/inspectionDrafts";

import { ResultSummary } from "../ResultSummary";
import { ActionField } from "./ActionField";
import { FormHeader } from "./FormHeader";
import type { FormState, FormStore } from "./formStore";
import { LocationCard } from "./LocationCard";
import type { LocationTracker } from "./locationTracker";
import { RestartNotice } from "./RestartNotice";
import { SignersSection } from "./SignersSection";
import { type LocationChoice, useInspectionLocation } from "./useInspectionLocation";

interface SignStepProps {
  store: FormStore;
  tracker: LocationTracker;
  onBack: () => void;
  onRestart: () => void;
  onSubmitted: () => void;
}

type MissingInput = "location" | "locationCheck" | "signature" | "secondName" | "secondSignature";

const getMissingInput = (state: FormState, choice: LocationChoice): MissingInput | null => {
  if (!choice.isConfirmed) return choice.location ? "locationCheck" : "location";
  if (state.inspectorSignature === null) return "signature";
  const hasSecondName = Boolean(state.secondSigner?.name.trim());
  const hasSecondSignature = Boolean(state.secondSigner?.path);
  if (hasSecondName === hasSecondSignature) return null;
  return hasSecondName ? "secondSignature" : "secondName";
};

export const SignStep = ({ store, tracker, onBack, onRestart, onSubmitted }: SignStepProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const account = useAccount();
  const locale = useLocale();
  const toast = useToast();
  const choice = useInspectionLocation(store, tracker);
  const items = useStore(store, (state) => state.items);
  const missingInput = useStore(store, (state) => getMissingInput(state, choice));
  const [isDrawing, setIsDrawing] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);
  const isFailed = getInspectionResult(items) === "fail";
  useHardwareBack(onBack, useIsFocused());

  const submission = useMutation({
    mutationFn: async () => {
      const inspectionId = store.getState().draft.id;
      await store.flush();
      // A pass does not show the action fields, so it carries no text left from an earlier Fail.
      const actions = isFailed ? {} : { actionTaken: "", furtherAction: "" };
      await saveDraftDetails(account, { inspectionId, location: choice.location, ...actions });
      await submitInspection(account, { inspectionId, locale });
    },
    onError: (error) => {
      isSubmittingRef.current = false;
      toast.showError(error);
    },
    onSuccess: () => {
      account.dependencies.system.playHaptic("success");
      toast.showSuccess(t("sign.submitted"));
      onSubmitted();
    },
  });

  const handleSubmit = (): void => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    submission.mutate();
  };

  return (
    <Screen
      header={<FormHeader store={store} onBack={onBack} />}
      scrollProps={{ scrollEnabled: !isDrawing }}
      footer={
        <>
          {missingInput && (
            <AppText variant="secondary" align="center" aria-live="polite">
              {t(`sign.missing.${missingInput}`)}
            </AppText>
          )}
          <Button
            label={t("sign.submit")}
            isDisabled={missingInput !== null}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ResultSummary title={t(isFailed ? "sign.willFail" : "sign.willPass")} items={items} />
      <RestartNotice store={store} onRestart={onRestart} />
      <SectionHeader title={t("location.title")} />
      <LocationCard store={store} choice={choice} onRetry={tracker.retry} />
      {isFailed && (
        <>
          <SectionHeader title={t("followUp")} />
          <ActionField store={store} field="actionTaken" />
          <ActionField store={store} field="furtherAction" />
        </>
      )}
      <SignersSection store={store} onDrawingChange={setIsDrawing} />
    </Screen>
  );
};
