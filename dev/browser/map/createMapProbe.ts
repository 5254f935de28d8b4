import type { Map as MapLibreMap } from "maplibre-gl";

import { convertToPosition, getPinIds } from "@/src/adapters/mapbox/mapData";
import { LAYER_IDS, SOURCE_IDS } from "@/src/adapters/mapbox/mapStyle";
import type { MapPin } from "@/src/types/map";

import type { MapProbe } from "./mapProbe";

/** Points from a pin's center to its colored ring, between the icon and the white border. */
const COLOR_SAMPLE_OFFSET = 10;

const readPixelColor = (canvas: HTMLCanvasElement, x: number, y: number): string => {
  const scale = canvas.width / canvas.clientWidth;
  const context = new OffscreenCanvas(1, 1).getContext("2d");
  context?.drawImage(canvas, -Math.round(x * scale), -Math.round(y * scale));
  const channels = Array.from(context?.getImageData(0, 0, 1, 1).data.slice(0, 3) ?? []);
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
};

export const createMapProbe = (map: MapLibreMap, getPins: () => readonly MapPin[]): MapProbe => ({
  findPin: (tagNumber) => {
    const pin = getPins().find(({ number }) => number === tagNumber);
    if (!pin || map.isMoving() || !map.loaded() || !map.getLayer(LAYER_IDS.pins)) return null;
    const point = map.project(convertToPosition(pin));
    const drawnIds = getPinIds(map.queryRenderedFeatures(point, { layers: [LAYER_IDS.pins] }));
    if (!drawnIds.includes(pin.id)) return null;
    const { left, top } = map.getCanvas().getBoundingClientRect();
    const color = readPixelColor(map.getCanvas(), point.x, point.y + COLOR_SAMPLE_OFFSET);
    return { x: left + point.x, y: top + point.y, color };
  },
  getIsSiteImageDrawn: () =>
    map.getLayer(LAYER_IDS.siteImage) !== undefined && map.isSourceLoaded(SOURCE_IDS.siteImage),
});
