import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/src/theme/icons";
import type { ColorName } from "@/src/theme/palette";
import { useTheme } from "@/src/theme/ThemeProvider";
import { useIsLargeText } from "@/src/theme/useIsLargeText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "tonal" | "outline" | "text" | "danger" | "dangerTonal";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is 56 points high and `compact` is 48. */
  size?: "large" | "compact";
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onPrimary",
  tonal: "onPrimaryTint",
  outline: "textPrimary",
  text: "primary",
  danger: "onPrimary",
  dangerTonal: "danger",
};

export const Button = ({
  label,
  onPress,
  variant = "primary",
  size = variant === "text" ? "compact" : "large",
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = isDisabled ? "textSecondary" : LABEL_COLORS[variant];
  const iconSize = size === "large" ? 22 : 20;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== "text" && styles.disabled,
        isLargeText && variant !== "text" && styles.largeText,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={size === "large" ? "rowTitle" : "action"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: sizes.mainAction, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryTint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
  dangerTonal: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.surfaceInset, borderColor: colors.divider },
  largeText: { minWidth: sizes.largeTextMinWidth },
  label: { flexShrink: 1 },
}));
