import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useIsLargeText } from "@/src/theme/useIsLargeText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: "forward" | "down";
  onPress?: () => void;
  /** Makes the whole row a checkbox. Pass a `CheckboxMark` as `leading` or `trailing`. */
  isChecked?: boolean;
  /** Highlights the row whose detail is open beside the list. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Turn off inside a padded card or a sheet. */
  isPadded?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const ListRow = ({
  title,
  subtitle,
  leading,
  trailing,
  chevron,
  onPress,
  isChecked,
  isSelected = false,
  isDisabled = false,
  isPadded = true,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  style,
}: ListRowProps): ReactElement => {
  const styles = useStyles(getStyles);
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isPadded && styles.padded, isSelected && styles.selected, style];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={isDisabled ? "textSecondary" : "textPrimary"}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {trailing && isLargeText ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {trailing && !isLargeText ? <View style={styles.trailing}>{trailing}</View> : null}
      {chevron && <Icon name={`chevron-${chevron}`} size={20} />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      aria-selected={isSelected || undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  padded: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
  stackedTrailing: { alignItems: "flex-start", gap: spacing.xs, paddingTop: spacing.xs },
  trailing: { maxWidth: "55%", alignItems: "flex-end", gap: spacing.xs },
}));
