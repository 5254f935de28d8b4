import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { approvalRoutes } from "@/app/approvals/routes";
import { inspectionRoutes } from "@/app/inspections/routes";
import { mapRoutes } from "@/app/map/routes";
import { reportRoutes } from "@/app/reports/routes";
import { timesheetRoutes } from "@/app/timesheets/routes";
import { isApprover, isFieldUser } from "@/src/domain/permissions";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useProfile } from "@/src/hooks/useProfile";
import { countPendingApprovals } from "@/src/services/approvals";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import type { HomeTabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<HomeTabParamList>();

export const HomeTabs = (): ReactElement => {
  const { user } = useProfile();
  const isWideLayout = useIsWideLayout();
  const { data: pendingCount } = useLocalQueryWith(
    { enabled: isApprover(user) },
    countPendingApprovals,
    null,
  );

  return (
    <Tab.Navigator
      initialRouteName={isApprover(user) && !isFieldUser(user) ? "Approvals" : "Timesheets"}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? "left" : "bottom" }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Timesheets" component={timesheetRoutes.tab} />
      <Tab.Screen name="Inspections" component={inspectionRoutes.tab} />
      <Tab.Screen name="Map" component={mapRoutes.tab} />
      <Tab.Screen name="Reports" component={reportRoutes.tab} />
      {isApprover(user) && (
        <Tab.Screen name="Approvals" component={approvalRoutes.tab} options={{ tabBarBadge: pendingCount }} />
      )}
    </Tab.Navigator>
  );
};
