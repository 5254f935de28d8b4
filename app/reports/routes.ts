import type { FeatureRoutes } from "@/app/navigation/routes";

import { PayrollExportScreen } from "./payroll/payroll-export";
import { ReportsTab } from "./reports-tab";
import { TagLabelsScreen } from "./tag-labels";

export const reportRoutes: FeatureRoutes<"Reports"> = {
  tab: ReportsTab,
  screens: {
    PayrollExport: { component: PayrollExportScreen },
    TagLabels: { component: TagLabelsScreen },
  },
};
