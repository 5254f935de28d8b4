import type { FeatureRoutes } from "@/app/navigation/routes";

export const timesheetRoutes: FeatureRoutes<"Timesheets"> = { screens: {} };
