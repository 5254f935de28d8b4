import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "@/src/types/device";

// `isInternetReachable` is ignored: Android reports false on a working network that blocks its probe.
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export const expoNetworkMonitor: NetworkMonitor = {
  // An unreadable state counts as online, so that a request finds out.
  checkIsOnline: () => getNetworkStateAsync().then(isConnected, () => true),
  onChange: (handler) => {
    const subscription = addNetworkStateListener((state) => handler(isConnected(state)));
    return () => subscription.remove();
  },
};
