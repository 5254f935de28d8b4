import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/src/theme/scales";

interface RowProps extends ViewProps {
  isWrapping?: boolean;
}

/** Lays out tiles, buttons or pills side by side with the standard gap. */
export const Row = ({ isWrapping = false, style, ...viewProps }: RowProps): ReactElement => (
  <View {...viewProps} style={[styles.row, isWrapping && styles.wrapping, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
});
