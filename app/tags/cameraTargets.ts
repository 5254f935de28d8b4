import type { Site } from "@/src/domain/company";
import type { Coordinates } from "@/src/domain/tag";
import type { CameraTarget, MapPadding } from "@/src/types/map";

/** Shows an area about 130 m wide on a phone. */
export const TAG_ZOOM = 17.5;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export const createSiteTarget = ({ bounds }: Site, padding: MapPadding): CameraTarget => ({
  kind: "bounds",
  bounds,
  padding,
});

export const createPointTarget = (point: Coordinates, padding: MapPadding, zoom?: number): CameraTarget => ({
  kind: "point",
  point,
  padding,
  zoom,
});
