import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/src/theme/icons";
import { radius } from "@/src/theme/scales";
import { TONE_COLORS, type Tone } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Icon } from "./Icon";

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: "small" | "medium" | "large";
}

const ICON_SIZES = { small: 18, medium: 22, large: 48 };

export const IconSquare = ({ icon, tone = "primary", size = "medium" }: IconSquareProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.square, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 44, height: 44, borderRadius: radius.iconSquare },
  large: { width: 96, height: 96, borderRadius: 28 },
});
