import { act, fireEvent, screen } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

import type { Coordinates } from "@/src/domain/tag";
import type { MapViewComponent, MapViewProps } from "@/src/types/map";

/** Draws each pin as a button named "Pin SC-0142, failed". */
export const FakeMapView: MapViewComponent = (props) => {
  const { pins, onPress, onLongPress } = props;
  const getPinIdsAt = ({ lat, lng }: Coordinates) =>
    pins.filter((pin) => pin.lat === lat && pin.lng === lng).map((pin) => pin.id);
  return (
    <View testID="map-view" accessibilityLabel={props.accessibilityLabel} {...{ mapProps: props }}>
      {pins.map(({ id, number, state, lat, lng }) => (
        <Pressable
          key={id}
          accessibilityRole="button"
          style={{ minWidth: 48, minHeight: 48 }}
          accessibilityLabel={`Pin ${number}, ${state}`}
          onPress={() => void onPress?.({ lat, lng }, getPinIdsAt({ lat, lng }))}
          onLongPress={() => void onLongPress?.({ lat, lng }, getPinIdsAt({ lat, lng }))}
        />
      ))}
    </View>
  );
};

/** Returns the props of the map that was mounted last, such as a location picker above the Map tab. */
export const getMapProps = (): MapViewProps => screen.getAllByTestId("map-view").at(-1)?.props.mapProps;

const sendGesture = async (send: (props: MapViewProps) => void): Promise<void> => {
  await screen.findAllByTestId("map-view");
  await act(async () => void send(getMapProps()));
};

export const findPin = (tagNumber: string) =>
  screen.findByRole("button", { name: new RegExp(`^Pin ${tagNumber},`) });

export const pressPin = async (tagNumber: string) => fireEvent.press(await findPin(tagNumber));

export const longPressPin = async (tagNumber: string) => fireEvent(await findPin(tagNumber), "longPress");

export const longPressMap = (point: Coordinates) => sendGesture((props) => props.onLongPress?.(point, []));

/** Moves the map so that `point` is under the crosshair. */
export const panMap = (point: Coordinates) => sendGesture((props) => props.onCenterChange?.(point));

export const failMapLoad = () => sendGesture((props) => props.onLoadError?.());

export const dragPin = (point: Coordinates) =>
  sendGesture((props) => {
    if (!props.draggablePin) throw new Error("Cannot drag, because the map's draggablePin is null");
    props.onPinDragEnd?.(point);
  });
