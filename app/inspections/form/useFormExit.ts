import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStartInspection } from "@/app/tags/useStartInspection";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { deleteInspectionDraft } from "@/src/services/inspectionDrafts";

import { type FormStore, hasInput } from "./formStore";

interface FormExit {
  discardDraft: () => Promise<void>;
  /** Replaces the draft with a blank one for the same tag. */
  restartDraft: () => Promise<void>;
}

/** Guards every way out of the form. */
export const useFormExit = (store: FormStore): FormExit => {
  const { t } = useTranslation(["inspections", "common"]);
  const navigation = useNavigation();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const startInspection = useStartInspection();
  const draft = useStore(store, (state) => state.draft);
  const hasUnsavedInput = useStore(store, ({ saveState }) => saveState === "failed");
  const isDiscardedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isDiscardedRef.current ||
      (await confirm({
        title: t("form.unsaved.title"),
        message: t("form.unsaved.message"),
        confirmLabel: t("form.unsaved.confirm"),
        cancelLabel: t("common:actions.keepEditing"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  // A form that was opened by mistake leaves no draft behind.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        const state = store.getState();
        if (hasInput(state) || state.saveState !== "saved") return;
        deleteInspectionDraft(account, draft.id).catch((error: unknown) =>
          account.dependencies.logger.reportError("Could not delete a blank inspection draft", error),
        );
      }),
    [navigation, store, account, draft.id],
  );

  /** Resolves to true once the user has confirmed and the draft is deleted. */
  const deleteDraft = async (): Promise<boolean> => {
    const isConfirmed = await confirm({
      icon: "trash",
      title: t("form.discard.title"),
      message: t("form.discard.message", { number: draft.tagNumber }),
      confirmLabel: t("common:actions.discard"),
      cancelLabel: t("common:actions.keepEditing"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deleteInspectionDraft(account, draft.id);
      isDiscardedRef.current = true;
    } catch (error) {
      toast.showError(error);
    }
    return isDiscardedRef.current;
  };

  return {
    discardDraft: async () => {
      if (await deleteDraft()) navigation.goBack();
    },
    restartDraft: async () => {
      if (!(await deleteDraft())) return;
      const isStarted = await startInspection(draft.tagId, { replace: true });
      if (!isStarted) navigation.goBack();
    },
  };
};
