import { useEffect, useState } from "react";

import { useDependencies } from "./useRuntime";

/** The device's time, refreshed at each interval and when the app returns to the foreground. */
export const useNow = (intervalMs: number): number => {
  const { clock, lifecycle } = useDependencies();
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    const refreshTime = (): void => setTime(clock.getTime());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = lifecycle.onChange(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return time;
};
