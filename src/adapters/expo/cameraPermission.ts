import { Camera } from "expo-camera";

import { createPermissionService } from "./permission";

export const expoCameraPermission = createPermissionService(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
