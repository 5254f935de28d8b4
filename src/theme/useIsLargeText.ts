import { useWindowDimensions } from "react-native";

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

/** True when the system's text size leaves no room for side-by-side content on a phone. */
export const useIsLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
