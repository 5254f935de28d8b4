import Constants from "expo-constants";

import type { BackgroundScheduler, SystemService } from "@/src/types/device";

const BACKGROUND_INTERVAL_MS = 60_000;

export const browserSystemService: SystemService = {
  platform: "android",
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageTags: () => [...navigator.languages],
  openSettings: async () => window.alert("A phone opens its settings here. Set permissions in the panel."),
  applyAppearance: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme ?? "light dark";
  },
  // A desktop browser has no haptics.
  playHaptic: () => undefined,
};

/** Runs the task on a timer while the tab is hidden. */
export const createBrowserBackgroundScheduler = (): BackgroundScheduler => {
  let isScheduled = false;
  return {
    defineTask: (task) => {
      setInterval(() => {
        if (isScheduled && document.hidden) void task();
      }, BACKGROUND_INTERVAL_MS);
    },
    setIsScheduled: async (nextIsScheduled) => {
      isScheduled = nextIsScheduled;
    },
  };
};
