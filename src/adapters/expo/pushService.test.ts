import * as Notifications from "expo-notifications";

import { createExpoPushService } from "./pushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: "android", data: "device-token" }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const createService = (platform: "ios" | "android" = "android") =>
  createExpoPushService({ platform, getChannelName: () => "Timesheets" });

const buildResponse = (data: unknown = { timesheetId: "sheet-1" }, date = 1000) => ({
  notification: { date, request: { identifier: "notification-1", content: { data } } },
});

const emitResponse = (response: unknown) =>
  native.addNotificationResponseReceivedListener.mock.lastCall[0](response);

beforeEach(() => {
  jest.resetAllMocks();
  native.requestPermissionsAsync.mockResolvedValue({ granted: true, status: "granted", canAskAgain: true });
});

test("returns the device token once permission is granted", async () => {
  expect(await createService("ios").register()).toBe("device-token");
  expect(native.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test("returns no token when permission is denied", async () => {
  native.requestPermissionsAsync.mockResolvedValue({ granted: false, status: "denied", canAskAgain: true });

  expect(await createService().register()).toBeNull();
});

test("creates the Android channel even when permission is denied", async () => {
  native.requestPermissionsAsync.mockResolvedValue({ granted: false, status: "denied", canAskAgain: true });

  await createService().register();

  expect(native.setNotificationChannelAsync).toHaveBeenCalledWith("timesheets", {
    name: "Timesheets",
    importance: 6,
  });
});

test.each([
  [{ granted: true, status: "granted", canAskAgain: true }, "granted"],
  [{ granted: false, status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: true }, "denied"],
  [{ granted: false, status: "denied", canAskAgain: false }, "blocked"],
])("maps the permission response %j to %s", async (response, state) => {
  native.getPermissionsAsync.mockResolvedValue(response);

  expect(await createService().getPermission()).toBe(state);
});

test("reports the tap that started the app once", () => {
  native.getLastNotificationResponse.mockReturnValue(buildResponse());
  const service = createService();
  const handler = jest.fn();

  service.onOpen(handler);
  emitResponse(buildResponse());
  service.onOpen(handler);

  expect(handler.mock.calls).toEqual([["sheet-1"]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test("reports a tap on a later notification with the same identifier", () => {
  const handler = jest.fn();
  createService().onOpen(handler);

  emitResponse(buildResponse({ timesheetId: "sheet-1" }, 1000));
  emitResponse(buildResponse({ timesheetId: "sheet-1" }, 2000));

  expect(handler).toHaveBeenCalledTimes(2);
});

test("ignores a tap on a notification that has no timesheet id", () => {
  const handler = jest.fn();
  createService().onOpen(handler);

  emitResponse(buildResponse(null));

  expect(handler).not.toHaveBeenCalled();
});

test("shows and reports a notification that arrives in the foreground", async () => {
  const handler = jest.fn();
  createService().onReceive(handler);

  native.addNotificationReceivedListener.mock.lastCall[0](buildResponse().notification);

  expect(handler).toHaveBeenCalledTimes(1);
  expect(await native.setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});
