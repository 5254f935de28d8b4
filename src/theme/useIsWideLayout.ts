import { useWindowDimensions } from "react-native";

import { sizes } from "./scales";

/** Measures the app's window, so it also holds in a tablet's split screen. */
export const useIsWideLayout = (): boolean => useWindowDimensions().width >= sizes.wideLayoutMinWidth;
