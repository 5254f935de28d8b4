import { useWindowDimensions } from "react-native";

const MIN_HEIGHT_WITH_FOOTER = 740;
const MIN_HEIGHT_WITH_HEADER = 480;

interface KeypadLayout {
  isAtSide: boolean;
  replacesFooter: boolean;
  replacesHeader: boolean;
}

/** On a short window, or with large text, the open keypad displaces the bars so that its row stays in view. */
export const useKeypadLayout = (): KeypadLayout => {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(fontScale, 1);
  return {
    isAtSide: width > height,
    replacesFooter: scaledHeight < MIN_HEIGHT_WITH_FOOTER,
    replacesHeader: scaledHeight < MIN_HEIGHT_WITH_HEADER,
  };
};
