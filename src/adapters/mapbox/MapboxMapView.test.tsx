import { setAccessToken } from "@rnmapbox/maps";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import type { MapPin, MapViewProps } from "@/src/types/map";

import { createMapboxMapView } from "./MapboxMapView";

const mockMethods = { queryRenderedFeaturesInRect: jest.fn(), setCamera: jest.fn() };

jest.mock("@rnmapbox/maps", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  const createComponent = (name: string) =>
    function MockComponent({ ref, ...props }: { ref: never; id?: string }) {
      useImperativeHandle(ref, () => mockMethods);
      return createElement(name, { ...props, testID: props.id ? `${name}:${props.id}` : name });
    };
  const names = ["MapView", "Camera", "Images", "ImageSource", "ShapeSource", "PointAnnotation"];
  const layerNames = ["CircleLayer", "FillLayer", "LineLayer", "RasterLayer", "SymbolLayer"];
  return {
    ...Object.fromEntries([...names, ...layerNames].map((name) => [name, createComponent(name)])),
    setAccessToken: jest.fn(),
    StyleURL: { Satellite: "mapbox://styles/mapbox/satellite-v9" },
  };
});

const MapView = createMapboxMapView("pk.test");
const PIN: MapPin = { id: "tag-1", number: "SC-0001", state: "failed", lat: 29.5, lng: -95.5 };
const PADDING = { top: 1, right: 2, bottom: 3, left: 4 };
const DEFAULT_PROPS: MapViewProps = {
  accessibilityLabel: "Map",
  colors: {
    isDark: false,
    background: "white",
    siteFill: "silver",
    siteOutline: "black",
    accent: "blue",
    pin: { active: "green", due: "orange", failed: "red", released: "gray" },
  },
  baseLayer: "siteMap",
  siteBounds: [-96, 29, -95, 30],
  siteMapUri: "file:///documents/site.png",
  pins: [PIN],
  selectedPin: null,
  draggablePin: null,
  userLocation: null,
  cameraTarget: { kind: "bounds", bounds: [-96, 29, -95, 30], padding: PADDING },
  bottomInset: 0,
};
const TOUCH = {
  geometry: { coordinates: [-95.25, 29.75] },
  properties: { screenPointX: 100, screenPointY: 200 },
};

const renderMap = (props: Partial<MapViewProps> = {}) => render(<MapView {...DEFAULT_PROPS} {...props} />);
const getProps = (testId: string) => screen.getByTestId(testId).props;
const setTouchedPinIds = (ids: string[]) =>
  mockMethods.queryRenderedFeaturesInRect.mockResolvedValue({
    features: ids.map((id) => ({ properties: { id } })),
  });

beforeEach(() => Object.values(mockMethods).forEach((method) => method.mockReset()));

describe("drawing", () => {
  test("passes the access token to the library", () => {
    expect(setAccessToken).toHaveBeenCalledWith("pk.test");
  });

  test("passes all pins in one source, longitude first", () => {
    renderMap({ pins: [PIN, { ...PIN, id: "tag-2", state: "active", lat: 29.1 }] });

    expect(getProps("ShapeSource:pins").shape.features).toMatchObject([
      { geometry: { coordinates: [-95.5, 29.5] }, properties: { id: "tag-1", state: "failed" } },
      { geometry: { coordinates: [-95.5, 29.1] }, properties: { id: "tag-2", state: "active" } },
    ]);
    expect(screen.queryByTestId("PointAnnotation:draggable-pin")).toBeNull();
  });

  test("keeps the pin source's data when only the selection changes", () => {
    const { rerender } = renderMap();
    const { shape } = getProps("ShapeSource:pins");

    rerender(<MapView {...DEFAULT_PROPS} selectedPin={PIN} />);

    expect(getProps("ShapeSource:pins").shape).toBe(shape);
  });

  test("registers a bundled icon for each state", () => {
    renderMap();

    expect(Object.keys(getProps("Images").images)).toEqual(["active", "due", "failed", "released"]);
  });

  test("orders the image corners clockwise from the top left", () => {
    renderMap();

    expect(getProps("ImageSource:site-image")).toMatchObject({
      url: "file:///documents/site.png",
      coordinates: [
        [-96, 30],
        [-95, 30],
        [-95, 29],
        [-96, 29],
      ],
    });
  });

  test("uses an offline style that names no remote resource", () => {
    renderMap();

    expect(getProps("MapView").styleURL).toBeUndefined();
    expect(JSON.parse(getProps("MapView").styleJSON)).toEqual({
      version: 8,
      sources: {},
      layers: [{ id: "background", type: "background", paint: { "background-color": "white" } }],
    });
  });

  test("draws the outline and pins without a site map image", () => {
    renderMap({ siteMapUri: null });

    expect(screen.queryByTestId("ImageSource:site-image")).toBeNull();
    expect(getProps("ShapeSource:site").shape.geometry.coordinates[0]).toHaveLength(5);
    expect(getProps("ShapeSource:pins").shape.features).toHaveLength(1);
  });

  test("uses the satellite style without the site map image", () => {
    renderMap({ baseLayer: "satellite" });

    expect(getProps("MapView").styleURL).toBe("mapbox://styles/mapbox/satellite-v9");
    expect(screen.queryByTestId("ImageSource:site-image")).toBeNull();
  });

  test("keeps the logo and attribution above the bottom inset", () => {
    renderMap({ bottomInset: 300 });

    expect(getProps("MapView")).toMatchObject({
      logoEnabled: true,
      logoPosition: { bottom: 308 },
      attributionEnabled: true,
      attributionPosition: { bottom: 308 },
    });
  });

  test("replaces the draggable pin's symbol with an annotation", () => {
    renderMap({ draggablePin: PIN });

    expect(getProps("PointAnnotation:draggable-pin")).toMatchObject({
      coordinate: [-95.5, 29.5],
      draggable: true,
    });
    expect(getProps("SymbolLayer:pins").filter).toEqual(["!=", ["get", "id"], "tag-1"]);
  });
});

describe("camera", () => {
  test("starts on the target's bounds", () => {
    renderMap();

    expect(getProps("Camera").defaultSettings).toEqual({
      bounds: { ne: [-95, 30], sw: [-96, 29] },
      padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
    });
    expect(mockMethods.setCamera).not.toHaveBeenCalled();
  });

  test("moves once to a new target", () => {
    const { rerender } = renderMap();
    const cameraTarget = { kind: "point", point: PIN, zoom: 19, padding: PADDING } as const;

    rerender(<MapView {...DEFAULT_PROPS} cameraTarget={cameraTarget} />);
    rerender(<MapView {...DEFAULT_PROPS} cameraTarget={cameraTarget} pins={[]} />);

    expect(mockMethods.setCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [-95.5, 29.5], zoomLevel: 19 }],
    ]);
  });
});

describe("gestures", () => {
  test("reports each pin under a press once", async () => {
    const onPress = jest.fn();
    renderMap({ onPress });
    setTouchedPinIds(["tag-1", "tag-2", "tag-1"]);

    fireEvent(screen.getByTestId("MapView"), "press", TOUCH);

    await waitFor(() =>
      expect(onPress).toHaveBeenCalledWith({ lat: 29.75, lng: -95.25 }, ["tag-1", "tag-2"]),
    );
    expect(mockMethods.queryRenderedFeaturesInRect).toHaveBeenCalledWith(
      [194, 94, 206, 106],
      [],
      ["pins", "selection-pin"],
    );
  });

  test.each([[[]], [["tag-1"]]])("reports a long press over the pins %j", async (pinIds) => {
    const onLongPress = jest.fn();
    renderMap({ onLongPress });
    setTouchedPinIds(pinIds);

    fireEvent(screen.getByTestId("MapView"), "longPress", TOUCH);

    await waitFor(() => expect(onLongPress).toHaveBeenCalledWith({ lat: 29.75, lng: -95.25 }, pinIds));
  });

  test("drops a long press whose pin query fails", async () => {
    const onLongPress = jest.fn();
    renderMap({ onLongPress });
    mockMethods.queryRenderedFeaturesInRect.mockRejectedValueOnce(new Error("The style is not loaded"));
    setTouchedPinIds(["tag-1"]);

    fireEvent(screen.getByTestId("MapView"), "longPress", TOUCH);
    fireEvent(screen.getByTestId("MapView"), "longPress", TOUCH);

    await waitFor(() => expect(onLongPress.mock.calls).toEqual([[{ lat: 29.75, lng: -95.25 }, ["tag-1"]]]));
  });

  test("reports the end of a drag", () => {
    const onPinDragEnd = jest.fn();
    renderMap({ draggablePin: PIN, onPinDragEnd });

    fireEvent(screen.getByTestId("PointAnnotation:draggable-pin"), "dragEnd", TOUCH);

    expect(onPinDragEnd).toHaveBeenCalledWith({ lat: 29.75, lng: -95.25 });
  });

  test("reports the center while the camera moves", () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });

    fireEvent(screen.getByTestId("MapView"), "cameraChanged", { properties: { center: [-95.1, 29.9] } });

    expect(onCenterChange).toHaveBeenCalledWith({ lat: 29.9, lng: -95.1 });
  });

  test("reports a loading error", () => {
    const onLoadError = jest.fn();
    renderMap({ baseLayer: "satellite", onLoadError });

    fireEvent(screen.getByTestId("MapView"), "mapLoadingError");

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });
});
