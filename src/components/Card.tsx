import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Turn off for children that reach the card's edges. */
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({
  children,
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement => {
  const styles = useStyles(getStyles);
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
