import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import type { Site } from "@/src/domain/company";
import { getDistanceM } from "@/src/domain/location";
import { isInsideBounds } from "@/src/domain/siteBounds";
import type { Coordinates } from "@/src/domain/tag";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { MapPin } from "@/src/types/map";

import type { TagEditor } from "./useTagEditor";

export interface PinDrag {
  /** The pin that is being moved, at its dropped position while the confirmation is open. */
  pin: MapPin | null;
  startDrag: (pin: MapPin) => void;
  cancelDrag: () => void;
  /** Resolves to true if the user confirmed and the move was saved. */
  confirmDrop: (location: Coordinates) => Promise<boolean>;
}

export const usePinDrag = (site: Site, editor: TagEditor): PinDrag => {
  const { t } = useTranslation("map");
  const { formatNumber } = useFormatters();
  const confirm = useConfirm();
  const [pin, setPin] = useState<MapPin | null>(null);

  const confirmDrop = async (location: Coordinates): Promise<boolean> => {
    if (!pin) return false;
    const { id, number } = pin;
    setPin({ ...pin, ...location });
    const distanceText = t("move.confirmMessage", {
      distance: formatNumber(Math.round(getDistanceM(pin, location))),
    });
    const isConfirmed = await confirm({
      icon: "move",
      title: t("move.confirmTitle", { number }),
      message: isInsideBounds(location, site.bounds)
        ? distanceText
        : `${distanceText} ${t("picker.outside")}`,
      confirmLabel: t("move.confirm"),
    });
    const isMoved = isConfirmed && (await editor.saveEdit(id, { location }, t("move.done", { number })));
    setPin(null);
    return isMoved;
  };

  return { pin, startDrag: setPin, cancelDrag: () => setPin(null), confirmDrop };
};
