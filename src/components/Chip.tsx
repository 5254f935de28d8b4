import type { ReactElement, ReactNode } from "react";
import { ScrollView, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/src/theme/icons";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  count?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  isDropdown?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export const Chip = ({
  label,
  onPress,
  count,
  isSelected = false,
  isDisabled = false,
  isDropdown = false,
  trailingIcon = isDropdown ? "chevron-down" : undefined,
  accessibilityLabel,
}: ChipProps): ReactElement => {
  const styles = useStyles(getStyles);
  const text = count === undefined ? label : `${label} ${count}`;
  const unselectedColor = isDisabled ? "textSecondary" : "textPrimary";
  const color = isSelected ? "onPrimary" : unselectedColor;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? text}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isDisabled && styles.disabled, isSelected && styles.selected]}
    >
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
};

interface ChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls horizontally. It extends over its parent's 16-point gutter, so chips scroll to the screen's edge. */
export const ChipRow = ({ children, style }: ChipRowProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  chip: {
    maxWidth: 280,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { backgroundColor: colors.surfaceInset },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
