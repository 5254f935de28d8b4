import { Asset } from "expo-asset";
import type { LayerSpecification, Map as MapLibreMap, StyleSpecification } from "maplibre-gl";

import {
  buildPinCollection,
  buildPointCollection,
  buildSiteOutline,
  getCorners,
} from "@/src/adapters/mapbox/mapData";
import {
  buildLayerStyles,
  buildOfflineStyle,
  LAYER_IDS,
  PIN_IMAGES,
  PIN_SIZE,
  SOURCE_IDS,
} from "@/src/adapters/mapbox/mapStyle";
import type { MapViewProps } from "@/src/types/map";

/** The preview cannot reach Mapbox, so a plain color stands in for satellite imagery. */
const SATELLITE_STAND_IN_COLOR = "#56604F";

export type MapContent = Pick<
  MapViewProps,
  "colors" | "baseLayer" | "siteBounds" | "siteMapUri" | "pins" | "selectedPin" | "userLocation"
> & { hiddenPinId: string };

/** Converts a React Native layer style to the style specification. The symbol styles are all layout properties. */
const buildLayer = (id: string, type: string, source: string, style: object): LayerSpecification => {
  const properties = Object.fromEntries(
    Object.entries(style).map(([name, value]) => [name.replace(/[A-Z]/g, "-$&").toLowerCase(), value]),
  );
  return { id, type, source, [type === "symbol" ? "layout" : "paint"]: properties } as LayerSpecification;
};

/** Builds the same sources and layers as the Mapbox adapter. */
export const buildMapStyle = (content: MapContent): StyleSpecification => {
  const { colors, siteBounds, siteMapUri, selectedPin } = content;
  const isSatellite = content.baseLayer === "satellite";
  const hasImage = !isSatellite && siteMapUri !== null;
  const styles = buildLayerStyles(colors, isSatellite);
  const baseStyle = buildOfflineStyle(isSatellite ? SATELLITE_STAND_IN_COLOR : colors.background);
  return {
    ...baseStyle,
    transition: { duration: 0 },
    sources: {
      [SOURCE_IDS.site]: { type: "geojson", data: buildSiteOutline(siteBounds) },
      [SOURCE_IDS.pins]: { type: "geojson", data: buildPinCollection(content.pins) },
      [SOURCE_IDS.selection]: { type: "geojson", data: buildPinCollection(selectedPin ? [selectedPin] : []) },
      [SOURCE_IDS.userLocation]: { type: "geojson", data: buildPointCollection(content.userLocation) },
      ...(hasImage && {
        [SOURCE_IDS.siteImage]: { type: "image", url: siteMapUri, coordinates: getCorners(siteBounds) },
      }),
    },
    layers: [
      ...baseStyle.layers,
      buildLayer(LAYER_IDS.siteFill, "fill", SOURCE_IDS.site, styles.siteFill),
      ...(hasImage
        ? [buildLayer(LAYER_IDS.siteImage, "raster", SOURCE_IDS.siteImage, styles.siteImage)]
        : []),
      buildLayer(LAYER_IDS.siteOutline, "line", SOURCE_IDS.site, styles.siteOutline),
      {
        ...buildLayer(LAYER_IDS.pins, "symbol", SOURCE_IDS.pins, styles.pins),
        filter: ["!=", ["get", "id"], content.hiddenPinId],
      } as LayerSpecification,
      buildLayer(LAYER_IDS.selectionHalo, "circle", SOURCE_IDS.selection, styles.selectionHalo),
      buildLayer(LAYER_IDS.selectionPin, "symbol", SOURCE_IDS.selection, styles.selectionPin),
      buildLayer(LAYER_IDS.userLocation, "circle", SOURCE_IDS.userLocation, styles.userLocation),
    ],
  };
};

// Loaded with the page, because a phone has these images in its bundle even when it is offline.
const pinImagesPromise = Promise.all(
  Object.entries(PIN_IMAGES).map(async ([state, asset]): Promise<[string, HTMLImageElement]> => {
    const image = new Image();
    image.src = Asset.fromModule(asset).uri;
    await image.decode();
    return [state, image];
  }),
);

export const loadPinImages = async (): Promise<Map<string, HTMLImageElement>> =>
  new Map(await pinImagesPromise);

export const addPinImages = (map: MapLibreMap, images: Map<string, HTMLImageElement>): void => {
  images.forEach((image, state) => map.addImage(state, image, { pixelRatio: image.naturalWidth / PIN_SIZE }));
};
