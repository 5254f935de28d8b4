import {
  Camera,
  type CameraStop,
  CircleLayer,
  FillLayer,
  Images,
  ImageSource,
  LineLayer,
  MapView,
  PointAnnotation,
  RasterLayer,
  setAccessToken,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from "@rnmapbox/maps";
import type { Feature, Point } from "geojson";
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { CameraTarget, MapPin, MapViewComponent, MapViewProps } from "@/src/types/map";

import {
  buildPinCollection,
  buildPointCollection,
  buildSiteOutline,
  convertToPoint,
  convertToPosition,
  getCorners,
  getPinIds,
} from "./mapData";
import {
  buildLayerStyles,
  buildOfflineStyle,
  CAMERA_ANIMATION_MS,
  DRAGGABLE_PIN_SIZE,
  HIT_SLOP,
  LAYER_IDS,
  MAX_ZOOM,
  MIN_ZOOM,
  PIN_IMAGES,
  SOURCE_IDS,
} from "./mapStyle";

type TouchFeature = Feature<Point, { screenPointX: number; screenPointY: number }>;

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

const buildCameraStop = (target: CameraTarget): CameraStop => {
  const { top, right, bottom, left } = target.padding;
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  if (target.kind === "point") {
    return { centerCoordinate: convertToPosition(target.point), zoomLevel: target.zoom, padding };
  }
  const [minLng, minLat, maxLng, maxLat] = target.bounds;
  return { bounds: { ne: [maxLng, maxLat], sw: [minLng, minLat] }, padding };
};

const TargetCamera = ({ target }: { target: CameraTarget }): ReactElement => {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialTarget] = useState(target);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useEffect(() => {
    if (target === initialTarget) return;
    cameraRef.current?.setCamera({ ...buildCameraStop(target), animationMode: "easeTo", animationDuration });
  }, [target, initialTarget, animationDuration]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={buildCameraStop(initialTarget)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
};

interface PinSourceProps {
  pins: readonly MapPin[];
  hiddenPinId: string;
  layerStyle: ReturnType<typeof buildLayerStyles>["pins"];
}

/** A separate component, because ShapeSource serializes all pins each time that it renders. */
const PinSource = ({ pins, hiddenPinId, layerStyle }: PinSourceProps): ReactElement => (
  <ShapeSource id={SOURCE_IDS.pins} shape={buildPinCollection(pins)}>
    <SymbolLayer id={LAYER_IDS.pins} style={layerStyle} filter={["!=", ["get", "id"], hiddenPinId]} />
  </ShapeSource>
);

const DraggablePin = ({
  pin,
  onDragEnd,
}: {
  pin: MapPin;
  onDragEnd: MapViewProps["onPinDragEnd"];
}): ReactElement => {
  const annotationRef = useRef<PointAnnotation>(null);
  return (
    <PointAnnotation
      ref={annotationRef}
      id="draggable-pin"
      coordinate={convertToPosition(pin)}
      draggable
      onDragEnd={(feature) => onDragEnd?.(convertToPoint(feature.geometry.coordinates))}
    >
      {/* The annotation is a bitmap of this view, so it is redrawn once the image has loaded. */}
      <Image
        source={PIN_IMAGES[pin.state]}
        style={styles.draggablePin}
        fadeDuration={0}
        onLoad={() => annotationRef.current?.refresh()}
      />
    </PointAnnotation>
  );
};

const MapboxMapView = ({
  accessibilityLabel,
  colors,
  baseLayer,
  siteBounds,
  siteMapUri,
  pins,
  selectedPin,
  draggablePin,
  userLocation,
  cameraTarget,
  bottomInset,
  onPress,
  onLongPress,
  onPinDragEnd,
  onCenterChange,
  onLoadError,
}: MapViewProps): ReactElement => {
  const mapRef = useRef<MapView>(null);
  const isSatellite = baseLayer === "satellite";
  const layerStyles = buildLayerStyles(colors, isSatellite);
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;

  const reportTouch = async (touch: TouchFeature, handler: MapViewProps["onPress"]): Promise<void> => {
    if (!handler) return;
    const { screenPointX: x, screenPointY: y } = touch.properties;
    const result = await mapRef.current
      ?.queryRenderedFeaturesInRect(
        [y - HIT_SLOP, x - HIT_SLOP, y + HIT_SLOP, x + HIT_SLOP],
        [],
        [LAYER_IDS.pins, LAYER_IDS.selectionPin],
      )
      .catch(() => undefined);
    // Without a result, a touch on a pin cannot be told from one on the map, so it is dropped.
    if (result) handler(convertToPoint(touch.geometry.coordinates), getPinIds(result.features));
  };

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      accessibilityLabel={accessibilityLabel}
      styleURL={isSatellite ? StyleURL.Satellite : undefined}
      styleJSON={isSatellite ? undefined : JSON.stringify(buildOfflineStyle(colors.background))}
      projection="mercator"
      // An Android SurfaceView does not take part in screen transitions and is not clipped by its parent.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionEnabled
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onPress={(touch) => void reportTouch(touch, onPress)}
      onLongPress={(touch) => void reportTouch(touch, onLongPress)}
      onCameraChanged={onCenterChange && ((state) => onCenterChange(convertToPoint(state.properties.center)))}
      onMapLoadingError={() => onLoadError?.()}
    >
      <TargetCamera target={cameraTarget} />
      <Images images={PIN_IMAGES} />
      <ShapeSource id={SOURCE_IDS.site} shape={buildSiteOutline(siteBounds)}>
        <FillLayer id={LAYER_IDS.siteFill} style={layerStyles.siteFill} />
        <LineLayer id={LAYER_IDS.siteOutline} style={layerStyles.siteOutline} />
      </ShapeSource>
      {!isSatellite && siteMapUri !== null && (
        <ImageSource
          key={siteMapUri}
          id={SOURCE_IDS.siteImage}
          url={siteMapUri}
          coordinates={getCorners(siteBounds)}
        >
          <RasterLayer
            id={LAYER_IDS.siteImage}
            belowLayerID={LAYER_IDS.siteOutline}
            style={layerStyles.siteImage}
          />
        </ImageSource>
      )}
      <PinSource pins={pins} hiddenPinId={draggablePin?.id ?? ""} layerStyle={layerStyles.pins} />
      <ShapeSource id={SOURCE_IDS.selection} shape={buildPinCollection(selectedPin ? [selectedPin] : [])}>
        <CircleLayer id={LAYER_IDS.selectionHalo} style={layerStyles.selectionHalo} />
        <SymbolLayer id={LAYER_IDS.selectionPin} style={layerStyles.selectionPin} />
      </ShapeSource>
      <ShapeSource id={SOURCE_IDS.userLocation} shape={buildPointCollection(userLocation)}>
        <CircleLayer id={LAYER_IDS.userLocation} style={layerStyles.userLocation} />
      </ShapeSource>
      {draggablePin && <DraggablePin key={draggablePin.id} pin={draggablePin} onDragEnd={onPinDragEnd} />}
    </MapView>
  );
};

/** `accessToken` is a public Mapbox token. The SDK requires one even for the offline style. */
export const createMapboxMapView = (accessToken: string): MapViewComponent => {
  void setAccessToken(accessToken);
  return MapboxMapView;
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  draggablePin: { width: DRAGGABLE_PIN_SIZE, height: DRAGGABLE_PIN_SIZE },
});
