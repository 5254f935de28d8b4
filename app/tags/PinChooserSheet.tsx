import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { Sheet } from "@/src/components/Sheet";
import { TAG_STATE_PRIORITIES } from "@/src/domain/tag";
import type { MapPin } from "@/src/types/map";

import { TagRowById } from "./TagRowById";

/** A zoomed-out map can have hundreds of pins under one finger. */
const PAGE_SIZE = 20;

interface PinChooserSheetProps {
  pins: readonly MapPin[];
  /** Runs with no pin when the user closes the sheet. */
  onChoose: (pin?: MapPin) => void;
}

const comparePins = (left: MapPin, right: MapPin): number =>
  TAG_STATE_PRIORITIES[right.state] - TAG_STATE_PRIORITIES[left.state] ||
  (left.number < right.number ? -1 : 1);

export const PinChooserSheet = ({ pins, onChoose }: PinChooserSheetProps): ReactElement => {
  const { t } = useTranslation("map");
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const listedPins = [...pins].sort(comparePins).slice(0, rowCount);

  return (
    <Sheet title={t("overlap", { count: pins.length })} onClose={() => onChoose()}>
      <RowGroup>
        {listedPins.map((pin) => (
          <TagRowById key={pin.id} tagId={pin.id} number={pin.number} onPress={() => onChoose(pin)} />
        ))}
      </RowGroup>
      {pins.length > rowCount && (
        <Button variant="text" label={t("overlapMore")} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Sheet>
  );
};
