import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { expoNetworkMonitor } from "./network";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])("maps the state %j to isOnline %p, when read and when emitted", async (state, isOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  const handler = jest.fn();
  expoNetworkMonitor.onChange(handler);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);

  expect(handler).toHaveBeenCalledWith(isOnline);
  expect(await expoNetworkMonitor.checkIsOnline()).toBe(isOnline);
});

test("treats an unreadable state as online", async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error("Unavailable"));

  expect(await expoNetworkMonitor.checkIsOnline()).toBe(true);
});
