import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BRAND_COLOR = "#4338CA";
const APPLICATION_ID = process.env.APPLICATION_ID || "com.putlog.app";

const CAMERA_USAGE = "Putlog uses the camera to scan scaffold tags and take inspection photos.";
const PHOTOS_USAGE = "Putlog adds the photos that you choose to an inspection.";
const LOCATION_USAGE = "Putlog records where an inspection was done and shows you on the site map.";

const config: ExpoConfig = {
  name: "Putlog",
  slug: "putlog",
  scheme: "putlog",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          "Putlog usa la cámara para escanear etiquetas de andamios y tomar fotos de inspección.",
        NSPhotoLibraryUsageDescription: "Putlog agrega a la inspección las fotos que usted elija.",
        NSLocationWhenInUseUsageDescription:
          "Putlog registra dónde se hizo la inspección y muestra su ubicación en el mapa de la obra.",
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A restored backup would resend an old outbox, and would put pay data in a personal account.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-background-task",
    [
      "expo-camera",
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    "expo-font",
    [
      "expo-image-picker",
      { cameraPermission: CAMERA_USAGE, photosPermission: PHOTOS_USAGE, microphonePermission: false },
    ],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    "expo-sqlite",
  ],
};

export default config;
