import Constants from "expo-constants";
import { Alert } from "react-native";

import { registerApp } from "@/app/register-app";
import { createEmulatorServices } from "@/dev/emulatorServices";
import { getUrl, inferEndpoints } from "@/dev/endpoints";
import { createFakeMediaStore } from "@/dev/fakes/fakeMediaStore";
import { createFakePushService } from "@/dev/fakes/fakePushService";
import { createExpoDependencies } from "@/src/adapters/expo/expoDependencies";
import { expoFileUploader } from "@/src/adapters/expo/fileUploader";
import { createSecurePersistence } from "@/src/adapters/firebase/securePersistence";
import { createMapboxMapView } from "@/src/adapters/mapbox/MapboxMapView";

// The emulators run on the computer that served this bundle.
const endpoints = inferEndpoints("phone", Constants.expoConfig?.hostUri ?? "");
const fakeServicesUrl = getUrl(endpoints, "fakeServices");
const deviceDependencies = createExpoDependencies();

registerApp({
  ...deviceDependencies,
  ...createEmulatorServices(endpoints, createSecurePersistence(deviceDependencies.secureStore)),
  mediaStore: createFakeMediaStore(fakeServicesUrl, expoFileUploader),
  pushService: createFakePushService({
    serverUrl: fakeServicesUrl,
    secureStore: deviceDependencies.secureStore,
    createId: deviceDependencies.createId,
    onMessage: ({ title, body }, open) =>
      Alert.alert(title, body, [
        { text: "Dismiss", style: "cancel" },
        { text: "Open", onPress: open },
      ]),
  }),
  MapView: createMapboxMapView(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ?? ""),
});
