import type { ReactElement } from "react";

import { Screen } from "@/src/components/Screen";
import { isTimesheetEditable } from "@/src/domain/timesheet";
import { isFieldUser } from "@/src/domain/permissions";
import { useProfile } from "@/src/hooks/useProfile";

import { ContentSections } from "./ContentSections";
import { OwnerActions } from "./OwnerActions";
import { Timeline } from "./Timeline";
import { TimesheetHeader } from "./TimesheetHeader";
import { type PaneProps, TimesheetLoader } from "./TimesheetLoader";
import { TotalsCard } from "./TotalsCard";
import { UnsentNotice } from "./UnsentNotice";
import { ReviewLink } from "./ReviewLink";

export const TimesheetPane = ({ timesheetId, onBack }: PaneProps): ReactElement => {
  const { user } = useProfile();
  return (
    <TimesheetLoader timesheetId={timesheetId} onBack={onBack}>
      {(timesheet) => {
        const { status, foremanId } = timesheet;
        const hasActions =
          foremanId === user.id &&
          isFieldUser(user) &&
          (isTimesheetEditable(status) || status === "rejected");
        return (
          <Screen
            isEmbedded={!onBack}
            header={<TimesheetHeader timesheet={timesheet} onBack={onBack} />}
            footer={hasActions && <OwnerActions timesheet={timesheet} onDeleted={onBack} />}
          >
            <TotalsCard content={timesheet} status={status} />
            <UnsentNotice timesheet={timesheet} />
            <ReviewLink timesheet={timesheet} />
            <Timeline timesheet={timesheet} />
            <ContentSections content={timesheet} />
          </Screen>
        );
      }}
    </TimesheetLoader>
  );
};
