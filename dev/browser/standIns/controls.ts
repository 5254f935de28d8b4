import { createStore } from "zustand";

import type { MediaMode } from "@/dev/fakes/fakeServices";
import type { PermissionState } from "@/src/types/common";
import type { PermissionService } from "@/src/types/device";
import { createEmitter } from "@/src/utils/emitter";

const STORAGE_KEY = "putlog.devControls";

type PermissionName = "locationPermission" | "cameraPermission" | "notificationPermission";

/** The simulated device's settings. They survive a reload. */
export interface DeviceControls extends Record<PermissionName, PermissionState> {
  isAirplaneMode: boolean;
  position: { lat: number; lng: number };
  /** Null simulates a device that reports no accuracy. */
  accuracyM: number | null;
  hasFix: boolean;
  /** True makes the scanner report a camera error. */
  isCameraFailing: boolean;
  mediaMode: MediaMode;
  /** Applies to Firebase requests. */
  serverMode: MediaMode;
  /** `full` fails database writes, and `failing` fails reads too. */
  storageMode: "normal" | "full" | "failing";
  /** Null uses the browser's languages. */
  languageTags: string[] | null;
}

export interface ExportedDocument {
  format: "csv" | "pdf";
  fileName: string;
  /** The CSV text, or the HTML that would be printed. */
  content: string;
}

export interface DeliveredNotification {
  title: string;
  body: string;
  timesheetId: string;
}

const DEFAULT_CONTROLS: DeviceControls = {
  isAirplaneMode: false,
  locationPermission: "undetermined",
  cameraPermission: "undetermined",
  notificationPermission: "undetermined",
  // The center of the demo company's Bayside Refinery.
  position: { lat: 38.036195, lng: -122.067934 },
  accuracyM: 6,
  hasFix: true,
  isCameraFailing: false,
  mediaMode: "normal",
  serverMode: "normal",
  storageMode: "normal",
  languageTags: null,
};

export const controlsStore = createStore<DeviceControls>(() => ({
  ...DEFAULT_CONTROLS,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") as Partial<DeviceControls>),
}));

controlsStore.subscribe((controls) => localStorage.setItem(STORAGE_KEY, JSON.stringify(controls)));

/** What the app sent to the simulated system since the page loaded, oldest first. */
export const outputStore = createStore<{
  documents: ExportedDocument[];
  notifications: DeliveredNotification[];
}>(() => ({ documents: [], notifications: [] }));

/** `emit(text)` acts as a code in front of the camera. */
export const scans = createEmitter<string>();

/** `emit(timesheetId)` acts as a tap on a notification. */
export const pushTaps = createEmitter<string>();

/** The simulated prompt grants an undetermined permission and leaves any other state unchanged. */
export const createControlledPermission = (name: PermissionName): PermissionService => ({
  getPermission: async () => controlsStore.getState()[name],
  requestPermission: async () => {
    if (controlsStore.getState()[name] === "undetermined") controlsStore.setState({ [name]: "granted" });
    return controlsStore.getState()[name];
  },
});
