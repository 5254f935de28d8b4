import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/src/theme/icons";
import type { Tone } from "@/src/theme/theme";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { IconSquare } from "./IconSquare";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export const EmptyState = ({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  style,
}: EmptyStateProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View style={[styles.container, style]}>
      <IconSquare icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: 340, gap: 10 },
  actions: { maxWidth: "100%", gap: spacing.sm },
}));
