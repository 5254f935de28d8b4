import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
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
    <Card style={style}>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="notifications" />}
        title={t("notifications.promptTitle")}
        subtitle={t(`notifications.purpose.${audience}`)}
      />
      <Row>
        <Button
          variant="outline"
          size="compact"
          label={t("notifications.notNow")}
          onPress={() => dismiss.mutate(undefined, { onError: toast.showError })}
          style={styles.button}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t("notifications.turnOn")}
          onPress={changePermission}
          style={styles.button}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
