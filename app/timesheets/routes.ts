import type { FeatureRoutes } from "@/app/navigation/routes";

import { TimesheetCopyScreen } from "./timesheet-copy";
import { TimesheetDetail } from "./timesheet-detail";
import { TimesheetsTab } from "./timesheets-tab";

export const timesheetRoutes: FeatureRoutes<"Timesheets"> = {
  tab: TimesheetsTab,
  screens: {
    TimesheetDetail: { component: TimesheetDetail },
    TimesheetCopy: { component: TimesheetCopyScreen },
  },
};
