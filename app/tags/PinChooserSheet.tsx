import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/src/components/Sheet";
import { TAG_STATE_PRIORITIES } from "@/src/domain/tag";
import type { MapPin } from "@/src/types/map";

import { PagedRowGroup } from "./PagedRowGroup";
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

  return (
    <Sheet title={t("overlap", { count: pins.length })} onClose={() => onChoose()}>
      <PagedRowGroup
        items={[...pins].sort(comparePins)}
        rowCount={rowCount}
        renderRow={(pin) => (
          <TagRowById key={pin.id} tagId={pin.id} number={pin.number} onPress={() => onChoose(pin)} />
        )}
        moreLabel={t("overlapMore")}
        onShowMore={() => setRowCount(rowCount + PAGE_SIZE)}
      />
    </Sheet>
  );
};
