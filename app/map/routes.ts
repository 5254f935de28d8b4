import type { FeatureRoutes } from "@/app/navigation/routes";

import { MapTab } from "./map-tab";
import { SiteMapsScreen } from "./site-maps";

export const mapRoutes: FeatureRoutes<"Map"> = {
  tab: MapTab,
  screens: { SiteMaps: { component: SiteMapsScreen } },
};
