import type { FeatureRoutes } from "@/app/navigation/routes";

export const mapRoutes: FeatureRoutes<"Map"> = { screens: {} };
