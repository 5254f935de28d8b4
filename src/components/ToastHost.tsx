import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import type { StatusAppearance } from "@/src/theme/statusAppearance";
import { TONE_COLORS } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface ToastCardProps extends StatusAppearance {
  text1?: string;
  isVisible: boolean;
}

const ToastCard = ({ text1, isVisible, tone, icon }: ToastCardProps): ReactElement | null => {
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  // The library renders its default toast, with no text, before the first one is shown.
  if (!text1) return null;
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors[TONE_COLORS[tone].foreground] }]}
    >
      <Icon name={icon} color="onPrimary" />
      <AppText variant="action" color="onPrimary" style={styles.message}>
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
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} swipeable={false} />;
};

const getStyles = createStyleFactory(({ spacing, radius, sizes, floatingShadow }) => ({
  card: {
    width: "93%",
    maxWidth: 440,
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    boxShadow: floatingShadow,
    // The toast covers the header, whose buttons must stay usable.
    pointerEvents: "none",
  },
  message: { flex: 1 },
}));
