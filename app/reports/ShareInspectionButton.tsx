import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDependencies } from "@/src/hooks/useRuntime";
import { createInspectionPdf } from "@/src/services/reports/pdfFiles";

import { ShareButton } from "./ShareButton";
import { useSharePdf } from "./useSharePdf";

export const ShareInspectionButton = ({ inspectionId }: { inspectionId: string }): ReactElement => {
  const { t } = useTranslation("reports");
  const { photoSource } = useDependencies();
  const { sharePdf, isSharing } = useSharePdf((account, language) =>
    createInspectionPdf(account, language, { inspectionId, photoSource }),
  );
  return <ShareButton label={t("sharePdf")} isSharing={isSharing} onPress={sharePdf} />;
};
