import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ChangesSection } from "@/app/timesheets/detail/ChangesSection";
import { ContentSections } from "@/app/timesheets/detail/ContentSections";
import { Timeline } from "@/app/timesheets/detail/Timeline";
import { TimesheetHeader } from "@/app/timesheets/detail/TimesheetHeader";
import { type PaneProps, TimesheetLoader } from "@/app/timesheets/detail/TimesheetLoader";
import { TotalsCard } from "@/app/timesheets/detail/TotalsCard";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { getReviewRefusal } from "@/src/domain/permissions";
import type { Timesheet } from "@/src/domain/timesheet";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useProfile } from "@/src/hooks/useProfile";
import { useReasonText } from "@/src/hooks/useReasonText";
import { listUnsentDecisions } from "@/src/services/approvals";

import { DecisionForm, type DecisionProps } from "./DecisionForm";
import { FlagsSection } from "./FlagsSection";
import { RefusedDecisionNotice } from "./RefusedDecisionNotice";

interface ReviewProps extends DecisionProps {
  timesheet: Timesheet;
  onBack?: () => void;
}

/** In a lower window, at the default text size, a pinned form would cover most of the sheet. */
const MIN_PINNED_FORM_HEIGHT = 660;

const Review = ({ timesheet, onBack, ...decisionProps }: ReviewProps): ReactElement => {
  const { t } = useTranslation("approvals");
  const getReasonText = useReasonText();
  const { user, company } = useProfile();
  const decisionsQuery = useLocalQuery(listUnsentDecisions, timesheet.id);
  const decision = decisionsQuery.data?.[0];
  const isUnsent = decision?.refusal === null;
  const isPending = timesheet.status === "pending_approval";
  const refusal = isPending ? getReviewRefusal(user, company, timesheet) : null;
  const canDecide = isPending && !refusal && !isUnsent && !decisionsQuery.isPending;
  const hasFlags = timesheet.flags.length > 0;
  const { height, fontScale } = useWindowDimensions();
  const isFormPinned = height / fontScale >= MIN_PINNED_FORM_HEIGHT;
  const form = canDecide && <DecisionForm timesheet={timesheet} {...decisionProps} />;

  return (
    <Screen
      isEmbedded={!onBack}
      header={<TimesheetHeader timesheet={timesheet} onBack={onBack} />}
      footer={isFormPinned && form}
    >
      {refusal && <Notice tone="info" message={getReasonText(refusal)} />}
      {decision?.refusal && <RefusedDecisionNotice decision={decision} />}
      {isUnsent && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          title={t(`unsent.${decision.decision}`)}
          message={
            decision.comment === "" ? t("unsent.message") : t("yourComment", { comment: decision.comment })
          }
        />
      )}
      <TotalsCard content={timesheet} status={timesheet.status} />
      {!isPending && <Timeline timesheet={timesheet} />}
      {hasFlags && <FlagsSection timesheet={timesheet} />}
      {timesheet.revisionCount > 1 && (
        <ChangesSection title={t("changesTitle")} changes={timesheet.changeSummary} />
      )}
      <ContentSections content={timesheet} omitsProblems={hasFlags} />
      {isPending && <Timeline timesheet={timesheet} />}
      {!isFormPinned && form}
    </Screen>
  );
};

export const ApprovalPane = ({
  timesheetId,
  onBack,
  ...decisionProps
}: PaneProps & DecisionProps): ReactElement => (
  <TimesheetLoader timesheetId={timesheetId} onBack={onBack}>
    {(timesheet) => <Review timesheet={timesheet} onBack={onBack} {...decisionProps} />}
  </TimesheetLoader>
);
