import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { getReviewRefusal } from "@/src/domain/permissions";
import type { Timesheet } from "@/src/domain/timesheet";
import { useProfile } from "@/src/hooks/useProfile";

/** Takes an approver from a pending sheet to its review. */
export const ReviewLink = ({ timesheet }: { timesheet: Timesheet }): ReactElement | null => {
  const { t } = useTranslation("timesheets");
  const navigation = useNavigation();
  const { user, company } = useProfile();
  if (timesheet.status !== "pending_approval" || getReviewRefusal(user, company, timesheet)) return null;
  return (
    <Button
      variant="tonal"
      icon="checkmark-done"
      label={t("detail.review")}
      onPress={() => navigation.navigate("ApprovalDetail", { timesheetId: timesheet.id })}
    />
  );
};
