import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import type { HoursSplit } from "@/src/domain/timesheet";
import { useFormatters } from "@/src/hooks/useFormatters";

import { PAY_TYPES } from "./detail/timesheetText";

/** Above this text scale, a full label no longer fits a third of a phone's width. */
const MAX_FULL_LABEL_SCALE = 1.2;

export const HoursTiles = ({ hours }: { hours: HoursSplit }): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const labelGroup = useWindowDimensions().fontScale > MAX_FULL_LABEL_SCALE ? "hourTypesShort" : "hourTypes";
  return (
    <Row>
      {PAY_TYPES.map((payType) => (
        <ValueTile key={payType} label={t(`${labelGroup}.${payType}`)} value={formatNumber(hours[payType])} />
      ))}
    </Row>
  );
};
