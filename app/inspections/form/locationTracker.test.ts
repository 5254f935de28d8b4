import type { PermissionState } from "@/src/types/common";
import { createFakeDevice } from "@/tests/support/fakeDevice";
import { createFakeLocationService } from "@/tests/support/fakeSensors";

import { createLocationTracker } from "./locationTracker";

const POINT = { lat: 29.705, lng: -95.005 };

const startTracker = async (permission: PermissionState = "granted") => {
  const clock = { getTime: () => Date.now(), getMonotonicTime: () => Date.now() };
  const { lifecycle } = createFakeDevice();
  const locationService = createFakeLocationService(clock.getTime);
  locationService.setPermission(permission);
  const tracker = createLocationTracker({
    locationService,
    lifecycle,
    clock,
    logger: { reportError: jest.fn() },
  });
  tracker.start();
  await jest.advanceTimersByTimeAsync(0);
  return { tracker, locationService, lifecycle };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("times out after 20 seconds without a fix", async () => {
  const { tracker } = await startTracker();

  jest.advanceTimersByTime(20_000);

  expect(tracker.getState()).toEqual({ status: "timedOut", fix: null });
});

test("stays timed out when the app returns to the foreground", async () => {
  const { tracker, lifecycle } = await startTracker();
  jest.advanceTimersByTime(20_000);

  lifecycle.setIsForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(tracker.getState().status).toBe("timedOut");
});

test("accepts a fix that arrives after the timeout", async () => {
  const { tracker, locationService } = await startTracker();
  jest.advanceTimersByTime(20_000);

  locationService.setFix(POINT);

  expect(tracker.getState()).toMatchObject({ status: "found", fix: POINT });
});

test("keeps the more accurate of two fresh fixes", async () => {
  const { tracker, locationService } = await startTracker();

  locationService.setFix({ ...POINT, accuracyM: 6 });
  locationService.setFix({ ...POINT, accuracyM: 70 });

  expect(tracker.getState().fix?.accuracyM).toBe(6);
});

test("drops a fix that became stale in the background", async () => {
  const { tracker, locationService, lifecycle } = await startTracker();
  locationService.setFix(POINT);
  locationService.setFix(null);
  jest.advanceTimersByTime(20 * 60_000);

  lifecycle.setIsForeground(true);

  expect(tracker.getState()).toEqual({ status: "searching", fix: null });
});

test("prompts when the permission is undetermined", async () => {
  const { locationService } = await startTracker("undetermined");

  expect(locationService.getPromptCount()).toBe(1);
});

test("prompts after a denial only on retry", async () => {
  const { tracker, locationService } = await startTracker("denied");
  expect(locationService.getPromptCount()).toBe(0);

  tracker.retry();
  await jest.advanceTimersByTimeAsync(0);

  expect(locationService.getPromptCount()).toBe(1);
});
