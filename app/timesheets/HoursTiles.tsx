import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import type { HoursSplit } from "@/src/domain/timesheet";
import { PAY_TYPES } from "@/src/domain/timesheetHours";
import { useFormatters } from "@/src/hooks/useFormatters";

/** Below this window width, at the default text size, a full label does not fit its tile. */
const MIN_FULL_LABEL_WIDTH = 350;

export const HoursTiles = ({ hours }: { hours: HoursSplit }): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const labelGroup = width / fontScale < MIN_FULL_LABEL_WIDTH ? "hourTypesShort" : "hourTypes";
  return (
    <Row>
      {PAY_TYPES.map((payType) => (
        <ValueTile key={payType} label={t(`${labelGroup}.${payType}`)} value={formatNumber(hours[payType])} />
      ))}
    </Row>
  );
};
