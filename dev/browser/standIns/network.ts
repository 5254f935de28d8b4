import type { NetworkMonitor } from "@/src/types/device";

import { controlsStore } from "./controls";

const getIsOnline = (): boolean => navigator.onLine && !controlsStore.getState().isAirplaneMode;

export const browserNetworkMonitor: NetworkMonitor = {
  checkIsOnline: async () => getIsOnline(),
  onChange: (handler) => {
    const reportState = (): void => handler(getIsOnline());
    const controller = new AbortController();
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    const unsubscribe = controlsStore.subscribe((controls, previousControls) => {
      if (controls.isAirplaneMode !== previousControls.isAirplaneMode) reportState();
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

/** The page's own origin serves the bundle and assets, which a phone has on the device. */
const isRemoteRequest = (input: RequestInfo | URL): boolean => {
  const url = new URL(input instanceof Request ? input.url : input, location.href);
  return url.protocol.startsWith("http") && url.origin !== location.origin;
};

/** Makes remote requests fail in airplane mode. A request in flight loses its reply. */
export const installAirplaneMode = (): void => {
  const originalFetch = window.fetch.bind(window);
  const assertRadioIsOn = (): void => {
    if (controlsStore.getState().isAirplaneMode) throw new TypeError("Failed to fetch");
  };

  window.fetch = async (input, init) => {
    if (!isRemoteRequest(input)) return originalFetch(input, init);
    assertRadioIsOn();
    const response = await originalFetch(input, init);
    assertRadioIsOn();
    return response;
  };
};
