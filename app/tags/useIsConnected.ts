import { useSyncState } from "@/src/hooks/useAccount";

/** False when the device is offline, and also when its connection does not reach the server. */
export const useIsConnected = (): boolean =>
  useSyncState((state) => state.isOnline && state.isServerReachable);
