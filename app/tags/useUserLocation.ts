import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { FIX_TIMEOUT_MS, isFixFresh } from "@/src/domain/location";
import type { Coordinates } from "@/src/domain/tag";
import { useDependencies } from "@/src/hooks/useRuntime";

interface UserLocation {
  /** Null until the user asks for it and a fix arrives. */
  position: Coordinates | null;
  requestLocation: () => Promise<void>;
}

/** Follows the device after `requestLocation`, while `isActive`. `onLocated` runs once for each request. */
export const useUserLocation = (
  isActive: boolean,
  onLocated: (position: Coordinates) => void,
): UserLocation => {
  const { t } = useTranslation(["map", "common"]);
  const { locationService, system, clock } = useDependencies();
  const toast = useToast();
  const confirm = useConfirm();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [phase, setPhase] = useState<"idle" | "searching" | "following">("idle");
  const isWatching = isActive && phase !== "idle";

  const handleFix = useEffectEvent((fix: Coordinates): void => {
    setPosition(fix);
    setPhase("following");
    if (phase === "searching") onLocated(fix);
  });
  const handleFailure = useEffectEvent((): void => {
    setPosition(null);
    setPhase("idle");
    toast.showError(t("myLocation.unavailable"));
  });

  useEffect(() => {
    if (!isWatching) return;
    const unsubscribe = locationService.watchLocation(
      (fix) => isFixFresh(fix, clock.getTime()) && handleFix(fix),
      () => handleFailure(),
    );
    return () => {
      unsubscribe();
      setPosition(null);
      setPhase("idle");
    };
  }, [isWatching, locationService, clock]);

  useEffect(() => {
    if (phase !== "searching") return;
    const timer = setTimeout(() => handleFailure(), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const requestLocation = async (): Promise<void> => {
    if (position) return onLocated(position);
    if ((await locationService.requestPermission()) === "granted") {
      toast.showInfo(t("myLocation.searching"));
      return setPhase("searching");
    }
    const shouldOpenSettings = await confirm({
      icon: "location",
      title: t("myLocation.deniedTitle"),
      message: t("myLocation.deniedMessage"),
      confirmLabel: t("common:actions.openSettings"),
    });
    if (shouldOpenSettings) await system.openSettings();
  };

  return { position, requestLocation };
};
