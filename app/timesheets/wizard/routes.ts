import type { FeatureRoutes } from "@/app/navigation/routes";

import { TimesheetWizardScreen } from "./timesheet-wizard";

export const wizardRoutes: FeatureRoutes = {
  screens: { TimesheetWizard: { component: TimesheetWizardScreen } },
};
