import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HoursFigure } from "@/src/components/HoursFigure";
import { ListRow } from "@/src/components/ListRow";
import { StatusPill } from "@/src/components/StatusPill";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { SheetSummary } from "@/src/services/reports/drillDown";

interface SheetRowProps {
  sheet: SheetSummary;
  onPress: (timesheetId: string) => void;
}

export const SheetRow = ({ sheet, onPress }: SheetRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormatters();
  const subtitle = `${formatDate(sheet.date)} · ${sheet.jobName}`;
  const statusText = t(`status.${sheet.status}`);
  return (
    <ListRow
      title={sheet.foremanName}
      subtitle={subtitle}
      accessibilityLabel={[sheet.foremanName, subtitle, formatHours(sheet.totalHours), statusText].join(", ")}
      trailing={
        <>
          <HoursFigure hours={sheet.totalHours} />
          <StatusPill status={sheet.status} />
        </>
      }
      onPress={() => onPress(sheet.id)}
    />
  );
};
