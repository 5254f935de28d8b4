import type { FeatureRoutes } from "@/app/navigation/routes";

export const wizardRoutes: FeatureRoutes = { screens: {} };
