import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/src/components/Chip";
import type { MapPin } from "@/src/types/map";

import { filterPins, TAG_FILTERS, type TagFilter } from "./tagFilters";

interface TagFilterChipsProps {
  /** Undefined while the site's pins load. */
  pins: readonly MapPin[] | undefined;
  filter: TagFilter;
  filters?: readonly TagFilter[];
  onChange: (filter: TagFilter) => void;
}

export const TagFilterChips = ({
  pins,
  filter,
  filters = TAG_FILTERS,
  onChange,
}: TagFilterChipsProps): ReactElement => {
  const { t } = useTranslation("map");
  const chips = filters.map((name) => ({ name, count: pins && filterPins(pins, name).length }));
  return (
    <ChipRow>
      {chips.map(({ name, count }) => (
        <Chip
          key={name}
          label={t(`filters.${name}`)}
          count={count}
          isSelected={name === filter}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
};
