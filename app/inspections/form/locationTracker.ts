import { createStore, type StoreApi } from "zustand";

import { FIX_TIMEOUT_MS, isFixFresh } from "@/src/domain/location";
import type { PermissionState, Unsubscribe } from "@/src/types/common";
import type { Dependencies } from "@/src/types/dependencies";
import type { LocationFix } from "@/src/types/device";

export interface TrackerState {
  /** `timedOut` keeps searching. `unavailable` means that the system reported an error. */
  status: "searching" | "found" | "timedOut" | "unavailable" | "denied" | "blocked";
  fix: LocationFix | null;
}

export interface LocationTracker extends StoreApi<TrackerState> {
  /** Prompts for permission if the user has never been asked, and follows the device until it is stopped. */
  start(): Unsubscribe;
  /** Searches again, and prompts if the system still allows it. */
  retry(): void;
}

type TrackerDependencies = Pick<Dependencies, "locationService" | "lifecycle" | "clock" | "logger">;

const getAccuracyM = (fix: LocationFix): number => fix.accuracyM ?? Infinity;

export const createLocationTracker = (dependencies: TrackerDependencies): LocationTracker => {
  const { locationService, lifecycle, clock, logger } = dependencies;
  const store = createStore<TrackerState>(() => ({ status: "searching", fix: null }));
  let stopWatch: Unsubscribe | null = null;
  /** Raised by each stop, so that a permission result which arrives later starts no watch. */
  let searchId = 0;

  const getFreshFix = (): LocationFix | null => {
    const { fix } = store.getState();
    return fix && isFixFresh(fix, clock.getTime()) ? fix : null;
  };

  const handleFix = (fix: LocationFix): void => {
    if (!isFixFresh(fix, clock.getTime())) return;
    const currentFix = getFreshFix();
    if (!currentFix || getAccuracyM(fix) <= getAccuracyM(currentFix))
      store.setState({ status: "found", fix });
  };

  const handleMissingFix = (status: "timedOut" | "unavailable"): void => {
    if (store.getState().status !== "found") store.setState({ status });
  };

  const stopSearch = (): void => {
    searchId += 1;
    stopWatch?.();
    stopWatch = null;
  };

  const startWatch = (): void => {
    const timer = setTimeout(() => handleMissingFix("timedOut"), FIX_TIMEOUT_MS);
    const unsubscribe = locationService.watchLocation(handleFix, () => {
      clearTimeout(timer);
      handleMissingFix("unavailable");
    });
    stopWatch = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };

  const startSearch = async (
    promptStates: PermissionState[],
    pendingStatus: "searching" | "timedOut" = "searching",
  ): Promise<void> => {
    stopSearch();
    const id = searchId;
    const fix = getFreshFix();
    store.setState({ status: fix ? "found" : pendingStatus, fix });
    try {
      let permission = await locationService.getPermission();
      if (promptStates.includes(permission)) permission = await locationService.requestPermission();
      if (id !== searchId) return;
      if (permission === "granted") startWatch();
      else store.setState({ status: permission === "blocked" ? "blocked" : "denied", fix: null });
    } catch (error) {
      logger.reportError("Could not read the location permission", error);
      handleMissingFix("unavailable");
    }
  };

  return {
    ...store,
    retry: () => void startSearch(["undetermined", "denied"]),
    start: () => {
      void startSearch(["undetermined"]);
      // In the background the fix can become stale, and the user can change the permission.
      const unsubscribe = lifecycle.onChange((isForeground) => {
        // A timeout stays, so that each return from the camera does not withdraw the manual pin.
        if (isForeground)
          void startSearch([], store.getState().status === "timedOut" ? "timedOut" : "searching");
      });
      return () => {
        unsubscribe();
        stopSearch();
      };
    },
  };
};
