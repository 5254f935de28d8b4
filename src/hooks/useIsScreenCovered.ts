import { NavigationContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";

/** True while another screen or tab hides the caller's. Unlike `useIsFocused`, it also works outside a screen. */
export const useIsScreenCovered = (): boolean => {
  const navigation = use(NavigationContext);

  const subscribe = (onChange: () => void): (() => void) => {
    const subscriptions = [
      navigation?.addListener("focus", onChange),
      navigation?.addListener("blur", onChange),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  };
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
};
