import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { createRuntime } from "@/src/services/runtime";
import type { Dependencies } from "@/src/types/dependencies";

import { AppRoot } from "./app-root";

/** Call it while the entry module loads, because the system can start the background task with no screen. */
export const registerApp = (dependencies: Dependencies): void => {
  const runtime = createRuntime(dependencies);
  dependencies.backgroundScheduler.defineTask(runtime.runBackgroundSync);
  void preventAutoHideAsync();

  const App = (): ReactElement => <AppRoot runtime={runtime} dependencies={dependencies} />;
  registerRootComponent(App);
};
