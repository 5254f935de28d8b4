import { registerApp } from "@/app/register-app";
import { parseConfiguration } from "@/src/adapters/configuration";
import { createExpoDependencies } from "@/src/adapters/expo/expoDependencies";
import { expoFileUploader } from "@/src/adapters/expo/fileUploader";
import { createFirebaseServices } from "@/src/adapters/firebase/createFirebaseServices";
import { createSecurePersistence } from "@/src/adapters/firebase/securePersistence";
import { createMapboxMapView } from "@/src/adapters/mapbox/MapboxMapView";
import { createS3MediaStore } from "@/src/adapters/s3MediaStore";

// Expo inlines a variable only where its full name is spelled out.
const configuration = parseConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
});

const deviceDependencies = createExpoDependencies();

const { auth, server } = createFirebaseServices({
  options: configuration.firebaseOptions,
  region: configuration.functionsRegion,
  persistence: createSecurePersistence(deviceDependencies.secureStore),
});

registerApp({
  ...deviceDependencies,
  auth,
  server,
  mediaStore: createS3MediaStore(server, expoFileUploader),
  MapView: createMapboxMapView(configuration.mapboxAccessToken),
});
