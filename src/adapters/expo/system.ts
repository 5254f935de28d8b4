import Constants from "expo-constants";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Linking, Platform } from "react-native";

import type { Logger } from "@/src/types/common";
import type { SystemService } from "@/src/types/device";

const HAPTICS = {
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
  selection: (): Promise<void> => selectionAsync(),
};

export const createExpoSystemService = (logger: Logger): SystemService => ({
  platform: Platform.OS === "ios" ? "ios" : "android",
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  openSettings: () => Linking.openSettings(),
  applyAppearance: (colorScheme, backgroundColor) => {
    Appearance.setColorScheme(colorScheme ?? "unspecified");
    setBackgroundColorAsync(backgroundColor).catch((error: unknown) =>
      logger.reportError(`Setting backgroundColor "${backgroundColor}" failed`, error),
    );
  },
  playHaptic: (kind) => {
    HAPTICS[kind]().catch((error: unknown) => logger.reportError(`Haptic of kind "${kind}" failed`, error));
  },
});
