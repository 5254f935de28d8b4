import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/src/theme/useIsLargeText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";

interface ValueTileProps {
  label: string;
  value: string;
}

/** A read-only value. Tiles in a `Row` share its width equally. */
export const ValueTile = ({ label, value }: ValueTileProps): ReactElement => {
  const styles = useStyles(getStyles);
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isLargeText && styles.largeTextTile]}
    >
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="rowTitle">{value}</AppText>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes }) => ({
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.iconSquare,
    backgroundColor: colors.surfaceInset,
  },
  largeTextTile: { minWidth: sizes.largeTextMinWidth },
}));
