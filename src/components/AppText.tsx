import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { useTheme } from "@/src/theme/ThemeProvider";
import type { TextVariant } from "@/src/theme/typography";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  /** Gives all digits the same width, so numbers line up in columns. */
  isTabular?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ["secondary", "section", "caption"];
/** Large type scales less than body type, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.4, heading: 1.7 };
const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

export const AppText = ({
  variant = "body",
  color,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const { colors, typography } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "textPrimary";
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
};
