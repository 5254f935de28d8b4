import type { PermissionState } from "@/src/types/common";
import type {
  LocationFix,
  LocationService,
  PermissionService,
  PhotoPickResult,
  PhotoSource,
} from "@/src/types/device";
import { createEmitter } from "@/src/utils/emitter";

export const createFakePermission = (initialState: PermissionState) => {
  let state = initialState;
  let promptResult: PermissionState = "granted";
  let promptCount = 0;

  const service: PermissionService = {
    getPermission: async () => state,
    requestPermission: async () => {
      if (state === "undetermined" || state === "denied") {
        promptCount += 1;
        state = promptResult;
      }
      return state;
    },
  };

  return {
    ...service,
    /** By default a prompt grants an undetermined permission and leaves any other state unchanged. */
    setPermission: (nextState: PermissionState, nextPromptResult?: PermissionState): void => {
      state = nextState;
      promptResult = nextPromptResult ?? (nextState === "undetermined" ? "granted" : nextState);
    },
    getPromptCount: (): number => promptCount,
  };
};

export const createFakeLocationService = (getTime: () => number) => {
  const permission = createFakePermission("granted");
  const fixes = createEmitter<LocationFix>();
  const errors = createEmitter<unknown>();
  let getCurrentFix: (() => LocationFix) | null = null;

  const watchLocation: LocationService["watchLocation"] = (onFix, onError) => {
    const unsubscribers = [fixes.subscribe(onFix), errors.subscribe(onError)];
    void Promise.resolve().then(() => getCurrentFix && fixes.emit(getCurrentFix()));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };

  return {
    ...permission,
    watchLocation,
    /** Reports the fix to current and future watchers. Null means that no fix arrives. */
    setFix: (fix: (Pick<LocationFix, "lat" | "lng"> & Partial<LocationFix>) | null): void => {
      getCurrentFix = fix && (() => ({ accuracyM: 5, capturedAt: getTime(), ...fix }));
      if (getCurrentFix) fixes.emit(getCurrentFix());
    },
    emitError: errors.emit,
    getWatcherCount: fixes.getSubscriberCount,
  };
};

export const createFakePhotoSource = () => {
  const nextResults: PhotoPickResult[] = [];
  const pendingUris: string[] = [];
  let photoCount = 0;

  const pickPhoto = async (): Promise<PhotoPickResult> =>
    nextResults.shift() ?? { status: "picked", uris: [`file:///cache/photo-${++photoCount}.jpg`] };

  const photoSource: PhotoSource = {
    takePhoto: pickPhoto,
    pickPhotos: pickPhoto,
    recoverPendingPhotos: async () => pendingUris.splice(0),
    createDataUrl: async (uri) => `data:image/jpeg;base64,${btoa(uri)}`,
  };

  return { ...photoSource, nextResults, pendingUris };
};
