import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/src/theme/icons";
import { TONE_COLORS, type Tone } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  primary: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

export const Notice = ({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        role={tone === "danger" ? "alert" : undefined}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={icon} size={20} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="action" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="action" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ spacing, radius }) => ({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 220, flexDirection: "row", gap: 10, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
  action: { alignItems: "flex-end", justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
}));
