import type { UserProfile } from "@/src/domain/company";
import { readStoredSession, writeStoredSession } from "@/src/services/storedSession";
import { type Account, createAccount, openAccountDatabase } from "@/src/sync/account";
import type { Clock } from "@/src/types/common";
import type { ServiceDependencies } from "@/src/types/dependencies";
import type { KeyValueStore } from "@/src/types/storage";

import { createFakeDevice } from "./fakeDevice";
import type { FakeMediaStore } from "./fakeMediaStore";
import { createFaults } from "./faultyGateway";
import { TEST_PASSWORD } from "./fixtures";
import { createTestDisk } from "./testDisk";

/** The in-memory test server, or the emulators. */
export interface DeviceBackend {
  clock: Clock;
  mediaStore: FakeMediaStore;
  connectClient(
    secureStore: KeyValueStore,
    getIsOnline: () => boolean,
  ): Pick<ServiceDependencies, "auth" | "server">;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/**
 * A phone with real SQL. The accounts that it returns have no scheduler: call `sync.sendNow` and
 * `sync.pull`. For automatic sync, pass `dependencies` to `createRuntime` or render the app.
 */
export const createTestDevice = (
  backend: DeviceBackend,
  options: Parameters<typeof createFakeDevice>[0] = {},
) => {
  let clockOffsetMs = 0;
  const clock: Clock = {
    getTime: () => backend.clock.getTime() + clockOffsetMs,
    getMonotonicTime: backend.clock.getMonotonicTime,
  };
  const fakeDevice = createFakeDevice({ ...options, clock });
  const { getIsOnline } = fakeDevice.network;
  const disk = createTestDisk();
  const faults = createFaults(getIsOnline);
  const { auth, server } = backend.connectClient(fakeDevice.secureStore, getIsOnline);
  const dependencies = {
    ...fakeDevice,
    clock,
    auth,
    server: faults.wrapGateway(server),
    mediaStore: backend.mediaStore.connect(getIsOnline),
    openDatabase: disk.openDatabase,
  };
  let currentAccount: Account | undefined;

  /** Kills the app and opens its stored session again, without any request. */
  const relaunch = async (): Promise<Account> => {
    currentAccount?.disconnect();
    disk.killProcess();
    const session = await readStoredSession(fakeDevice.secureStore);
    if (!session) throw new Error("relaunch was called before signIn");
    currentAccount = await createAccount(
      dependencies,
      session,
      await openAccountDatabase(dependencies, session),
    );
    return currentAccount;
  };

  /** Stores the session and completes the first pull. */
  const signIn = async (
    { email }: Pick<UserProfile, "email">,
    password = TEST_PASSWORD,
  ): Promise<Account> => {
    const { userId, companyId } = await auth.signIn(email, password);
    if (companyId === null) throw new Error(`The account "${email}" has no company claim`);
    await writeStoredSession(fakeDevice.secureStore, { userId, companyId, email });
    const account = await relaunch();
    await account.sync.pull();
    return account;
  };

  return {
    ...fakeDevice,
    dependencies,
    clock,
    disk,
    faults,
    signIn,
    relaunch,
    /** Sets how far the device's wall clock is ahead of the server's. */
    setClockOffset: (offsetMs: number): void => {
      clockOffsetMs = offsetMs;
    },
  };
};
