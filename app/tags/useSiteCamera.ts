import { useState } from "react";

import type { Site } from "@/src/domain/company";
import type { CameraTarget, MapPadding } from "@/src/types/map";

import { createSiteTarget } from "./cameraTargets";

/** Holds the camera's target, which starts as the whole site and returns to it when the site changes. */
export const useSiteCamera = (
  site: Site,
  padding: MapPadding,
): [CameraTarget, (target: CameraTarget) => void] => {
  const [camera, setCamera] = useState({ siteId: site.id, target: createSiteTarget(site, padding) });
  if (camera.siteId !== site.id) setCamera({ siteId: site.id, target: createSiteTarget(site, padding) });
  return [camera.target, (target) => setCamera({ siteId: site.id, target })];
};
