import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";
import type { UnsentDecision } from "@/src/services/approvals";
import { dismissRefusedReview } from "@/src/services/unsentItems";

export const RefusedDecisionNotice = ({ decision }: { decision: UnsentDecision }): ReactElement => {
  const { t } = useTranslation(["approvals", "sync"]);
  const { formatDate } = useFormatters();
  const getReasonText = useReasonText();
  const toast = useToast();
  const dismissal = useCommand(dismissRefusedReview);
  const date = formatDate(decision.date);
  const name = decision.foremanName;
  const comment = decision.comment === "" ? "" : `\n${t("yourComment", { comment: decision.comment })}`;
  return (
    <Notice
      tone="danger"
      title={name === null ? t("refusedTitle", { date }) : t("refusedTitleWithName", { date, name })}
      message={getReasonText(decision.refusal) + comment}
      action={{
        label: t("sync:dismiss"),
        onPress: () => dismissal.mutate(decision.timesheetId, { onError: toast.showError }),
      }}
    />
  );
};
