import { z } from "zod";

import type { KeyValueStore } from "@/src/types/storage";

const SESSION_KEY = "session";

const storedSessionSchema = z.object({ userId: z.string(), companyId: z.string(), email: z.string() });

/** Enough to open the account's database with no network. Firebase stores the tokens separately. */
export type StoredSession = z.infer<typeof storedSessionSchema>;

export const readStoredSession = async (secureStore: KeyValueStore): Promise<StoredSession | null> =>
  storedSessionSchema.safeParse(JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? "null")).data ?? null;

export const writeStoredSession = (secureStore: KeyValueStore, session: StoredSession): Promise<void> =>
  secureStore.setItem(SESSION_KEY, JSON.stringify(session));

export const deleteStoredSession = (secureStore: KeyValueStore): Promise<void> =>
  secureStore.removeItem(SESSION_KEY);
