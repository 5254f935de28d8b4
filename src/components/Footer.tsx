import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface FooterProps {
  children: ReactNode;
  isFullWidth?: boolean;
}

/** The bar that holds a screen's main action. Its children stack vertically. */
export const Footer = ({ children, isFullWidth = false }: FooterProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={[styles.content, !isFullWidth && styles.readableWidth]}>{children}</View>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, sizes }) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  readableWidth: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
}));
