import { act, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { AppRoot } from "@/app/app-root";
import type { UserProfile } from "@/src/domain/company";
import { createRuntime, type Runtime } from "@/src/services/runtime";
import type { Account } from "@/src/sync/account";

import { FakeMapView } from "./fakeMapView";
import { fakeViews } from "./fakeViews";
import { FOREMAN } from "./fixtures";
import { createTestDevice, type TestDevice } from "./testDevice";
import { createTestServer, type TestServer } from "./testServer";

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1194, height: 834 };

interface RenderAppOptions {
  server?: TestServer;
  device?: TestDevice;
  /** Null starts on whatever the device has stored: the sign-in screen for a new device. */
  user?: UserProfile | null;
  isTablet?: boolean;
  /** Runs after the first pull and before the app starts, for arranging local data or going offline. */
  beforeLaunch?: (account: Account, device: TestDevice) => unknown;
}

const runningRuntimes = new Set<Runtime>();

const stopRuntimes = () => {
  runningRuntimes.forEach((runtime) => runtime.session.stop());
  runningRuntimes.clear();
};

afterEach(stopRuntimes);

const launchApp = async (device: TestDevice) => {
  const dependencies = { ...device.dependencies, ...fakeViews, MapView: FakeMapView };
  // Sync and queries update the screens from their own timers, as on a phone, so no test can wrap them in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const runtime = createRuntime(dependencies);
  runningRuntimes.add(runtime);
  render(<AppRoot runtime={runtime} dependencies={dependencies} />);
  await screen.findAllByRole("heading");
  return runtime;
};

/** Mounts the whole app over real services and SQL, and resolves once its first screen is shown. */
export const renderApp = async ({
  server = createTestServer(),
  device = createTestDevice(server),
  user = FOREMAN,
  isTablet = false,
  beforeLaunch,
}: RenderAppOptions = {}) => {
  Dimensions.set({ window: { ...(isTablet ? TABLET_SIZE : PHONE_SIZE), scale: 2, fontScale: 1 } });
  if (user) {
    const account = await device.signIn(user);
    await beforeLaunch?.(account, device);
    account.disconnect();
  }
  let runtime = await launchApp(device);

  const getAccount = (): Account => {
    const session = runtime.sessionStore.getState();
    if (session.status !== "signedIn")
      throw new Error(`Expected session status "signedIn", got "${session.status}"`);
    return session.account;
  };

  /** The process ends first, so nothing that a screen does while it unmounts is saved. */
  const killApp = () => {
    runtime.session.stop();
    device.disk.killProcess();
    screen.unmount();
  };

  return {
    server,
    device,
    getAccount,
    killApp,
    relaunch: async () => {
      killApp();
      runtime = await launchApp(device);
    },
    setIsOnline: (isOnline: boolean) => act(async () => device.network.setIsOnline(isOnline)),
    /** Sends the outbox, lets the server process it, and pulls the result. */
    synchronize: () =>
      act(async () => {
        await getAccount().sync.sendNow();
        await server.runTriggers();
        await getAccount().sync.pull();
      }),
  };
};
