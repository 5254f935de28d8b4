import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/src/theme/scales";
import { useIsLargeText } from "@/src/theme/useIsLargeText";

interface RowProps extends ViewProps {
  isWrapping?: boolean;
}

/** Lays out tiles, buttons or pills side by side with the standard gap. It always wraps at large text sizes. */
export const Row = ({ isWrapping = false, style, ...viewProps }: RowProps): ReactElement => {
  const isLargeText = useIsLargeText();
  return <View {...viewProps} style={[styles.row, (isWrapping || isLargeText) && styles.wrapping, style]} />;
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
});
