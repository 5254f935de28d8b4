import { useEffect, useEffectEvent, useState } from "react";

import { useDependencies } from "@/src/hooks/useRuntime";
import type { PermissionState } from "@/src/types/common";

interface CameraPermission {
  /** Null until the system, or the user at the first prompt, has answered. */
  permission: PermissionState | null;
  requestPermission: () => void;
}

/** Prompts on first use, and reads the permission again when the user returns from the system settings. */
export const useCameraPermission = (): CameraPermission => {
  const { cameraPermission, lifecycle, logger } = useDependencies();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  const applyResult = (result: Promise<PermissionState>): void => {
    result.then(setPermission, (error: unknown) => {
      logger.reportError("Could not read the camera permission", error);
      setPermission("denied");
    });
  };

  const readPermission = useEffectEvent((shouldPrompt: boolean): void =>
    applyResult(
      cameraPermission
        .getPermission()
        .then((state) =>
          shouldPrompt && state === "undetermined" ? cameraPermission.requestPermission() : state,
        ),
    ),
  );

  useEffect(() => {
    readPermission(true);
    return lifecycle.onChange((isForeground) => isForeground && readPermission(false));
  }, [lifecycle]);

  return { permission, requestPermission: () => applyResult(cameraPermission.requestPermission()) };
};
