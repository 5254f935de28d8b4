import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { createFakeLogger } from "@/tests/support/fakeDevice";

import { createExpoBackgroundScheduler } from "./backgroundScheduler";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const runDefinedTask = () => (defineTask as jest.Mock).mock.lastCall[1]();

test("returns success when the task resolves", async () => {
  createExpoBackgroundScheduler(createFakeLogger()).defineTask(async () => undefined);

  expect(await runDefinedTask()).toBe("success");
});

test("returns failure and logs the error when the task rejects", async () => {
  const logger = createFakeLogger();
  createExpoBackgroundScheduler(logger).defineTask(() => Promise.reject(new Error("Database is locked")));

  expect(await runDefinedTask()).toBe("failed");
  expect(logger.errors).toMatchObject([{ cause: new Error("Database is locked") }]);
});

test("registers and unregisters the task under the name that it was defined with", async () => {
  const scheduler = createExpoBackgroundScheduler(createFakeLogger());
  scheduler.defineTask(async () => undefined);

  await scheduler.setIsScheduled(true);
  await scheduler.setIsScheduled(false);

  expect(defineTask).toHaveBeenLastCalledWith("send-outbox", expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith("send-outbox", { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith("send-outbox");
});
