import type { FeatureRoutes } from "@/app/navigation/routes";

export const reportRoutes: FeatureRoutes<"Reports"> = { screens: {} };
