import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconButton } from "@/src/components/IconButton";
import { ListRow } from "@/src/components/ListRow";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { dismissNotificationPrompt, getIsNotificationPromptDismissed } from "@/src/services/notifications";

import { useNotificationPermission } from "./useNotificationPermission";

interface NotificationPromptProps {
  audience: "foreman" | "approver";
  style?: StyleProp<ViewStyle>;
}

/** Explains notifications before the system asks. It renders nothing once the user has answered either. */
export const NotificationPrompt = ({ audience, style }: NotificationPromptProps): ReactElement | null => {
  const { t } = useTranslation("settings");
  const toast = useToast();
  const { permission, changePermission } = useNotificationPermission();
  const { data: isDismissed = true } = useLocalQuery(getIsNotificationPromptDismissed);
  const dismiss = useCommand(dismissNotificationPrompt);

  if (permission !== "undetermined" || isDismissed) return null;
  return (
    <Card isPadded={false} style={style}>
      <ListRow
        title={t("notifications.promptTitle")}
        subtitle={t(`notifications.purpose.${audience}`)}
        style={styles.row}
        trailing={
          <View style={styles.actions}>
            <Button
              variant="tonal"
              size="compact"
              label={t("notifications.turnOn")}
              onPress={changePermission}
            />
            <IconButton
              variant="plain"
              icon="close"
              color="textSecondary"
              label={t("notifications.notNow")}
              onPress={() => dismiss.mutate(undefined, { onError: toast.showError })}
            />
          </View>
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({ row: { paddingRight: 0 }, actions: { flexDirection: "row" } });
