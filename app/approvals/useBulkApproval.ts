import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useDependencies } from "@/src/hooks/useRuntime";
import { approveTimesheets, listBulkCandidates } from "@/src/services/approvals";

interface BulkApproval {
  isChecked: (timesheetId: string) => boolean;
  setIsChecked: (timesheetId: string, isChecked: boolean) => void;
  selectionAction: { label: string; onPress: () => void };
  /** Null while no sheet is checked. */
  approveAction: ButtonProps | null;
}

/** Every unflagged sheet starts checked, so the state holds the exceptions. */
export const useBulkApproval = (jobId: string | null): BulkApproval => {
  const { t } = useTranslation("approvals");
  const { formatHours } = useFormatters();
  const { system } = useDependencies();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const approval = useCommand(approveTimesheets);
  const { data: candidates = [] } = useLocalQuery(listBulkCandidates, jobId);
  const [uncheckedIds, setUncheckedIds] = useState<ReadonlySet<string>>(new Set());

  const sheets = candidates.filter(({ id }) => !uncheckedIds.has(id));
  const totals = {
    count: sheets.length,
    hours: formatHours(sheets.reduce((sum, sheet) => sum + sheet.totalHours, 0)),
  };

  const setAreChecked = (ids: string[], isChecked: boolean): void => {
    const nextIds = new Set(uncheckedIds);
    for (const id of ids) {
      if (isChecked) nextIds.delete(id);
      else nextIds.add(id);
    }
    setUncheckedIds(nextIds);
  };

  // `sheets` is captured before the dialog opens, so a sheet that arrives meanwhile is not approved unseen.
  const approveSheets = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t("bulk.confirmTitle", totals),
      message: t("bulk.confirmMessage", totals),
      confirmLabel: t("actions.approved"),
      icon: "checkmark-done",
    });
    if (!isConfirmed) return;
    approval.mutate(sheets, {
      onSuccess: () => {
        system.playHaptic("success");
        navigation.navigate("ApprovalResults", { timesheetIds: sheets.map(({ id }) => id) });
      },
      onError: toast.showError,
    });
  };

  const areAllChecked = sheets.length === candidates.length;
  return {
    isChecked: (id) => !uncheckedIds.has(id),
    setIsChecked: (id, isChecked) => setAreChecked([id], isChecked),
    selectionAction: {
      label: t(areAllChecked ? "bulk.selectNone" : "bulk.selectAll"),
      onPress: () =>
        setAreChecked(
          candidates.map(({ id }) => id),
          !areAllChecked,
        ),
    },
    approveAction:
      sheets.length === 0
        ? null
        : {
            label: t("bulk.action", totals),
            icon: "checkmark-done",
            isLoading: approval.isPending,
            onPress: approveSheets,
          },
  };
};
