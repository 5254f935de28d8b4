import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/src/components/EmptyState";
import { ErrorState } from "@/src/components/ErrorState";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import type { Timesheet } from "@/src/domain/timesheet";
import { useAccount } from "@/src/hooks/useAccount";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { fetchTimesheet } from "@/src/services/timesheetHistory";
import { getTimesheet } from "@/src/services/timesheets";
import { isServerError } from "@/src/sync/errors";

export interface PaneProps {
  timesheetId: string;
  /** Omitted when the pane sits beside a list. */
  onBack?: () => void;
}

interface TimesheetLoaderProps extends PaneProps {
  children: (timesheet: Timesheet) => ReactElement;
}

/** Reads a sheet, downloads it if the device lacks it, and shows a screen of its own until it has one. */
export const TimesheetLoader = ({ timesheetId, onBack, children }: TimesheetLoaderProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const account = useAccount();
  const stored = useLocalQuery(getTimesheet, timesheetId);
  const download = useQuery({
    queryKey: ["timesheetDownload", timesheetId],
    queryFn: async () => {
      await fetchTimesheet(account, timesheetId);
      return { isFound: (await getTimesheet(account, timesheetId)) !== null };
    },
    enabled: stored.data === null,
    gcTime: 0,
  });
  if (stored.data) return children(stored.data);

  const renderState = (): ReactElement => {
    if (stored.isError) return <ErrorState error={stored.error} onRetry={stored.refetch} />;
    if (download.data?.isFound === false || isServerError(download.error, ["denied"])) {
      return (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t("detail.missingTitle")}
          message={t("detail.missingMessage")}
        />
      );
    }
    if (download.isError)
      return (
        <ErrorState title={t("detail.notDownloaded")} error={download.error} onRetry={download.refetch} />
      );
    return <SkeletonRows />;
  };
  return (
    <Screen isEmbedded={!onBack} header={<ScreenHeader title={t("detail.title")} onBack={onBack} />}>
      {renderState()}
    </Screen>
  );
};
