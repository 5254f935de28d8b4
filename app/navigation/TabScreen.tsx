import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SplitView } from "@/src/components/SplitView";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { TabHeader } from "./TabHeader";
import { getTabBarOffset, TAB_BAR_HEIGHT } from "./useTabBarInset";

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Fills the area under the header, with no padding. */
  children: ReactNode;
  /** Shown beside the header and the children in the wide layout. */
  detail?: ReactNode;
}

export const TabScreen = ({ title, subtitle, children, detail }: TabScreenProps): ReactElement => {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  // The side rail covers the left inset in the wide layout.
  const paddingLeft = isWideLayout ? 0 : insets.left;
  const content = (
    <>
      <TabHeader title={title} subtitle={subtitle} />
      <View style={styles.body}>{children}</View>
    </>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft, paddingRight: insets.right }]}>
      {detail === undefined ? content : <SplitView list={content} detail={detail} />}
      {!isWideLayout && (
        <View style={[styles.bottomMask, { height: getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT / 2 }]} />
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  // Keeps scrolled rows from showing between the floating tab bar and the screen's edge.
  bottomMask: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: colors.background },
}));
