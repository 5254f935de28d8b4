import * as Location from "expo-location";

import type { LocationFix, LocationService } from "@/src/types/device";

import { createPermissionService } from "./permission";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // An inspector stands still while the accuracy improves.
  distanceInterval: 0,
};

const toLocationFix = ({ coords, timestamp }: Location.LocationObject): LocationFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // An unknown accuracy is 0 on Android and negative on iOS.
  accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
  capturedAt: Math.round(timestamp),
});

export const expoLocationService: LocationService = {
  ...createPermissionService(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  watchLocation: (onFix, onError) => {
    let isWatching = true;
    const reportFix = (location: Location.LocationObject): void => {
      if (isWatching) onFix(toLocationFix(location));
    };
    const reportError = (error: unknown): void => {
      if (isWatching) onError(error);
    };
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, reportFix, reportError).catch(
      reportError,
    );
    return () => {
      isWatching = false;
      void subscription.then((activeSubscription) => activeSubscription?.remove());
    };
  },
};
