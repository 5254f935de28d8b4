import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useIsConnected } from "@/app/tags/useIsConnected";
import { EmptyState } from "@/src/components/EmptyState";
import { ErrorState } from "@/src/components/ErrorState";
import { Notice } from "@/src/components/Notice";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { downloadDates, type SheetRange } from "@/src/services/timesheetHistory";

import { formatDateRuns } from "./formatDateRuns";

interface MissingDatesProps {
  range: SheetRange;
  dates: string[];
}

/** Stands in for a report that lacks dates, and downloads them whenever the device is connected. */
export const MissingDates = ({
  range: { jobId, fromDate, toDate },
  dates,
}: MissingDatesProps): ReactElement => {
  const { t } = useTranslation(["reports", "common"]);
  const datesText = formatDateRuns(useFormatters(), dates);
  const isConnected = useIsConnected();
  const { mutate: download, error, isPending } = useCommand(downloadDates);
  const retryDownload = (): void => download({ jobId, fromDate, toDate });

  useEffect(() => {
    if (isConnected) download({ jobId, fromDate, toDate });
  }, [download, isConnected, jobId, fromDate, toDate]);

  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t("missing.title")}
        message={t("missing.offline", { dates: datesText })}
        action={{
          label: t("common:actions.retry"),
          icon: "refresh",
          isLoading: isPending,
          onPress: retryDownload,
        }}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title={t("missing.failedTitle", { dates: datesText })}
        error={error}
        onRetry={retryDownload}
      />
    );
  }
  return (
    <>
      <Notice tone="info" icon="cloud-download" message={t("missing.downloading", { dates: datesText })} />
      <SkeletonRows />
    </>
  );
};
