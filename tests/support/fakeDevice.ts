import type { Clock, Logger } from "@/src/types/common";
import type {
  AppLifecycle,
  BackgroundScheduler,
  DocumentExporter,
  NetworkMonitor,
  PushService,
  SystemService,
} from "@/src/types/device";
import type { KeyValueStore } from "@/src/types/storage";
import { createEmitter } from "@/src/utils/emitter";

import { createFakeFileStore } from "./fakeFileStore";
import { createFakeLocationService, createFakePermission, createFakePhotoSource } from "./fakeSensors";

const createFakeSecureStore = () => {
  const items = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
  return { ...store, items };
};

const createFakeNetwork = () => {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  const monitor: NetworkMonitor = { checkIsOnline: async () => isOnline, onChange: changes.subscribe };
  return {
    ...monitor,
    getIsOnline: (): boolean => isOnline,
    /** With `isEventStale` no event is emitted, so only `checkIsOnline` reveals the change. */
    setIsOnline: (nextIsOnline: boolean, { isEventStale = false } = {}): void => {
      isOnline = nextIsOnline;
      if (!isEventStale) changes.emit(isOnline);
    },
  };
};

const createFakeLifecycle = () => {
  const changes = createEmitter<boolean>();
  const lifecycle: AppLifecycle = { onChange: changes.subscribe };
  return { ...lifecycle, setIsForeground: changes.emit };
};

const createFakeBackgroundScheduler = () => {
  let definedTask: (() => Promise<void>) | null = null;
  let isScheduled = false;
  const scheduler: BackgroundScheduler = {
    defineTask: (task) => {
      definedTask = task;
    },
    setIsScheduled: async (nextIsScheduled) => {
      isScheduled = nextIsScheduled;
    },
  };
  return {
    ...scheduler,
    getIsScheduled: (): boolean => isScheduled,
    runTask: async (): Promise<void> => {
      if (!definedTask) throw new Error("runTask was called before defineTask");
      await definedTask();
    },
  };
};

const createFakePushService = (token: string) => {
  const { requestPermission, ...permission } = createFakePermission("undetermined");
  const opens = createEmitter<string>();
  const receipts = createEmitter();
  const launchTimesheetIds: string[] = [];
  const service: PushService = {
    getPermission: permission.getPermission,
    register: async () => ((await requestPermission()) === "granted" ? token : null),
    onOpen: (handler) => {
      launchTimesheetIds.splice(0).forEach((timesheetId) => handler(timesheetId));
      return opens.subscribe(handler);
    },
    onReceive: receipts.subscribe,
  };
  return {
    ...permission,
    ...service,
    token,
    emitReceive: receipts.emit,
    /** With no subscriber the tap is kept for the first one, as on a cold start. */
    emitOpen: (timesheetId: string): void => {
      if (opens.getSubscriberCount() === 0) launchTimesheetIds.push(timesheetId);
      opens.emit(timesheetId);
    },
  };
};

const createFakeSystem = (platform: SystemService["platform"], languageTags: string[]) => {
  const appearances: { colorScheme: "light" | "dark" | null; backgroundColor: string }[] = [];
  const haptics: string[] = [];
  let openSettingsCount = 0;
  const system: SystemService = {
    platform,
    appVersion: "1.0.0",
    getLanguageTags: () => languageTags,
    openSettings: async () => {
      openSettingsCount += 1;
    },
    applyAppearance: (colorScheme, backgroundColor) => appearances.push({ colorScheme, backgroundColor }),
    playHaptic: (kind) => haptics.push(kind),
  };
  return { ...system, appearances, haptics, getOpenSettingsCount: (): number => openSettingsCount };
};

const createFakeDocumentExporter = () => {
  const documents: { format: "csv" | "pdf"; fileName: string; content: string }[] = [];
  const nextErrors: Error[] = [];
  const recordDocument = async (document: (typeof documents)[number]): Promise<void> => {
    const error = nextErrors.shift();
    if (error) throw error;
    documents.push(document);
  };
  const exporter: DocumentExporter = {
    shareCsv: (fileName, content) => recordDocument({ format: "csv", fileName, content }),
    sharePdf: (fileName, content) => recordDocument({ format: "pdf", fileName, content }),
  };
  return { ...exporter, documents, nextErrors };
};

export const createFakeLogger = () => {
  const errors: { message: string; cause: unknown }[] = [];
  const logger: Logger = { reportError: (message, cause) => errors.push({ message, cause }) };
  return { ...logger, errors };
};

interface FakeDeviceOptions {
  /** Timestamps location fixes. */
  clock?: Pick<Clock, "getTime">;
  platform?: SystemService["platform"];
  languageTags?: string[];
}

let deviceCount = 0;

const formatHex = (value: number, digitCount: number): string => value.toString(16).padStart(digitCount, "0");

/** In-memory device services. The result can be spread into `Dependencies`. */
export const createFakeDevice = ({
  clock = { getTime: () => Date.now() },
  platform = "android",
  languageTags = ["en-US"],
}: FakeDeviceOptions = {}) => {
  const deviceNumber = ++deviceCount;
  const network = createFakeNetwork();
  let idCount = 0;

  return {
    network,
    secureStore: createFakeSecureStore(),
    fileStore: createFakeFileStore(network.getIsOnline),
    lifecycle: createFakeLifecycle(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    pushService: createFakePushService(`push-token-${deviceNumber}`),
    system: createFakeSystem(platform, languageTags),
    locationService: createFakeLocationService(() => clock.getTime()),
    cameraPermission: createFakePermission("granted"),
    photoSource: createFakePhotoSource(),
    documentExporter: createFakeDocumentExporter(),
    logger: createFakeLogger(),
    /** Sequential UUIDs that are unique across the devices of one test file. */
    createId: (): string => `${formatHex(deviceNumber, 8)}-0000-4000-8000-${formatHex(++idCount, 12)}`,
  };
};
