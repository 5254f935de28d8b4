import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

export const TAB_BAR_HEIGHT = 68;

/** The distance from the screen's bottom edge to the floating tab bar. */
export const getTabBarOffset = (bottomSafeAreaInset: number): number =>
  Math.max(bottomSafeAreaInset, spacing.md);

/** The bottom padding that keeps a tab's content clear of the floating tab bar, gap included. */
export const useTabBarInset = (): number => {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return isWideLayout
    ? insets.bottom + spacing.lg
    : getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT + spacing.md;
};
