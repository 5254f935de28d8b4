import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SplitView } from "@/src/components/SplitView";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { TabHeader } from "./TabHeader";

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
  // The side rail covers the left inset in the wide layout.
  const paddingLeft = useIsWideLayout() ? 0 : insets.left;
  const content = (
    <>
      <TabHeader title={title} subtitle={subtitle} />
      <View style={styles.body}>{children}</View>
    </>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft, paddingRight: insets.right }]}>
      {detail === undefined ? content : <SplitView list={content} detail={detail} />}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
