import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isAuthProblem, useSyncProblem } from "@/app/unsent/useSyncProblem";
import { Notice } from "@/src/components/Notice";
import { useToast } from "@/src/components/useToast";
import type { Timesheet } from "@/src/domain/timesheet";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { hasWorkingCopy } from "@/src/services/timesheets";
import { getUnsentItem, reopenRefusedTimesheet, retryUnsentItem } from "@/src/services/unsentItems";

/** Says what the server does not have yet, and why. */
export const UnsentNotice = ({ timesheet }: { timesheet: Timesheet }): ReactElement | null => {
  const { t } = useTranslation(["timesheets", "common", "sync"]);
  const getReasonText = useReasonText();
  const navigation = useNavigation();
  const toast = useToast();
  const problem = useSyncProblem();
  const timesheetId = timesheet.id;
  const { data: item } = useLocalQuery(getUnsentItem, "timesheet", timesheetId);
  const { data: isEdited } = useLocalQuery(hasWorkingCopy, timesheetId);
  const retry = useCommand(retryUnsentItem);
  const reopening = useCommand(reopenRefusedTimesheet);

  if (isEdited) return <Notice tone="info" icon="create" message={t("unsent.workingCopy")} />;
  if (!item) return null;

  if (item.state === "failed") {
    const retryAction = {
      label: t("common:actions.retry"),
      onPress: () => retry.mutate(item, { onError: toast.showError }),
    };
    const fixAction = {
      label: t("sync:openAndFix"),
      onPress: () =>
        reopening.mutate(timesheetId, {
          onSuccess: () => navigation.navigate("TimesheetWizard", { timesheetId }),
          onError: toast.showError,
        }),
    };
    return (
      <Notice
        tone="danger"
        title={t("unsent.failedTitle")}
        message={getReasonText(item.lastError)}
        action={item.outcome === "refused" ? fixAction : retryAction}
      />
    );
  }

  const getWaitMessage = (): string => {
    if (isAuthProblem(problem)) return t("unsent.waitingForSignIn");
    if (problem === "offline") return t("unsent.waitingForSignal");
    return item.lastError ? getReasonText(item.lastError) : t("unsent.sending");
  };
  return <Notice tone="warning" icon="cloud-upload" title={t("unsent.title")} message={getWaitMessage()} />;
};
