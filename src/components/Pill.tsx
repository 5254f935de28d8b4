import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/src/theme/icons";
import { TONE_COLORS, type Tone } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface PillProps {
  label: string;
  icon: IconName;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export const Pill = ({ label, icon, tone, style }: PillProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  // The outer row keeps the pill at its content's width in both row and column parents.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={14} color={foreground} />
        <AppText variant="pill" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const getStyles = createStyleFactory(({ spacing, radius }) => ({
  container: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
