import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import type { StatusAppearance } from "@/src/theme/statusAppearance";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { IconSquare } from "./IconSquare";

interface ToastCardProps extends StatusAppearance {
  text1?: string;
  isVisible: boolean;
}

const ToastCard = ({ text1, isVisible, tone, icon }: ToastCardProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <IconSquare icon={icon} tone={tone} size="small" />
      <AppText variant="action" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} tone="success" icon="checkmark-circle" />,
  info: (params) => <ToastCard {...params} tone="info" icon="information-circle" />,
  error: (params) => <ToastCard {...params} tone="danger" icon="alert-circle" />,
};

export const ToastHost = (): ReactElement => {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
};

const getStyles = createStyleFactory(({ colors, spacing, radius, floatingShadow }) => ({
  card: {
    width: "92%",
    maxWidth: 440,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    // The toast covers the header, whose buttons must stay usable.
    pointerEvents: "none",
  },
  message: { flex: 1 },
}));
