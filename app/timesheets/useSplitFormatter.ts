import { useTranslation } from "react-i18next";

import type { HoursSplit } from "@/src/domain/timesheet";
import { PAY_TYPES } from "@/src/domain/timesheetHours";
import { useFormatters } from "@/src/hooks/useFormatters";

/** Returns a function that formats a split as "8 reg, 2 OT", without its zero parts. */
export const useSplitFormatter = (): ((split: HoursSplit) => string) => {
  const { t } = useTranslation("timesheets");
  const { formatNumber } = useFormatters();
  return (split) =>
    PAY_TYPES.filter((payType) => split[payType] !== 0)
      .map((payType) => t(`split.${payType}`, { value: formatNumber(split[payType]) }))
      .join(", ") || t("split.none");
};
