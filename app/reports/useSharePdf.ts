import { useTranslation } from "react-i18next";

import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocale } from "@/src/hooks/useLocale";
import { useDependencies } from "@/src/hooks/useRuntime";
import type { ExportFile } from "@/src/services/reports/exportFile";
import type { PrintLanguage } from "@/src/services/reports/pdfFiles";
import type { Account } from "@/src/sync/account";

interface PdfSharing {
  sharePdf: () => void;
  isSharing: boolean;
}

export const useSharePdf = (
  createPdf: (account: Account, language: PrintLanguage) => Promise<ExportFile>,
): PdfSharing => {
  const { i18n } = useTranslation();
  const locale = useLocale();
  const toast = useToast();
  const { documentExporter } = useDependencies();
  const command = useCommand(async (account) => {
    const { fileName, content } = await createPdf(account, { i18n, locale });
    await documentExporter.sharePdf(fileName, content);
  });
  return {
    sharePdf: () => command.mutate(undefined, { onError: toast.showError }),
    isSharing: command.isPending,
  };
};
