import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { downloadDates, listMissingDates, type SheetRange } from "@/src/services/timesheetHistory";

/** Keeps dates from before the device's history from reading as dates with no sheets. */
export const MissingDatesNotice = ({ range }: { range: SheetRange }): ReactElement | null => {
  const { t } = useTranslation("timesheets");
  const toast = useToast();
  const { data: missingDates = [] } = useLocalQuery(listMissingDates, range);
  const download = useCommand(downloadDates);
  if (missingDates.length === 0) return null;
  if (download.isPending)
    return <Notice tone="info" icon="cloud-download" message={t("missingDates.downloading")} />;
  return (
    <Notice
      tone="info"
      icon="cloud-download"
      message={t("missingDates.message")}
      action={{
        label: t("missingDates.download"),
        onPress: () => download.mutate(range, { onError: toast.showError }),
      }}
    />
  );
};
