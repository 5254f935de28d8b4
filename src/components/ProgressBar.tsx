import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  /** Draws `max` separate segments. */
  isSegmented?: boolean;
}

/** Above this count, segments are narrower than the gaps between them. */
const MAX_SEGMENT_COUNT = 24;

export const ProgressBar = ({ label, value, max, isSegmented = false }: ProgressBarProps): ReactElement => {
  const styles = useStyles(getStyles);
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      {isSegmented && max <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.track, index < value && styles.fill]} />
        ))
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  bar: { flexDirection: "row", gap: spacing.xs },
  track: {
    flex: 1,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
    overflow: "hidden",
  },
  fill: { height: 5, backgroundColor: colors.primary },
}));
