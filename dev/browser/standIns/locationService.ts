import type { LocationService } from "@/src/types/device";

import { controlsStore, createControlledPermission } from "./controls";

const FIX_INTERVAL_MS = 1000;

export const browserLocationService: LocationService = {
  ...createControlledPermission("locationPermission"),
  watchLocation: (onFix, onError) => {
    const reportFix = (): void => {
      const { locationPermission, hasFix, position, accuracyM } = controlsStore.getState();
      if (locationPermission !== "granted") {
        clearInterval(interval);
        onError(new Error(`locationPermission is "${locationPermission}"`));
      } else if (hasFix) {
        onFix({ ...position, accuracyM, capturedAt: Date.now() });
      }
    };
    const interval = setInterval(reportFix, FIX_INTERVAL_MS);
    const firstFixTimer = setTimeout(reportFix, 0);
    return () => {
      clearInterval(interval);
      clearTimeout(firstFixTimer);
    };
  },
};
