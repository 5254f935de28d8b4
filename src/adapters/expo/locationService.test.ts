import { setImmediate as flushPromises } from "node:timers/promises";

import { watchPositionAsync } from "expo-location";

import { expoLocationService } from "./locationService";

jest.mock("expo-location", () => ({ Accuracy: { Highest: 5 }, watchPositionAsync: jest.fn() }));

const watchPosition = watchPositionAsync as jest.Mock;

const emitPosition = (accuracy: number | null) =>
  watchPosition.mock.lastCall[1]({
    coords: { latitude: 29.7, longitude: -95.2, accuracy },
    timestamp: 1000.4,
  });

test.each([
  [8, 8],
  [0, null],
  [-1, null],
  [null, null],
])("maps the native accuracy %p to %p and keeps the fix's own time", (accuracy, accuracyM) => {
  watchPosition.mockResolvedValue({ remove: jest.fn() });
  const onFix = jest.fn();
  expoLocationService.watchLocation(onFix, jest.fn());

  emitPosition(accuracy);

  expect(onFix).toHaveBeenCalledWith({ lat: 29.7, lng: -95.2, accuracyM, capturedAt: 1000 });
});

test("reports an error when the watch cannot start", async () => {
  watchPosition.mockRejectedValue(new Error("Location services are off"));

  const error = await new Promise((resolve) => expoLocationService.watchLocation(jest.fn(), resolve));

  expect(error).toEqual(new Error("Location services are off"));
});

test("stops a watch that is unsubscribed before it starts", async () => {
  const remove = jest.fn();
  const onFix = jest.fn();
  watchPosition.mockResolvedValue({ remove });

  expoLocationService.watchLocation(onFix, jest.fn())();
  emitPosition(8);
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
  expect(onFix).not.toHaveBeenCalled();
});
