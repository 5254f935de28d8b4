import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import type { Timesheet } from "@/src/domain/timesheet";
import { useAccount } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { deleteDraft } from "@/src/services/timesheets";

/** Returns a function that asks, deletes, and resolves with true if the draft was deleted. */
export const useDeleteDraft = (): ((
  draft: Pick<Timesheet, "id" | "date" | "jobName">,
) => Promise<boolean>) => {
  const { t } = useTranslation(["timesheets", "common"]);
  const { formatDate } = useFormatters();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  return async ({ id, date, jobName }) => {
    const isConfirmed = await confirm({
      title: t("deletion.title"),
      message: t("deletion.message", { date: formatDate(date), jobName }),
      confirmLabel: t("common:actions.delete"),
      icon: "trash",
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await deleteDraft(account, id);
      toast.showSuccess(t("deletion.done"));
      return true;
    } catch (error) {
      toast.showError(error);
      return false;
    }
  };
};
