import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNotificationPermission } from "@/app/notifications/useNotificationPermission";
import { AppText } from "@/src/components/AppText";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Pill } from "@/src/components/Pill";
import { isApprover } from "@/src/domain/permissions";
import { useProfile } from "@/src/hooks/useProfile";

export const NotificationsRow = (): ReactElement => {
  const { t } = useTranslation("settings");
  const { user } = useProfile();
  const { permission, changePermission } = useNotificationPermission();
  const isGranted = permission === "granted";
  const isRefused = permission === "denied" || permission === "blocked";
  const title = t("notifications.title");
  const stateText = t(isGranted ? "notifications.on" : "notifications.turnOn");

  return (
    <ListRow
      leading={
        <IconSquare
          icon={isRefused ? "notifications-off" : "notifications"}
          tone={isRefused ? "warning" : "primary"}
        />
      }
      title={title}
      subtitle={t(
        isRefused
          ? "notifications.refused"
          : `notifications.purpose.${isApprover(user) ? "approver" : "foreman"}`,
      )}
      accessibilityLabel={`${title}, ${stateText}`}
      onPress={changePermission}
      trailing={
        isGranted ? (
          <Pill tone="success" icon="checkmark-circle" label={stateText} />
        ) : (
          <AppText variant="action" color="primary">
            {stateText}
          </AppText>
        )
      }
    />
  );
};
