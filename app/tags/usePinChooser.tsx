import { type ReactNode, useState } from "react";

import type { MapPin } from "@/src/types/map";

import { PinChooserSheet } from "./PinChooserSheet";

interface PinChooser {
  /** Resolves to the only pin under the finger, to the one that the user picks, or to undefined. */
  choosePin: (pins: readonly MapPin[], pinIds: string[]) => Promise<MapPin | undefined>;
  /** The caller renders it. It is null unless a choice is open. */
  chooserSheet: ReactNode;
}

export const usePinChooser = (): PinChooser => {
  const [request, setRequest] = useState<{ pins: MapPin[]; resolve: (pin?: MapPin) => void } | null>(null);

  const choosePin: PinChooser["choosePin"] = async (pins, pinIds) => {
    const touchedIds = new Set(pinIds);
    const touchedPins = pins.filter(({ id }) => touchedIds.has(id));
    if (touchedPins.length <= 1) return touchedPins[0];
    return new Promise((resolve) => setRequest({ pins: touchedPins, resolve }));
  };

  const handleChoice = (pin?: MapPin): void => {
    setRequest(null);
    request?.resolve(pin);
  };

  return {
    choosePin,
    chooserSheet: request && <PinChooserSheet pins={request.pins} onChoose={handleChoice} />,
  };
};
