import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { Sheet } from "@/src/components/Sheet";
import { type DateRange, getRangeRefusal, REPORT_MAX_DAY_COUNT } from "@/src/domain/reportRange";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";
import { useDependencies } from "@/src/hooks/useRuntime";

interface RangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

const RANGE_FIELDS = ["fromDate", "toDate"] as const;

export const RangeSheet = ({ initialRange, onApply, onClose }: RangeSheetProps): ReactElement => {
  const { t } = useTranslation("reports");
  const { formatDate } = useFormatters();
  const getReasonText = useReasonText();
  const { DatePicker } = useDependencies();
  const [range, setRange] = useState(initialRange);
  const [pickedField, setPickedField] = useState<keyof DateRange | null>(null);
  const refusal = getRangeRefusal(range);
  const swapAction = {
    label: t("range.swap"),
    onPress: () => setRange({ fromDate: range.toDate, toDate: range.fromDate }),
  };

  return (
    <Sheet
      title={t("range.custom")}
      subtitle={t("range.limit", { count: REPORT_MAX_DAY_COUNT })}
      onClose={onClose}
    >
      <RowGroup>
        {RANGE_FIELDS.map((field) => (
          <ListRow
            key={field}
            title={t(`range.${field}`)}
            subtitle={formatDate(range[field], "withYear")}
            leading={<IconSquare icon="calendar-outline" />}
            chevron="down"
            onPress={() => setPickedField(field)}
          />
        ))}
      </RowGroup>
      {refusal && (
        <Notice
          tone="danger"
          message={getReasonText(refusal)}
          action={refusal.code === "rangeReversed" ? swapAction : undefined}
        />
      )}
      <Button label={t("range.apply")} isDisabled={refusal !== null} onPress={() => onApply(range)} />
      {pickedField && (
        <DatePicker
          title={t(`range.${pickedField}`)}
          value={range[pickedField]}
          onSelect={(date) => {
            setRange({ ...range, [pickedField]: date });
            setPickedField(null);
          }}
          onCancel={() => setPickedField(null)}
        />
      )}
    </Sheet>
  );
};
