import type { Feature, FeatureCollection, Point, Polygon } from "geojson";

import type { Site } from "@/src/domain/company";
import { type Coordinates, TAG_STATE_PRIORITIES } from "@/src/domain/tag";
import type { MapPin } from "@/src/types/map";

type Position = [lng: number, lat: number];

export const convertToPosition = ({ lat, lng }: Coordinates): Position => [lng, lat];

export const convertToPoint = ([lng = NaN, lat = NaN]: number[]): Coordinates => ({ lat, lng });

export const buildPinCollection = (pins: readonly MapPin[]): FeatureCollection<Point> => ({
  type: "FeatureCollection",
  features: pins.map((pin) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: convertToPosition(pin) },
    properties: { id: pin.id, state: pin.state, sortKey: TAG_STATE_PRIORITIES[pin.state] },
  })),
});

export const buildPointCollection = (point: Coordinates | null): FeatureCollection<Point> => ({
  type: "FeatureCollection",
  features: point
    ? [
        {
          type: "Feature",
          geometry: { type: "Point", coordinates: convertToPosition(point) },
          properties: {},
        },
      ]
    : [],
});

/** Returns the corners clockwise from the top left, the order that an image source requires. */
export const getCorners = ([minLng, minLat, maxLng, maxLat]: Site["bounds"]): [
  Position,
  Position,
  Position,
  Position,
] => [
  [minLng, maxLat],
  [maxLng, maxLat],
  [maxLng, minLat],
  [minLng, minLat],
];

export const buildSiteOutline = (bounds: Site["bounds"]): Feature<Polygon> => {
  const corners = getCorners(bounds);
  return {
    type: "Feature",
    geometry: { type: "Polygon", coordinates: [[...corners, corners[0]]] },
    properties: {},
  };
};

/** A query returns a pin once for each tile that it touches, so the ids are deduplicated. */
export const getPinIds = (features: Pick<Feature, "properties">[]): string[] => [
  ...new Set(features.map((feature) => String(feature.properties?.id))),
];
