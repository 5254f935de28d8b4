import { useSafeAreaFrame } from "react-native-safe-area-context";

import { sizes } from "./scales";

/** Measures the app's own frame, so it also holds in a tablet's split screen. */
export const useIsWideLayout = (): boolean => useSafeAreaFrame().width >= sizes.wideLayoutMinWidth;
