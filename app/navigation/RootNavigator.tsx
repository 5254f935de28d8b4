import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ComponentType, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { approvalRoutes } from "@/app/approvals/routes";
import { PhotoRecoveryHandler } from "@/app/inspections/photos/PhotoRecoveryHandler";
import { inspectionRoutes } from "@/app/inspections/routes";
import { mapRoutes } from "@/app/map/routes";
import { NotificationHandler } from "@/app/notifications/NotificationHandler";
import { reportRoutes } from "@/app/reports/routes";
import { SettingsScreen } from "@/app/settings/settings";
import { timesheetRoutes } from "@/app/timesheets/routes";
import { wizardRoutes } from "@/app/timesheets/wizard/routes";
import { UnsentItemsScreen } from "@/app/unsent/unsent-items";
import { SheetProvider } from "@/src/components/SheetProvider";
import type { Theme } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { HomeTabs } from "./HomeTabs";
import type { RootStackParamList, StackScreens } from "./routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS: StackScreens = {
  Home: { component: HomeTabs },
  Settings: { component: SettingsScreen },
  UnsentItems: { component: UnsentItemsScreen },
  ...timesheetRoutes.screens,
  ...wizardRoutes.screens,
  ...approvalRoutes.screens,
  ...inspectionRoutes.screens,
  ...mapRoutes.screens,
  ...reportRoutes.screens,
};

const createNavigationTheme = ({ scheme, colors }: Theme): NavigationTheme => ({
  ...(scheme === "dark" ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.danger,
  },
});

export const RootNavigator = (): ReactElement => {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} onReady={() => setIsReady(true)}>
      <SheetProvider>
        <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS).map(([name, { component, options }]) => (
            // Object.entries loses the pairing of a name and its props, which StackScreens has already checked.
            <Stack.Screen
              key={name}
              name={name as keyof RootStackParamList}
              component={component as ComponentType}
              options={isMotionReduced ? { ...options, animation: "fade" } : options}
            />
          ))}
        </Stack.Navigator>
      </SheetProvider>
      {isReady && <NotificationHandler />}
      {isReady && <PhotoRecoveryHandler />}
    </NavigationContainer>
  );
};
