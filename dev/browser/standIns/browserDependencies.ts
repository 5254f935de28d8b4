import { createFakeMediaStore } from "@/dev/fakes/fakeMediaStore";
import { createFakePushService } from "@/dev/fakes/fakePushService";
import { fetchFileUploader } from "@/dev/fakes/fetchFileUploader";
import { consoleLogger, createId, systemClock } from "@/src/adapters/expo/runtime";
import type { Dependencies } from "@/src/types/dependencies";

import { controlsStore, createControlledPermission, outputStore, pushTaps } from "./controls";
import { openBrowserDatabase } from "./database";
import { DatePicker } from "./DatePicker";
import { browserDocumentExporter } from "./documentExporter";
import { browserLocationService } from "./locationService";
import { browserNetworkMonitor, installNetworkFaults } from "./network";
import { createBrowserPhotoSource } from "./photoSource";
import { ScannerView } from "./ScannerView";
import { SignaturePad } from "./SignaturePad";
import { browserSecureStore, createBrowserFileStore } from "./storage";
import { browserLifecycle, browserSystemService, createBrowserBackgroundScheduler } from "./system";

/** Call this before creating the Firebase adapters, because it replaces `fetch` to simulate network faults. */
export const createBrowserDependencies = ({
  fakeServicesUrl,
}: {
  fakeServicesUrl: string;
}): Omit<Dependencies, "auth" | "server" | "MapView"> => {
  installNetworkFaults(fakeServicesUrl);

  const cameraPermission = createControlledPermission("cameraPermission");
  const pushService = createFakePushService({
    serverUrl: fakeServicesUrl,
    secureStore: browserSecureStore,
    createId,
    permission: createControlledPermission("notificationPermission"),
    onMessage: (message) =>
      outputStore.setState(({ notifications }) => ({ notifications: [...notifications, message] })),
  });
  pushTaps.subscribe(pushService.openTimesheet);

  return {
    pushService,
    cameraPermission,
    createId,
    clock: systemClock,
    logger: consoleLogger,
    lifecycle: browserLifecycle,
    openDatabase: openBrowserDatabase,
    mediaStore: createFakeMediaStore(
      fakeServicesUrl,
      fetchFileUploader,
      () => controlsStore.getState().mediaMode,
    ),
    secureStore: browserSecureStore,
    fileStore: createBrowserFileStore(),
    network: browserNetworkMonitor,
    backgroundScheduler: createBrowserBackgroundScheduler(),
    system: browserSystemService,
    locationService: browserLocationService,
    photoSource: createBrowserPhotoSource(cameraPermission),
    documentExporter: browserDocumentExporter,
    SignaturePad,
    DatePicker,
    ScannerView,
  };
};
