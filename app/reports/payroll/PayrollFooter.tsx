import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useDependencies } from "@/src/hooks/useRuntime";
import { createPayrollCsv, markSheetsExported } from "@/src/services/reports/payrollFile";
import { type PayrollSheet, sumSheetHours } from "@/src/services/reports/payrollPreview";
import type { SheetRange } from "@/src/services/timesheetHistory";

interface PayrollFooterProps {
  range: SheetRange;
  selectedSheets: PayrollSheet[];
  hasApprovedSheets: boolean;
  /** True while the first pull runs. The export stays available, because a weak signal can stall it. */
  isChecking: boolean;
  onExported: () => void;
}

export const PayrollFooter = ({
  range,
  selectedSheets,
  hasApprovedSheets,
  isChecking,
  onExported,
}: PayrollFooterProps): ReactElement => {
  const { t } = useTranslation("reports");
  const { formatHours } = useFormatters();
  const { documentExporter } = useDependencies();
  const confirm = useConfirm();
  const toast = useToast();

  const exportCommand = useCommand(async (account, timesheetIds: string[]) => {
    const { fileName, content } = await createPayrollCsv(account, range, timesheetIds);
    await documentExporter.shareCsv(fileName, content);
    // The share sheet does not report a cancellation, and marking an unsent file would skip its hours next time.
    const isSent = await confirm({
      title: t("payroll.confirm.title"),
      message: t("payroll.confirm.message"),
      confirmLabel: t("payroll.confirm.yes"),
      cancelLabel: t("payroll.confirm.no"),
      icon: "cash-outline",
    });
    if (!isSent) return;
    await markSheetsExported(account, timesheetIds);
    toast.showSuccess(t("payroll.marked"));
    onExported();
  });

  const isEmpty = selectedSheets.length === 0;
  const emptyText = t(hasApprovedSheets ? "payroll.nothingNew" : "payroll.nothingApproved");
  const label = t("payroll.export", {
    sheets: t("sheetCount", { count: selectedSheets.length }),
    hours: formatHours(sumSheetHours(selectedSheets)),
  });
  return (
    <>
      {(isChecking || isEmpty) && (
        <AppText variant="secondary" align="center">
          {isChecking ? t("payroll.checking") : emptyText}
        </AppText>
      )}
      <Button
        icon="share-outline"
        label={isEmpty ? t("export.title") : label}
        isDisabled={isEmpty}
        isLoading={exportCommand.isPending}
        onPress={() =>
          exportCommand.mutate(
            selectedSheets.map(({ id }) => id),
            { onError: toast.showError },
          )
        }
      />
    </>
  );
};
