import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSyncProblem } from "@/app/unsent/useSyncProblem";
import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { Row } from "@/src/components/Row";
import { TextField } from "@/src/components/TextField";
import { useToast } from "@/src/components/useToast";
import { LIMITS } from "@/src/domain/limits";
import { getCommentRefusal, type ReviewDecision } from "@/src/domain/review";
import type { Timesheet } from "@/src/domain/timesheet";
import { useAccount } from "@/src/hooks/useAccount";
import { useCommand } from "@/src/hooks/useCommand";
import { decideTimesheet } from "@/src/services/approvals";
import { sizes } from "@/src/theme/scales";

export interface DecisionProps {
  comment: string;
  onCommentChange: (comment: string) => void;
  onDecided: () => void;
}

export const DecisionForm = ({
  timesheet,
  comment,
  onCommentChange,
  onDecided,
}: DecisionProps & { timesheet: Timesheet }): ReactElement => {
  const { t } = useTranslation("approvals");
  const { dependencies } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const problem = useSyncProblem();
  const command = useCommand(decideTimesheet);
  const isAllowed = (decision: ReviewDecision): boolean => getCommentRefusal(decision, comment) === null;

  const confirmRejection = (): Promise<boolean> =>
    confirm({
      title: t("rejection.title"),
      message: t("rejection.message", { name: timesheet.foremanName }),
      confirmLabel: t("rejection.confirm"),
      icon: "close-circle",
      isDestructive: true,
    });

  // The commit unmounts this form, and `mutate` drops its callbacks on unmount, so the promise is used.
  const submitDecision = async (decision: ReviewDecision): Promise<void> => {
    if (decision === "rejected" && !(await confirmRejection())) return;
    await command
      .mutateAsync({ timesheetId: timesheet.id, version: timesheet.version, decision, comment })
      .then(() => {
        dependencies.system.playHaptic("success");
        toast.showSuccess(`${t(`saved.${decision}`)} ${t(problem ? "saved.sendsLater" : "saved.sendsNow")}`);
        onDecided();
      }, toast.showError);
  };

  const renderButton = (
    decision: ReviewDecision,
    variant: "dangerTonal" | "tonal" | "primary",
  ): ReactElement => (
    <Button
      variant={variant}
      size="compact"
      label={t(`actions.${decision}`)}
      isDisabled={!isAllowed(decision) || command.isPending}
      onPress={() => submitDecision(decision)}
      style={styles.action}
    />
  );

  return (
    <>
      <TextField
        label={t("comment.label")}
        isLabelHidden
        placeholder={t("comment.placeholder")}
        value={comment}
        onChangeText={onCommentChange}
        maxLength={LIMITS.commentLength}
        hasCounter={comment.length > LIMITS.commentLength / 2}
        multiline
      />
      <Row isWrapping>
        {renderButton("rejected", "dangerTonal")}
        {renderButton("sent_back", "tonal")}
        {renderButton("approved", "primary")}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1, minHeight: sizes.mainAction } });
