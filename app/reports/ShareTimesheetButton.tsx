import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createTimesheetPdf } from "@/src/services/reports/pdfFiles";

import { ShareButton } from "./ShareButton";
import { useSharePdf } from "./useSharePdf";

export const ShareTimesheetButton = ({ timesheetId }: { timesheetId: string }): ReactElement => {
  const { t } = useTranslation("reports");
  const { sharePdf, isSharing } = useSharePdf((account, language) =>
    createTimesheetPdf(account, language, timesheetId),
  );
  return <ShareButton label={t("sharePdf")} isSharing={isSharing} onPress={sharePdf} />;
};
