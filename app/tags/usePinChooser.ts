import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";
import type { MapPin } from "@/src/types/map";

/** A zoomed-out map can have hundreds of pins under one finger. */
const MAX_OPTION_COUNT = 30;

type ChoosePin = (pins: readonly MapPin[], pinIds: string[]) => Promise<MapPin | undefined>;

/** Resolves to the only pin under the finger, or asks which one the user means. */
export const usePinChooser = (): ChoosePin => {
  const { t } = useTranslation(["map", "common"]);
  const pickOption = useOptionPicker();

  return async (pins, pinIds) => {
    const touchedIds = new Set(pinIds);
    const touchedPins = pins.filter(({ id }) => touchedIds.has(id));
    const [firstPin] = touchedPins;
    if (!firstPin || touchedPins.length === 1) return firstPin;

    // Zooming cannot separate pins that share a position, so those are always all listed.
    const listedPins = touchedPins
      .filter(
        (pin, index) => index < MAX_OPTION_COUNT || (pin.lat === firstPin.lat && pin.lng === firstPin.lng),
      )
      .sort((left, right) => (left.number < right.number ? -1 : 1));
    return pickOption({
      title: t("overlap", { count: touchedPins.length }),
      message: listedPins.length < touchedPins.length ? t("overlapMore") : undefined,
      options: listedPins.map((pin) => ({
        label: `${pin.number} · ${t(`common:status.${pin.state}`)}`,
        icon: STATUS_APPEARANCES[pin.state].icon,
        value: pin,
      })),
    });
  };
};
