import { MINUTE_MS } from "./dates";
import type { Coordinates } from "./tag";

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
/** How long to wait for a fix before the manual pin is offered. */
export const FIX_TIMEOUT_MS = 20_000;
export const MAX_ACCURACY_M = 50;
const MAX_TAG_DISTANCE_M = 100;

const EARTH_RADIUS_M = 6_371_000;

export type LocationWarning =
  | { kind: "lowAccuracy"; accuracyM: number }
  | { kind: "unknownAccuracy" }
  | { kind: "farFromTag"; distanceM: number };

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export const getDistanceM = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** The system can report a cached fix from somewhere else. Such a fix is never accepted. */
export const isFixFresh = (fix: { capturedAt: number }, now: number): boolean =>
  now - fix.capturedAt <= MAX_FIX_AGE_MS;

/** The inspector may accept a location in spite of these. A manual pin has no accuracy to warn about. */
export const listLocationWarnings = (
  location: Coordinates & { accuracyM: number | null; locationSource: "gps" | "manual" },
  tagPosition: Coordinates,
): LocationWarning[] => {
  const warnings: LocationWarning[] = [];
  if (location.locationSource === "gps") {
    if (location.accuracyM === null) warnings.push({ kind: "unknownAccuracy" });
    else if (location.accuracyM > MAX_ACCURACY_M) {
      warnings.push({ kind: "lowAccuracy", accuracyM: Math.ceil(location.accuracyM) });
    }
  }
  const distanceM = getDistanceM(location, tagPosition);
  if (distanceM > MAX_TAG_DISTANCE_M) warnings.push({ kind: "farFromTag", distanceM: Math.round(distanceM) });
  return warnings;
};
