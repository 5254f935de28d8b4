import { createDatabase, type Database } from "@/src/database/database";
import { migrateDatabase } from "@/src/database/migrate";
import { createSyncStore } from "@/src/stores/syncStore";
import type { ServiceDependencies } from "@/src/types/dependencies";

import { createConnection } from "./connection";
import type { AccountContext, AccountIdentity } from "./context";
import { createSyncEngine, type SyncEngine } from "./engine";
import { readPullState } from "./pull/puller";

/** The signed-in account, which every service takes as its first argument. */
export interface Account extends AccountContext {
  sync: SyncEngine;
  /** Ends the account's access to the server. Its database stays usable. */
  disconnect(): void;
}

/** Each account has its own file, so no account can see or send another's work. */
export const openAccountDatabase = async (
  dependencies: ServiceDependencies,
  { companyId, userId }: AccountIdentity,
): Promise<Database> => {
  const driver = await dependencies.openDatabase(`${companyId}.${userId}.db`);
  await migrateDatabase(driver);
  return createDatabase(driver);
};

/** Makes no request, so it works offline. */
export const createAccount = async (
  dependencies: ServiceDependencies,
  { companyId, userId }: AccountIdentity,
  database: Database,
): Promise<Account> => {
  const store = createSyncStore(await database.read(readPullState));
  const { server, mediaStore, serverClock, close } = createConnection(dependencies, userId, store);
  const context = { companyId, userId, database, dependencies: { ...dependencies, server, mediaStore } };
  return { ...context, sync: createSyncEngine(context, store, serverClock), disconnect: close };
};
