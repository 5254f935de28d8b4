import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { IconName } from "@/src/theme/icons";
import type { ColorName } from "@/src/theme/palette";
import { useTheme } from "@/src/theme/ThemeProvider";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = ({ name, size = 22, color = "textPrimary" }: IconProps): ReactElement => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
};
