import type { NetworkMonitor } from "@/src/types/device";

import { controlsStore } from "./controls";

const SLOW_SERVER_DELAY_MS = 4000;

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

/**
 * Makes remote requests fail in airplane mode, where a request in flight loses its reply. Also applies
 * `serverMode` to every remote request that is not for `fakeServicesUrl`.
 */
export const installNetworkFaults = (fakeServicesUrl: string): void => {
  const originalFetch = window.fetch.bind(window);
  const assertIsOnline = (): void => {
    if (controlsStore.getState().isAirplaneMode) throw new TypeError("Failed to fetch");
  };

  window.fetch = async (input, init) => {
    const { protocol, origin } = new URL(input instanceof Request ? input.url : input, location.href);
    // The page's own origin serves the bundle and assets, which a phone has on the device.
    if (!protocol.startsWith("http") || origin === location.origin) return originalFetch(input, init);

    assertIsOnline();
    const mode = origin === fakeServicesUrl ? "normal" : controlsStore.getState().serverMode;
    if (mode === "refusing") return new Response("Service Unavailable", { status: 503 });
    if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_SERVER_DELAY_MS));
    const response = await originalFetch(input, init);
    assertIsOnline();
    return response;
  };
};
