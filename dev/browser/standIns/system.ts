import Constants from "expo-constants";

import { appLifecycle } from "@/src/adapters/expo/lifecycle";
import type { AppLifecycle, BackgroundScheduler, SystemService } from "@/src/types/device";

import { controlsStore } from "./controls";

const BACKGROUND_INTERVAL_MS = 60_000;

const SYSTEM_SETTINGS = [
  "languageTags",
  "locationPermission",
  "cameraPermission",
  "notificationPermission",
] as const;

/** On a phone, a user who changes a system setting then returns to the app, so a change emits a foreground event. */
export const browserLifecycle: AppLifecycle = {
  onChange: (handler) => {
    const unsubscribers = [
      appLifecycle.onChange(handler),
      controlsStore.subscribe((controls, previousControls) => {
        if (SYSTEM_SETTINGS.some((name) => controls[name] !== previousControls[name])) handler(true);
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

export const browserSystemService: SystemService = {
  platform: "android",
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageTags: () => controlsStore.getState().languageTags ?? [...navigator.languages],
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
