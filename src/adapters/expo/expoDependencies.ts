import { common as englishTexts } from "@/src/locales/en/common";
import { common as spanishTexts } from "@/src/locales/es/common";
import type { Dependencies } from "@/src/types/dependencies";
import { resolveLocale } from "@/src/utils/locale";

import { createExpoBackgroundScheduler } from "./backgroundScheduler";
import { expoCameraPermission } from "./cameraPermission";
import { DatePicker } from "./DatePicker";
import { createExpoDocumentExporter } from "./documentExporter";
import { expoFileStore } from "./fileStore";
import { appLifecycle } from "./lifecycle";
import { expoLocationService } from "./locationService";
import { expoNetworkMonitor } from "./network";
import { expoPhotoSource } from "./photoSource";
import { createExpoPushService } from "./pushService";
import { consoleLogger, createId, systemClock } from "./runtime";
import { ScannerView } from "./ScannerView";
import { createExpoSecureStore } from "./secureStore";
import { SignaturePad } from "./SignaturePad";
import { openSqliteDatabase } from "./sqliteDriver";
import { createExpoSystemService } from "./system";

const TEXTS = { en: englishTexts, es: spanishTexts };

/** Every dependency that the device provides. An entry point adds those that need a server address or a key. */
export const createExpoDependencies = (): Omit<
  Dependencies,
  "auth" | "server" | "mediaStore" | "MapView"
> => {
  const system = createExpoSystemService(consoleLogger);
  return {
    system,
    clock: systemClock,
    logger: consoleLogger,
    createId,
    openDatabase: openSqliteDatabase,
    secureStore: createExpoSecureStore(),
    fileStore: expoFileStore,
    network: expoNetworkMonitor,
    lifecycle: appLifecycle,
    backgroundScheduler: createExpoBackgroundScheduler(consoleLogger),
    pushService: createExpoPushService({
      platform: system.platform,
      getChannelName: () => TEXTS[resolveLocale(system.getLanguageTags())].tabs.Timesheets,
    }),
    locationService: expoLocationService,
    cameraPermission: expoCameraPermission,
    photoSource: expoPhotoSource,
    documentExporter: createExpoDocumentExporter(system.platform),
    SignaturePad,
    DatePicker,
    ScannerView,
  };
};
