import type { PermissionResponse } from "expo";

import type { PermissionState } from "@/src/types/common";
import type { PermissionService } from "@/src/types/device";

const toPermissionState = ({ granted, status, canAskAgain }: PermissionResponse): PermissionState => {
  if (granted) return "granted";
  if (status === "undetermined") return "undetermined";
  return canAskAgain ? "denied" : "blocked";
};

export const createPermissionService = (
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionService => ({
  getPermission: async () => toPermissionState(await getResponse()),
  requestPermission: async () => toPermissionState(await requestResponse()),
});
