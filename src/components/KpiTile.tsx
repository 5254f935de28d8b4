import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/src/theme/icons";
import type { Tone } from "@/src/theme/theme";
import { useIsLargeText } from "@/src/theme/useIsLargeText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconSquare } from "./IconSquare";

interface KpiTileProps {
  label: string;
  value: string | number;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
  isSelected?: boolean;
}

export const KpiTile = ({
  label,
  value,
  icon,
  tone,
  onPress,
  isSelected = false,
}: KpiTileProps): ReactElement => {
  const styles = useStyles(getStyles);
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.largeTextTile, isSelected && styles.selected]}
    >
      <IconSquare icon={icon} tone={tone} size="small" />
      <View>
        <AppText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="secondary">{label}</AppText>
      </View>
    </Card>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, sizes }) => ({
  tile: { flex: 1, padding: spacing.md, gap: spacing.xs },
  largeTextTile: { minWidth: sizes.largeTextMinWidth },
  selected: { borderColor: colors.primary },
}));
