import type { ReactElement } from "react";

import { ShareTimesheetButton } from "@/app/reports/ShareTimesheetButton";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import type { Timesheet } from "@/src/domain/timesheet";
import { useAccount } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

interface TimesheetHeaderProps {
  timesheet: Timesheet;
  onBack?: () => void;
}

export const TimesheetHeader = ({ timesheet, onBack }: TimesheetHeaderProps): ReactElement => {
  const { formatDate } = useFormatters();
  const isOwn = useAccount().userId === timesheet.foremanId;
  const date = capitalizeFirstLetter(formatDate(timesheet.date));
  return (
    <ScreenHeader
      title={isOwn ? date : timesheet.foremanName}
      subtitle={isOwn ? timesheet.jobName : `${date} · ${timesheet.jobName}`}
      onBack={onBack}
      trailing={<ShareTimesheetButton timesheetId={timesheet.id} />}
    />
  );
};
