import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { Logo } from "@/src/components/Logo";
import { useTheme } from "@/src/theme/ThemeProvider";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import type { HomeTabParamList } from "./routes";
import { TabBarItem } from "./TabBarItem";
import { getTabBarOffset, TAB_BAR_HEIGHT } from "./useTabBarInset";

const RAIL_WIDTH = 96;
const FULL_LABEL_MIN_WIDTH = 76;
/** In a lower window, as on a phone in landscape, the logo would push the fifth tab off the rail. */
const LOGO_MIN_WINDOW_HEIGHT = 500;

/** A floating bar on a phone and a side rail in the wide layout. */
export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null => {
  const styles = useStyles(getStyles);
  const { spacing } = useTheme();
  const isWideLayout = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const isCompact = width / state.routes.length < FULL_LABEL_MIN_WIDTH;

  const items = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const selectTab = (): void => {
      const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <TabBarItem
        key={route.key}
        name={route.name as keyof HomeTabParamList}
        isSelected={isSelected}
        badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
        isCompact={isCompact}
        onPress={selectTab}
        style={isWideLayout ? styles.railItem : [styles.barItem, isCompact && styles.compactBarItem]}
      />
    );
  });

  if (isWideLayout) {
    return (
      <View
        style={[
          styles.rail,
          { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top },
        ]}
      >
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.railContent}>
          {height >= LOGO_MIN_WINDOW_HEIGHT && <Logo size={44} />}
          <View role="tablist" style={styles.railItems}>
            {items}
          </View>
        </ScrollView>
      </View>
    );
  }
  // A tab hides the bar while its own bottom sheet is open.
  const barStyle = descriptors[state.routes[state.index]?.key ?? ""]?.options.tabBarStyle;
  if (StyleSheet.flatten(barStyle as StyleProp<ViewStyle>)?.display === "none") return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom: getTabBarOffset(insets.bottom),
          left: insets.left + spacing.sm,
          right: insets.right + spacing.sm,
        },
      ]}
    >
      {items}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, floatingShadow }) => ({
  bar: {
    position: "absolute",
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  barItem: { flexGrow: 1, flexBasis: 0 },
  compactBarItem: { flexBasis: "auto" },
  rail: { borderRightWidth: 1, borderRightColor: colors.divider, backgroundColor: colors.surface },
  railContent: { alignItems: "center", gap: spacing.xl, paddingVertical: spacing.sm },
  railItems: { alignSelf: "stretch", gap: spacing.xs },
  railItem: { height: TAB_BAR_HEIGHT },
}));
