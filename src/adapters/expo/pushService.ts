import * as Notifications from "expo-notifications";

import { PUSH_CHANNEL_ID, pushDataSchema } from "@/src/domain/push";
import type { PushService } from "@/src/types/device";

import { createPermissionService } from "./permission";

interface ExpoPushOptions {
  platform: "ios" | "android";
  /** The name that Android's notification settings show. */
  getChannelName(): string;
}

export const createExpoPushService = ({ platform, getChannelName }: ExpoPushOptions): PushService => {
  const permission = createPermissionService(
    Notifications.getPermissionsAsync,
    Notifications.requestPermissionsAsync,
  );
  let lastOpenKey: string | null = null;

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: permission.getPermission,
    register: async () => {
      // Android 13 shows the permission prompt only once a channel exists.
      if (platform === "android") {
        await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
          name: getChannelName(),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if ((await permission.requestPermission()) !== "granted") return null;
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },
    onOpen: (handler) => {
      const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        // The tap that started the app can arrive both as the last response and as an event.
        // iOS reuses the identifier for notifications with one collapse id, so the date is part of the key.
        const openKey = `${notification.request.identifier}:${notification.date}`;
        if (openKey === lastOpenKey) return;
        lastOpenKey = openKey;
        const { data } = pushDataSchema.safeParse(notification.request.content.data);
        if (data) handler(data.timesheetId);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    onReceive: (handler) => {
      const subscription = Notifications.addNotificationReceivedListener(() => handler());
      return () => subscription.remove();
    },
  };
};
