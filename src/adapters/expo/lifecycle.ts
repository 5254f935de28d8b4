import { AppState } from "react-native";

import type { AppLifecycle } from "@/src/types/device";

export const appLifecycle: AppLifecycle = {
  onChange: (handler) => {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is `inactive` behind a permission prompt, while the app keeps running.
      if (state === "active" || state === "background") handler(state === "active");
    });
    return () => subscription.remove();
  },
};
