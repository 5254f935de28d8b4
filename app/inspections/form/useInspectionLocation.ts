import { useState } from "react";
import { useStore } from "zustand";

import type { InspectionLocation } from "@/src/domain/inspection";
import { listLocationWarnings, type LocationWarning } from "@/src/domain/location";

import type { FormStore } from "./formStore";
import type { LocationTracker, TrackerState } from "./locationTracker";

export interface LocationChoice {
  status: TrackerState["status"];
  /** The manual pin if there is one, or else the best fix. */
  location: InspectionLocation | null;
  warnings: LocationWarning[];
  /** False without a location, and while a fix has a warning that the inspector has not accepted. */
  isConfirmed: boolean;
  acceptWarnings: () => void;
}

export const useInspectionLocation = (store: FormStore, tracker: LocationTracker): LocationChoice => {
  const { status, fix } = useStore(tracker);
  const manualLocation = useStore(store, (state) => state.manualLocation);
  const tagPosition = useStore(store, ({ draft }) => draft.tagPosition);
  const [acceptedKinds, setAcceptedKinds] = useState<LocationWarning["kind"][]>([]);

  const location: InspectionLocation | null =
    manualLocation ??
    (fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, locationSource: "gps" });
  const warnings = location ? listLocationWarnings(location, tagPosition) : [];
  const areWarningsAccepted = warnings.every(({ kind }) => acceptedKinds.includes(kind));
  return {
    status,
    location,
    warnings,
    isConfirmed: manualLocation !== null || (location !== null && areWarningsAccepted),
    acceptWarnings: () => setAcceptedKinds(warnings.map(({ kind }) => kind)),
  };
};
