import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useScaffoldTypeName } from "@/app/tags/useScaffoldTypeName";
import { Notice } from "@/src/components/Notice";
import { ProgressBar } from "@/src/components/ProgressBar";
import { SavedIndicator } from "@/src/components/SavedIndicator";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useToast } from "@/src/components/useToast";
import { useReasonText } from "@/src/hooks/useReasonText";

import { countAnswers, type FormStore } from "./formStore";

interface FormHeaderProps {
  store: FormStore;
  onBack?: () => void;
  onClose?: () => void;
}

export const FormHeader = ({ store, onBack, onClose }: FormHeaderProps): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const getTypeName = useScaffoldTypeName();
  const getReasonText = useReasonText();
  const toast = useToast();
  const draft = useStore(store, (state) => state.draft);
  const saveState = useStore(store, (state) => state.saveState);
  const saveError = useStore(store, (state) => state.saveError);
  const answeredCount = useStore(store, ({ items }) => items.length - countAnswers(items, null));
  const counts = { answeredCount, itemCount: draft.items.length };

  return (
    <>
      <ScreenHeader
        title={draft.tagNumber}
        subtitle={`${getTypeName(draft.scaffoldType)} · ${t("form.progress", counts)}`}
        onBack={onBack}
        onClose={onClose}
        trailing={<SavedIndicator state={saveState} />}
      />
      <ProgressBar label={t("tab.answered", counts)} value={answeredCount} max={counts.itemCount} />
      {saveState === "failed" && (
        <Notice
          tone="danger"
          message={getReasonText(saveError)}
          action={{ label: t("common:actions.retry"), onPress: () => store.flush().catch(toast.showError) }}
        />
      )}
    </>
  );
};
