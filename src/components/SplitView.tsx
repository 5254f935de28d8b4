import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only in the wide layout. */
  detail: ReactNode;
}

export const SplitView = ({ list, detail }: SplitViewProps): ReactElement => {
  const styles = useStyles(getStyles);
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.container}>
      <View style={isWideLayout ? styles.sideList : styles.fullList}>{list}</View>
      {isWideLayout && <View style={styles.detail}>{detail}</View>}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  container: { flex: 1, flexDirection: "row" },
  fullList: { flex: 1 },
  sideList: { width: "46%", maxWidth: 400 },
  detail: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
