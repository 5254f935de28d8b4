import "maplibre-gl/dist/maplibre-gl.css";

import { Asset } from "expo-asset";
import { Map as MapLibreMap, Marker } from "maplibre-gl";
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from "react";

import { convertToPosition, getPinIds } from "@/src/adapters/mapbox/mapData";
import {
  buildOfflineStyle,
  CAMERA_ANIMATION_MS,
  DRAGGABLE_PIN_SIZE,
  HIT_SLOP,
  LAYER_IDS,
  MAX_ZOOM,
  MIN_ZOOM,
  PIN_IMAGES,
} from "@/src/adapters/mapbox/mapStyle";
import type { Coordinates } from "@/src/domain/tag";
import type { CameraTarget, MapViewProps } from "@/src/types/map";

import { createMapProbe } from "./createMapProbe";
import { listenForLongPress } from "./listenForLongPress";
import { addPinImages, buildMapStyle, loadPinImages } from "./mapLayers";
import { MAP_TEST_ID, type MapElement } from "./mapProbe";

const copyPoint = ({ lat, lng }: Coordinates): Coordinates => ({ lat, lng });

const moveCamera = (map: MapLibreMap, target: CameraTarget, duration: number): void => {
  const { padding } = target;
  if (target.kind === "bounds") {
    map.fitBounds(target.bounds, { padding, duration, linear: true });
    return;
  }
  map.easeTo({
    center: convertToPosition(target.point),
    zoom: target.zoom ?? map.getZoom(),
    offset: [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2],
    duration,
  });
};

const createMap = (container: MapElement, getProps: () => MapViewProps): MapLibreMap => {
  const map = new MapLibreMap({
    container,
    style: buildOfflineStyle(getProps().colors.background),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    fadeDuration: 0,
    attributionControl: false,
    locale: { "Map.Title": getProps().accessibilityLabel },
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  moveCamera(map, getProps().cameraTarget, 0);

  const reportTouch = (x: number, y: number, handler: MapViewProps["onPress"]): void => {
    if (!map.getLayer(LAYER_IDS.pins)) return;
    const features = map.queryRenderedFeatures(
      [
        [x - HIT_SLOP, y - HIT_SLOP],
        [x + HIT_SLOP, y + HIT_SLOP],
      ],
      { layers: [LAYER_IDS.pins, LAYER_IDS.selectionPin] },
    );
    handler?.(copyPoint(map.unproject([x, y])), getPinIds(features));
  };
  map.on("click", ({ point }) => reportTouch(point.x, point.y, getProps().onPress));
  map.on("move", () => getProps().onCenterChange?.(copyPoint(map.getCenter())));
  listenForLongPress(map.getCanvas(), (x, y) => reportTouch(x, y, getProps().onLongPress));
  container.probe = createMapProbe(map, () => getProps().pins);
  return map;
};

/** The browser preview's map renderer. It makes no request outside the preview's own server. */
export const BrowserMapView = (props: MapViewProps): ReactElement => {
  const { colors, baseLayer, siteBounds, siteMapUri, pins, selectedPin, draggablePin, userLocation } = props;
  const { cameraTarget, bottomInset } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const appliedTargetRef = useRef(cameraTarget);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const hiddenPinId = draggablePin?.id ?? "";

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current, () => propsRef.current);
    let isRemoved = false;
    void Promise.all([loadPinImages(), newMap.once("load")]).then(([images]) => {
      if (isRemoved) return;
      addPinImages(newMap, images);
      setMap(newMap);
    });
    return () => {
      isRemoved = true;
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    const content = {
      colors,
      baseLayer,
      siteBounds,
      siteMapUri,
      pins,
      selectedPin,
      userLocation,
      hiddenPinId,
    };
    map?.setStyle(buildMapStyle(content), { validate: false });
  }, [map, colors, baseLayer, siteBounds, siteMapUri, pins, selectedPin, userLocation, hiddenPinId]);

  useEffect(() => {
    if (!map || appliedTargetRef.current === cameraTarget) return;
    appliedTargetRef.current = cameraTarget;
    moveCamera(map, cameraTarget, CAMERA_ANIMATION_MS);
  }, [map, cameraTarget]);

  useEffect(() => {
    if (!map || !draggablePin) return;
    const element = new Image(DRAGGABLE_PIN_SIZE, DRAGGABLE_PIN_SIZE);
    element.src = Asset.fromModule(PIN_IMAGES[draggablePin.state]).uri;
    element.dataset.testid = "draggable-pin";
    const marker = new Marker({ element, draggable: true })
      .setLngLat(convertToPosition(draggablePin))
      .addTo(map);
    marker.on("dragend", () => propsRef.current.onPinDragEnd?.(copyPoint(marker.getLngLat())));
    return () => void marker.remove();
  }, [map, draggablePin]);

  return (
    <div style={styles.fill}>
      <div ref={containerRef} data-testid={MAP_TEST_ID} data-base-layer={baseLayer} style={styles.fill} />
      {baseLayer === "satellite" && (
        <div style={{ ...styles.caption, bottom: bottomInset + 8 }}>No satellite imagery in the preview</div>
      )}
    </div>
  );
};

const styles = {
  fill: { position: "absolute", inset: 0 },
  caption: { position: "absolute", left: 12, color: "white", font: "11px sans-serif", pointerEvents: "none" },
} satisfies Record<string, CSSProperties>;
