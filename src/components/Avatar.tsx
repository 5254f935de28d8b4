import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import { getInitials } from "@/src/utils/initials";

import { AppText } from "./AppText";

interface AvatarProps {
  name: string;
  size?: "medium" | "large";
}

export const Avatar = ({ name, size = "medium" }: AvatarProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View aria-hidden style={[styles.circle, styles[size]]}>
      <AppText variant={size === "large" ? "figure" : "label"} color="onPrimaryTint" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, radius }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  medium: { width: 40, height: 40 },
  large: { width: 56, height: 56 },
}));
