import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/src/hooks/useFormatters";

import { AppText } from "./AppText";

interface HoursFigureProps {
  hours: number;
  /** 19, 22, 28 and 34 points. */
  variant?: "figure" | "heading" | "title" | "display";
}

const THIN_SPACE = "\u2009";

export const HoursFigure = ({ hours, variant = "figure" }: HoursFigureProps): ReactElement => {
  const { t } = useTranslation();
  const value = useFormatters().formatNumber(hours);
  return (
    <AppText variant={variant} isTabular aria-label={t("units.hoursSpoken", { count: hours, value })}>
      {value}
      <AppText variant="label" color="textSecondary">
        {THIN_SPACE + t("units.hourSymbol")}
      </AppText>
    </AppText>
  );
};
