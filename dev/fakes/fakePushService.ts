import type { PushMessage } from "@/functions/src/types";
import type { PermissionService, PushService } from "@/src/types/device";
import type { KeyValueStore } from "@/src/types/storage";
import { createEmitter } from "@/src/utils/emitter";

const TOKEN_KEY = "fakePushToken";
const POLL_INTERVAL_MS = 2000;

const GRANTED_PERMISSION: PermissionService = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
};

interface FakePushOptions {
  serverUrl: string;
  secureStore: KeyValueStore;
  createId(): string;
  /** Shows a delivered message. `open` acts as a tap on it. */
  onMessage(message: PushMessage, open: () => void): void;
  permission?: PermissionService;
}

export interface FakePushService extends PushService {
  /** Acts as a tap on a notification. With no subscriber yet, the first one gets it, as on a cold start. */
  openTimesheet(timesheetId: string): void;
  /** Fetches this device's new messages. It runs on a timer while `onReceive` has a subscriber. */
  fetchMessages(): Promise<void>;
}

export const createFakePushService = ({
  serverUrl,
  secureStore,
  createId,
  onMessage,
  permission = GRANTED_PERMISSION,
}: FakePushOptions): FakePushService => {
  const opens = createEmitter<string>();
  const receipts = createEmitter();
  const unhandledTimesheetIds: string[] = [];

  const openTimesheet = (timesheetId: string): void => {
    if (opens.getSubscriberCount() === 0) unhandledTimesheetIds.push(timesheetId);
    opens.emit(timesheetId);
  };

  const fetchMessages = async (): Promise<void> => {
    const token = await secureStore.getItem(TOKEN_KEY);
    if (!token || (await permission.getPermission()) !== "granted") return;
    // While the device is offline, its messages stay on the server for a later poll.
    const messages = await fetch(`${serverUrl}/push-deliveries?token=${token}`, { method: "POST" })
      .then((response) => response.json() as Promise<PushMessage[]>)
      .catch(() => []);
    for (const message of messages) {
      onMessage(message, () => openTimesheet(message.timesheetId));
      receipts.emit();
    }
  };

  return {
    openTimesheet,
    fetchMessages,
    getPermission: permission.getPermission,
    register: async () => {
      if ((await permission.requestPermission()) !== "granted") return null;
      const token = (await secureStore.getItem(TOKEN_KEY)) ?? `fake-${createId()}`;
      await secureStore.setItem(TOKEN_KEY, token);
      return token;
    },
    onOpen: (handler) => {
      unhandledTimesheetIds.splice(0).forEach((timesheetId) => handler(timesheetId));
      return opens.subscribe(handler);
    },
    onReceive: (handler) => {
      const timer = setInterval(() => void fetchMessages(), POLL_INTERVAL_MS);
      const unsubscribe = receipts.subscribe(handler);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
};
