import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import { type DateRange, getPresetRange, RANGE_PRESETS, type RangePreset } from "@/src/domain/reportRange";
import { useProfile } from "@/src/hooks/useProfile";

import { RangeSheet } from "./RangeSheet";

interface RangePicker {
  range: DateRange;
  pickRange: () => Promise<void>;
  /** Render it: it is the custom range's sheet while that is open. */
  rangeSheet: ReactNode;
}

/** A preset follows the date, so "Today" is still today after midnight. */
export const useRangePicker = (defaultPreset: RangePreset, today: string): RangePicker => {
  const { t } = useTranslation("reports");
  const pickOption = useOptionPicker();
  const { company } = useProfile();
  const [userSelection, setSelection] = useState<RangePreset | DateRange | null>(null);
  const selection = userSelection ?? defaultPreset;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof selection === "string";
  const range = isPreset ? getPresetRange(selection, today, company.workweekStartDay) : selection;

  const pickRange = async (): Promise<void> => {
    const choice = await pickOption<RangePreset | "custom">({
      title: t("range.title"),
      options: [
        ...RANGE_PRESETS.map((preset) => ({ label: t(`range.presets.${preset}`), value: preset })),
        { label: t("range.custom"), value: "custom" },
      ],
      selectedValue: isPreset ? selection : "custom",
    });
    if (choice === "custom") setIsSheetOpen(true);
    else if (choice !== undefined) setSelection(choice);
  };

  const applyRange = (customRange: DateRange): void => {
    setSelection(customRange);
    setIsSheetOpen(false);
  };

  const rangeSheet = isSheetOpen && (
    <RangeSheet initialRange={range} onApply={applyRange} onClose={() => setIsSheetOpen(false)} />
  );
  return { range, pickRange, rangeSheet };
};
