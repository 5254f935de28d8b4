import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import type { IconName } from "@/src/theme/icons";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import type { HomeTabParamList } from "./routes";

const TAB_ICONS: Record<keyof HomeTabParamList, { selected: IconName; unselected: IconName }> = {
  Timesheets: { selected: "time", unselected: "time-outline" },
  Inspections: { selected: "shield-checkmark", unselected: "shield-checkmark-outline" },
  Map: { selected: "map", unselected: "map-outline" },
  Reports: { selected: "bar-chart", unselected: "bar-chart-outline" },
  Approvals: { selected: "checkmark-done-circle", unselected: "checkmark-done-circle-outline" },
};

const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  name: keyof HomeTabParamList;
  isSelected: boolean;
  badgeCount: number;
  /** Uses a smaller label, so that five tabs fit a narrow phone. */
  isCompact: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const TabBarItem = ({
  name,
  isSelected,
  badgeCount,
  isCompact,
  onPress,
  style,
}: TabBarItemProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? "primary" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t("tabWithBadge", { name: label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name][isSelected ? "selected" : "unselected"]} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ colors, radius }) => ({
  item: { alignItems: "center", justifyContent: "center", gap: 2 },
  indicator: {
    width: 52,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  label: { letterSpacing: -0.2 },
  compactLabel: { fontSize: 10.5 },
  badge: {
    position: "absolute",
    top: -3,
    right: 0,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
