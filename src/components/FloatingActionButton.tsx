import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { Button, type ButtonProps } from "./Button";

/** The extra bottom padding that a list needs to scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 68;

interface FloatingActionButtonProps extends Omit<ButtonProps, "style" | "size"> {
  /** The distance from the parent's bottom edge, in points. */
  bottomInset: number;
  isFullWidth?: boolean;
}

export const FloatingActionButton = ({
  bottomInset,
  isFullWidth = false,
  ...buttonProps
}: FloatingActionButtonProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View style={[styles.container, isFullWidth && styles.fullWidth, { bottom: bottomInset }]}>
      <Button {...buttonProps} style={styles.button} />
    </View>
  );
};

const getStyles = createStyleFactory(({ spacing, radius, floatingShadow }) => ({
  container: { position: "absolute", right: spacing.lg },
  fullWidth: { left: spacing.lg },
  button: { borderRadius: radius.card, paddingHorizontal: spacing.xl, boxShadow: floatingShadow },
}));
