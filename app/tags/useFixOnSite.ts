import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import type { Site } from "@/src/domain/company";
import { isFixFresh, MAX_ACCURACY_M } from "@/src/domain/location";
import { isInsideBounds } from "@/src/domain/siteBounds";
import type { Coordinates } from "@/src/domain/tag";
import { useDependencies } from "@/src/hooks/useRuntime";

/** Reports accurate fixes inside the site while `isEnabled`. It prompts only if the user was never asked. */
export const useFixOnSite = (site: Site, isEnabled: boolean, onFix: (point: Coordinates) => void): void => {
  const { locationService, clock, logger } = useDependencies();
  const { data: permission } = useQuery({
    queryKey: ["locationPermission"],
    queryFn: async () => {
      const state = await locationService.getPermission();
      return state === "undetermined" ? locationService.requestPermission() : state;
    },
    enabled: isEnabled,
    gcTime: 0,
  });
  const handleFix = useEffectEvent(onFix);

  useEffect(() => {
    if (!isEnabled || permission !== "granted") return;
    return locationService.watchLocation(
      (fix) => {
        const isAccurate = fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
        if (isAccurate && isFixFresh(fix, clock.getTime()) && isInsideBounds(fix, site.bounds)) {
          handleFix({ lat: fix.lat, lng: fix.lng });
        }
      },
      (error) => logger.reportError("No location fix is available for the new tag", error),
    );
  }, [isEnabled, permission, site.bounds, locationService, clock, logger]);
};
