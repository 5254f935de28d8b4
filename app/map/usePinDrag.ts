import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getDistanceM } from "@/src/domain/location";
import type { Coordinates } from "@/src/domain/tag";
import type { MapPin } from "@/src/types/map";

import type { TagEditor } from "./useTagEditor";

export interface PinDrag {
  /** The pin that is being moved, at the position where it was last dropped. */
  pin: MapPin | null;
  /** The distance from the tag's saved position, or null before the first drop. */
  distanceM: number | null;
  startDrag: (pin: MapPin) => void;
  dropPin: (point: Coordinates) => void;
  cancelDrag: () => void;
  confirmMove: () => Promise<void>;
}

/** A drop changes nothing until `confirmMove`, so the user can drag again or cancel. */
export const usePinDrag = (editor: TagEditor, onMoved: (pin: MapPin) => void): PinDrag => {
  const { t } = useTranslation("map");
  const [drag, setDrag] = useState<{ pin: MapPin; origin: Coordinates; isDropped: boolean } | null>(null);

  const confirmMove = async (): Promise<void> => {
    if (!drag) return;
    const { id, number, lat, lng } = drag.pin;
    if (!(await editor.saveEdit(id, { location: { lat, lng } }, t("move.done", { number })))) return;
    setDrag(null);
    onMoved(drag.pin);
  };

  return {
    pin: drag?.pin ?? null,
    distanceM: drag?.isDropped ? getDistanceM(drag.origin, drag.pin) : null,
    startDrag: (pin) => setDrag({ pin, origin: pin, isDropped: false }),
    dropPin: (point) => setDrag(drag && { ...drag, pin: { ...drag.pin, ...point }, isDropped: true }),
    cancelDrag: () => setDrag(null),
    confirmMove,
  };
};
