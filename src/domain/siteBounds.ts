import type { Site } from "./company";
import type { Coordinates } from "./tag";

export const isInsideBounds = (
  { lat, lng }: Coordinates,
  [minLng, minLat, maxLng, maxLat]: Site["bounds"],
): boolean => lng >= minLng && lng <= maxLng && lat >= minLat && lat <= maxLat;

export const getBoundsCenter = ([minLng, minLat, maxLng, maxLat]: Site["bounds"]): Coordinates => ({
  lat: (minLat + maxLat) / 2,
  lng: (minLng + maxLng) / 2,
});
