import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/app/navigation/routes";
import { useConfirm } from "@/src/components/ConfirmProvider";

import { ApprovalPane } from "./ApprovalPane";

export const ApprovalDetail = ({ navigation, route }: RootScreenProps<"ApprovalDetail">): ReactElement => {
  const { t } = useTranslation(["approvals", "common"]);
  const confirm = useConfirm();
  const { timesheetId } = route.params;
  // A tapped notification can change the sheet under this screen, and a comment must stay with its sheet.
  const [commentsById, setCommentsById] = useState<Record<string, string>>({});
  const [isDecided, setIsDecided] = useState(false);
  const comment = commentsById[timesheetId] ?? "";

  usePreventRemove(comment.trim() !== "" && !isDecided, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t("comment.discardTitle"),
      message: t("comment.discardMessage"),
      confirmLabel: t("common:actions.discard"),
      cancelLabel: t("common:actions.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Leaving in an effect lets `usePreventRemove` see the decision first.
  useEffect(() => {
    if (isDecided) navigation.goBack();
  }, [isDecided, navigation]);

  return (
    <ApprovalPane
      key={timesheetId}
      timesheetId={timesheetId}
      comment={comment}
      onCommentChange={(text) => setCommentsById({ ...commentsById, [timesheetId]: text })}
      onDecided={() => setIsDecided(true)}
      onBack={navigation.goBack}
    />
  );
};
