import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Logger } from "@/src/types/common";
import type { BackgroundScheduler } from "@/src/types/device";

const TASK_NAME = "send-outbox";

/** The shortest interval that Android allows. */
const INTERVAL_MINUTES = 15;

export const createExpoBackgroundScheduler = (logger: Logger): BackgroundScheduler => ({
  defineTask: (task) =>
    defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logger.reportError(`Background task "${TASK_NAME}" failed`, error);
        return BackgroundTaskResult.Failed;
      }
    }),
  setIsScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
});
