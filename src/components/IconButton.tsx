import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { IconName } from "@/src/theme/icons";
import type { ColorName } from "@/src/theme/palette";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: "surface" | "plain" | "tonal" | "outline";
  size?: "large" | "compact";
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = "surface",
  size = "compact",
  color = variant === "tonal" ? "onPrimaryTint" : "textPrimary",
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      <Icon name={icon} color={isDisabled ? "controlBorder" : color} />
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ colors, radius, sizes }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.control },
  compact: { width: sizes.target, height: sizes.target },
  large: { width: sizes.mainAction, height: sizes.mainAction },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  tonal: { backgroundColor: colors.primaryTint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
}));
