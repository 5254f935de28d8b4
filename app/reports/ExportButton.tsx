import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useDependencies } from "@/src/hooks/useRuntime";
import { createReportCsv } from "@/src/services/reports/csvFiles";
import type { ReportQuery } from "@/src/services/reports/reports";

import { ShareButton } from "./ShareButton";

export const ExportButton = ({ query }: { query: ReportQuery }): ReactElement => {
  const { t } = useTranslation("reports");
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const toast = useToast();
  const { documentExporter } = useDependencies();
  const shareCommand = useCommand(async (account) => {
    const { fileName, content } = await createReportCsv(account, query);
    await documentExporter.shareCsv(fileName, content);
  });

  const pickExport = async (): Promise<void> => {
    const choice = await pickOption<"report" | "payroll">({
      title: t("export.title"),
      options: [
        { label: t("export.reportCsv"), value: "report", icon: "grid-outline" },
        { label: t("export.payrollCsv"), value: "payroll", icon: "cash-outline" },
      ],
    });
    const { jobId, fromDate, toDate } = query;
    if (choice === "report") shareCommand.mutate(undefined, { onError: toast.showError });
    if (choice === "payroll") navigation.navigate("PayrollExport", { jobId, fromDate, toDate });
  };

  return <ShareButton label={t("export.title")} isSharing={shareCommand.isPending} onPress={pickExport} />;
};
