import { useWindowDimensions } from "react-native";

const REGULAR_PHONE_WIDTH = 380;

/** True on a small phone, where the wizard shortens its header and footer to leave room for the grid. */
export const useIsNarrowLayout = (): boolean => useWindowDimensions().width < REGULAR_PHONE_WIDTH;
