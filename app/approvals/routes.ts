import type { FeatureRoutes } from "@/app/navigation/routes";

import { ApprovalDetail } from "./approval-detail";
import { ApprovalResults } from "./approval-results";
import { ApprovalsTab } from "./approvals-tab";

export const approvalRoutes: FeatureRoutes<"Approvals"> = {
  tab: ApprovalsTab,
  screens: { ApprovalDetail: { component: ApprovalDetail }, ApprovalResults: { component: ApprovalResults } },
};
