import type { FeatureRoutes } from "@/app/navigation/routes";

export const approvalRoutes: FeatureRoutes<"Approvals"> = { screens: {} };
