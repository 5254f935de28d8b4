import type { PermissionState, Unsubscribe } from "./common";

export interface NetworkMonitor {
  /** Reads the current state from the system, bypassing the last event. */
  checkIsOnline(): Promise<boolean>;
  onChange(handler: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  onChange(handler: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Must be called while the entry module loads, because the system can start the task with no interface. */
  defineTask(task: () => Promise<void>): void;
  setIsScheduled(isScheduled: boolean): Promise<void>;
}

export interface PushService {
  /** Prompts for permission if it is undetermined. Returns the device token, or null without permission. */
  register(): Promise<string | null>;
  /** Reports taps on a notification, including the tap that started the app. */
  onOpen(handler: (timesheetId: string) => void): Unsubscribe;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive(handler: () => void): Unsubscribe;
  getPermission(): Promise<PermissionState>;
}

export interface SystemService {
  platform: "ios" | "android";
  appVersion: string;
  /** The device's preferred BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  openSettings(): Promise<void>;
  /** Sets the color scheme of native controls (null follows the system) and the root view's color. */
  applyAppearance(colorScheme: "light" | "dark" | null, backgroundColor: string): void;
  playHaptic(kind: "success" | "warning" | "selection"): void;
}

export interface LocationFix {
  lat: number;
  lng: number;
  /** Null when the device does not report an accuracy. */
  accuracyM: number | null;
  /** Epoch milliseconds. */
  capturedAt: number;
}

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface LocationService extends PermissionService {
  /** `onError` runs when no fix can come, for example because location services are off. */
  watchLocation(onFix: (fix: LocationFix) => void, onError: (error: unknown) => void): Unsubscribe;
}

export type PhotoPickResult =
  { status: "picked"; uris: string[] } | { status: "cancelled" } | { status: "permissionDenied" };

/** Picked URIs are temporary, upright JPEG files whose long edge is at most 1600 px. */
export interface PhotoSource {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos taken while Android had killed the app, once. */
  recoverPendingPhotos(): Promise<string[]>;
  /** Returns a JPEG data URL whose long edge is at most `maxEdgePx`, for embedding in a PDF. */
  createDataUrl(uri: string, maxEdgePx: number): Promise<string>;
}

/** Hands a generated file to the system share sheet. Works offline. */
export interface DocumentExporter {
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Prints `html` on US Letter pages with half-inch margins. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
