import { z } from "zod";

/** The Android notification channel that the app creates and the server addresses. */
export const PUSH_CHANNEL_ID = "timesheets";

export const pushDataSchema = z.object({ timesheetId: z.string().min(1) });

export type PushData = z.infer<typeof pushDataSchema>;
