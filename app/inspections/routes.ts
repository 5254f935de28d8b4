import type { FeatureRoutes } from "@/app/navigation/routes";

import { InspectionDetailScreen } from "./inspection-detail";
import { InspectionFormScreen } from "./inspection-form";
import { InspectionResultScreen } from "./inspection-result";
import { InspectionsTab } from "./inspections-tab";
import { PickTagScreen } from "./pick-tag";
import { ScanTagScreen } from "./scan-tag";

export const inspectionRoutes: FeatureRoutes<"Inspections"> = {
  tab: InspectionsTab,
  screens: {
    ScanTag: { component: ScanTagScreen, options: { animation: "slide_from_bottom" } },
    PickTag: { component: PickTagScreen },
    InspectionForm: { component: InspectionFormScreen },
    InspectionResult: { component: InspectionResultScreen },
    InspectionDetail: { component: InspectionDetailScreen },
  },
};
