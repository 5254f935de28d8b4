import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayerStyle,
  RasterLayerStyle,
  SymbolLayerStyle,
} from "@rnmapbox/maps";

import type { TagState } from "@/src/domain/tag";
import type { MapColors } from "@/src/types/map";

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 22;
export const CAMERA_ANIMATION_MS = 300;

/** The width of a pin image, including its shadow, in points. */
export const PIN_SIZE = 38;
export const DRAGGABLE_PIN_SIZE = 64;
/** Added around a touch, so that a pin's target is at least 48 points wide. */
export const HIT_SLOP = 6;

export const PIN_IMAGES: Record<TagState, number> = {
  active: require("@/assets/pins/active.png"),
  due: require("@/assets/pins/due.png"),
  failed: require("@/assets/pins/failed.png"),
  released: require("@/assets/pins/released.png"),
};

export const SOURCE_IDS = {
  site: "site",
  siteImage: "site-image",
  userLocation: "user-location",
  pins: "pins",
  selection: "selection",
} as const;

export const LAYER_IDS = {
  siteFill: "site-fill",
  siteImage: "site-image",
  siteOutline: "site-outline",
  userLocation: "user-location",
  pins: "pins",
  selectionHalo: "selection-halo",
  selectionPin: "selection-pin",
} as const;

interface LayerStyles {
  siteFill: FillLayerStyle;
  siteImage: RasterLayerStyle;
  siteOutline: LineLayerStyle;
  userLocation: CircleLayerStyle;
  pins: SymbolLayerStyle;
  selectionHalo: CircleLayerStyle;
  selectionPin: SymbolLayerStyle;
}

interface OfflineStyle {
  version: 8;
  sources: Record<string, never>;
  layers: [{ id: string; type: "background"; paint: { "background-color": string } }];
}

/** A style with no tiles, glyphs or sprites, so it loads with no connection. */
export const buildOfflineStyle = (backgroundColor: string): OfflineStyle => ({
  version: 8,
  sources: {},
  layers: [{ id: "background", type: "background", paint: { "background-color": backgroundColor } }],
});

const PIN_STYLE: SymbolLayerStyle = {
  iconImage: ["get", "state"],
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
  iconPadding: 0,
};

export const buildLayerStyles = (colors: MapColors, isSatellite: boolean): LayerStyles => ({
  siteFill: { fillColor: colors.siteFill, fillOpacity: isSatellite ? 0 : 1 },
  siteImage: {
    rasterFadeDuration: 0,
    // A minimum above the maximum inverts the image, and the hue rotation then restores its colors.
    rasterBrightnessMin: colors.isDark ? 1 : 0,
    rasterBrightnessMax: colors.isDark ? 0.1 : 1,
    rasterHueRotate: colors.isDark ? 180 : 0,
  },
  siteOutline: { lineColor: colors.siteOutline, lineWidth: 2, lineDasharray: [3, 2] },
  userLocation: {
    circleRadius: 8,
    circleColor: colors.accent,
    circleStrokeColor: colors.accent,
    circleStrokeWidth: 10,
    circleStrokeOpacity: 0.25,
  },
  pins: { ...PIN_STYLE, symbolSortKey: ["get", "sortKey"] },
  selectionHalo: {
    circleRadius: 32,
    circleOpacity: 0.28,
    circleStrokeWidth: 2,
    circleStrokeColor: colors.accent,
    circleColor: [
      "match",
      ["get", "state"],
      "active",
      colors.pin.active,
      "due",
      colors.pin.due,
      "failed",
      colors.pin.failed,
      colors.pin.released,
    ],
  },
  selectionPin: { ...PIN_STYLE, iconSize: 1.35 },
});
