import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { deleteInspectionDraft } from "@/src/services/inspectionDrafts";

import { type FormStore, hasInput } from "./formStore";

/** Guards every way out of the form, and returns the action that discards the draft. */
export const useFormExit = (store: FormStore): (() => Promise<void>) => {
  const { t } = useTranslation(["inspections", "common"]);
  const navigation = useNavigation();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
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

  return async () => {
    const isConfirmed = await confirm({
      icon: "trash",
      title: t("form.discard.title"),
      message: t("form.discard.message", { number: draft.tagNumber }),
      confirmLabel: t("common:actions.discard"),
      cancelLabel: t("common:actions.keepEditing"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteInspectionDraft(account, draft.id).then(() => {
      isDiscardedRef.current = true;
      navigation.goBack();
    }, toast.showError);
  };
};
