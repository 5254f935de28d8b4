import type { TFunction } from "i18next";

import type { HoursSplit } from "@/src/domain/timesheet";
import { PAY_TYPES } from "@/src/domain/timesheetHours";
import type { Formatters } from "@/src/utils/formatters";

export const joinParts = (parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(" · ");

/** Formats a split as "8 reg, 2 OT", without its zero parts. */
export const formatSplit = (
  t: TFunction<"timesheets">,
  { formatNumber }: Formatters,
  split: HoursSplit,
): string =>
  PAY_TYPES.filter((payType) => split[payType] !== 0)
    .map((payType) => t(`split.${payType}`, { value: formatNumber(split[payType]) }))
    .join(", ") || t("split.none");
