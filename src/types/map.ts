import type { ComponentType } from "react";

import type { Site } from "@/src/domain/company";
import type { Coordinates, TagState } from "@/src/domain/tag";

export interface MapPin extends Coordinates {
  id: string;
  number: string;
  state: TagState;
}

export type BaseLayer = "satellite" | "siteMap";

/** Distances from the edges of the map view, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The camera centers the target in the area inside `padding`. Without `zoom`, it keeps its zoom level. */
export type CameraTarget = { padding: MapPadding } & (
  { kind: "bounds"; bounds: Site["bounds"] } | { kind: "point"; point: Coordinates; zoom?: number }
);

export interface MapColors {
  /** Inverts the brightness of the site map image, which is drawn for a light background. */
  isDark: boolean;
  background: string;
  siteFill: string;
  siteOutline: string;
  /** Marks the user's location and the selected pin. */
  accent: string;
  pin: Record<TagState, string>;
}

/** A north-up map that fills its parent. It draws these props and reports gestures, and holds no app state. */
export interface MapViewProps {
  accessibilityLabel: string;
  colors: MapColors;
  baseLayer: BaseLayer;
  siteBounds: Site["bounds"];
  /** A local file that the `siteMap` layer stretches over `siteBounds`. With null it shows the outline only. */
  siteMapUri: string | null;
  pins: readonly MapPin[];
  /** Drawn enlarged, above `pins`. */
  selectedPin: MapPin | null;
  /** Drawn in place of the pin with the same id. A change of its position moves it. */
  draggablePin: MapPin | null;
  userLocation: Coordinates | null;
  /** The camera moves whenever this is a different object. */
  cameraTarget: CameraTarget;
  /** The height that other views cover at the bottom edge. The attribution stays above it. */
  bottomInset: number;
  /** `pinIds` holds every pin under the finger, and is empty for a gesture on the map itself. */
  onPress?: (point: Coordinates, pinIds: string[]) => void;
  onLongPress?: (point: Coordinates, pinIds: string[]) => void;
  onPinDragEnd?: (point: Coordinates) => void;
  onCenterChange?: (point: Coordinates) => void;
  /** Reports that the style or a tile of the base layer failed to load. */
  onLoadError?: () => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
