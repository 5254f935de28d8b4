import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { getLocalizedText } from "@/src/domain/checklist";
import { type Answer, INSPECTION_LIMITS } from "@/src/domain/inspection";
import { truncateText } from "@/src/domain/text";
import { useAccount } from "@/src/hooks/useAccount";
import { useLocale } from "@/src/hooks/useLocale";
import { markTagFailed } from "@/src/services/tagCommands";

import { countAnswers, type FormItem, type FormStore } from "./formStore";

/** Records an answer. The first Fail also shows the red tag reminder and offers to fail the tag at once. */
export const useAnswerHandler = (store: FormStore): ((item: FormItem, answer: Answer) => void) => {
  const { t } = useTranslation(["inspections", "common"]);
  const account = useAccount();
  const locale = useLocale();
  const confirm = useConfirm();
  const toast = useToast();
  const hasRemindedRef = useRef(false);

  const showReminder = async (item: FormItem): Promise<void> => {
    const { tagId, tagNumber: number, previousFailures } = store.getState().draft;
    const reminder = { icon: "warning", title: t("firstFail.title"), isDestructive: true } as const;
    if (previousFailures.length > 0) {
      const message = t("firstFail.alreadyFailed", { number });
      await confirm({ ...reminder, message, confirmLabel: t("common:actions.ok"), cancelLabel: null });
      return;
    }
    const shouldMarkFailed = await confirm({
      ...reminder,
      message: t("firstFail.message", { number }),
      confirmLabel: t("firstFail.confirm"),
      cancelLabel: t("firstFail.cancel"),
    });
    if (!shouldMarkFailed) return;
    const itemText = truncateText(getLocalizedText(item.text, locale), INSPECTION_LIMITS.itemTextLength);
    const note = t("firstFail.note", { item: itemText });
    await markTagFailed(account, { tagId, source: "inspection", note });
    toast.showInfo(t("firstFail.done", { number }));
  };

  return (item, answer) => {
    const isFirstFail = answer === "fail" && countAnswers(store.getState().items, "fail") === 0;
    store.setAnswer(item.id, answer);
    account.dependencies.system.playHaptic(answer === "fail" ? "warning" : "selection");
    if (!isFirstFail || hasRemindedRef.current) return;
    hasRemindedRef.current = true;
    showReminder(item).catch(toast.showError);
  };
};
