import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { hasJobAccess } from "@/src/domain/permissions";
import { hasJob } from "@/src/domain/timesheetEditing";
import { useProfile } from "@/src/hooks/useProfile";
import { useReasonText } from "@/src/hooks/useReasonText";

import { useStepNavigation } from "./useStepNavigation";
import { useWizard } from "./wizardContext";

const SentBackNotice = (): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const getReasonText = useReasonText();
  const event = useWizard((wizard) => wizard.sentBackEvent);
  if (!event) return null;
  return (
    <Notice
      tone="danger"
      icon="arrow-undo"
      title={event.actorName ? t("sentBackBy", { name: event.actorName }) : t("sentBackByServer")}
      message={event.reasons.length > 0 ? event.reasons.map(getReasonText).join("\n") : (event.comment ?? "")}
    />
  );
};

const LostJobNotice = (): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const { user } = useProfile();
  const { openStep } = useStepNavigation();
  const isJobLost = useWizard(({ content }) => hasJob(content) && !hasJobAccess(user, content.jobId));
  const canOpenJobStep = useWizard(({ isJobFixed, state }) => !isJobFixed && state.step !== "job");
  if (!isJobLost) return null;
  return (
    <Notice
      tone="danger"
      message={t("job.lost")}
      action={canOpenJobStep ? { label: t("job.changeConfirm"), onPress: () => openStep("job") } : undefined}
    />
  );
};

/** What the foreman has to fix. Each editing step shows it above its content. */
export const SheetNotices = (): ReactElement => (
  <>
    <LostJobNotice />
    <SentBackNotice />
  </>
);
