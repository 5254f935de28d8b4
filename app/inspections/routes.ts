import type { FeatureRoutes } from "@/app/navigation/routes";

export const inspectionRoutes: FeatureRoutes<"Inspections"> = { screens: {} };
