import { z } from "zod";

import { idSchema, LOCALES } from "./company";

/** The id is generated once for each account on each device. */
export const pushTokenSchema = z.object({
  id: idSchema,
  userId: idSchema,
  token: z.string(),
  platform: z.enum(["ios", "android"]),
  locale: z.enum(LOCALES),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
