import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { type Timesheet, timesheetContentSchema } from "@/src/domain/timesheet";
import { useCommand } from "@/src/hooks/useCommand";
import { copyToNewDraft } from "@/src/services/timesheetTemplates";

import { useDeleteDraft } from "../useDeleteDraft";

interface OwnerActionsProps {
  /** A draft, a sent-back sheet or a rejected sheet. */
  timesheet: Timesheet;
  onDeleted?: () => void;
}

export const OwnerActions = ({ timesheet, onDeleted }: OwnerActionsProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  const navigation = useNavigation();
  const toast = useToast();
  const deleteDraft = useDeleteDraft();
  const copying = useCommand(copyToNewDraft);
  const openWizard = (timesheetId: string): void => navigation.navigate("TimesheetWizard", { timesheetId });

  if (timesheet.status === "rejected") {
    const copySheet = (): void =>
      copying.mutate(timesheetContentSchema.parse(timesheet), {
        onSuccess: openWizard,
        onError: toast.showError,
      });
    return (
      <Button
        icon="copy-outline"
        label={t("detail.copyToNew")}
        isLoading={copying.isPending}
        onPress={copySheet}
      />
    );
  }
  if (timesheet.status === "sent_back") {
    return (
      <Button
        icon="create-outline"
        label={t("detail.editAndResubmit")}
        onPress={() => openWizard(timesheet.id)}
      />
    );
  }

  const removeDraft = async (): Promise<void> => {
    if (await deleteDraft(timesheet)) onDeleted?.();
  };
  return (
    <Row>
      <IconButton
        variant="outline"
        size="large"
        icon="trash-outline"
        label={t("deletion.action")}
        onPress={removeDraft}
      />
      <Button
        icon="create-outline"
        label={t("detail.continueDraft")}
        onPress={() => openWizard(timesheet.id)}
        style={styles.mainAction}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
