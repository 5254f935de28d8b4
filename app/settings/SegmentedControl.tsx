import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import type { IconName } from "@/src/theme/icons";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "textPrimary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="action" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minWidth: "33%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
