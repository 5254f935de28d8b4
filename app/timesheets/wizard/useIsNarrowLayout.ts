import { useWindowDimensions } from "react-native";

const REGULAR_PHONE_WIDTH = 380;

/** True on a small phone or with large text. The wizard then shortens its header and footer. */
export const useIsNarrowLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < REGULAR_PHONE_WIDTH;
};
