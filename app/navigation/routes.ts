import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationOptions, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";

export type HomeTabParamList = {
  Timesheets: undefined;
  Inspections: undefined;
  Map: { tagId?: string } | undefined;
  Reports: undefined;
  Approvals: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  TimesheetWizard: { timesheetId?: string } | undefined;
  TimesheetDetail: { timesheetId: string };
  TimesheetCopy: { copyId: string };
  ApprovalDetail: { timesheetId: string };
  ApprovalResults: { timesheetIds: string[] };
  ScanTag: undefined;
  PickTag: undefined;
  InspectionForm: { inspectionId: string };
  InspectionResult: { inspectionId: string };
  InspectionDetail: { inspectionId: string };
  PayrollExport: { jobId: string | null; fromDate: string; toDate: string };
  TagLabels: { siteId: string; tagIds?: string[] };
  SiteMaps: undefined;
  Settings: undefined;
  UnsentItems: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof HomeTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

interface ScreenDefinition<Name extends keyof RootStackParamList> {
  component: ComponentType<RootScreenProps<Name>>;
  /** `presentation` is omitted because a native modal covers the app's sheets, dialogs and toasts on iOS. */
  options?: Omit<NativeStackNavigationOptions, "presentation">;
}

export type StackScreens = { [Name in keyof RootStackParamList]?: ScreenDefinition<Name> };

/** What one feature adds to the navigators. `tab` is required if, and only if, `TabName` is given. */
export type FeatureRoutes<TabName extends keyof HomeTabParamList | null = null> = {
  screens: StackScreens;
} & (TabName extends keyof HomeTabParamList ? { tab: ComponentType<TabScreenProps<TabName>> } : unknown);

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this declaration.
    interface RootParamList extends RootStackParamList {}
  }
}
