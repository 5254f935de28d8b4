import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { Sheet } from "@/src/components/Sheet";
import type { SheetSummary } from "@/src/services/reports/drillDown";

import { SheetRow } from "./SheetRow";

interface RowSheetListProps {
  title: string;
  sheets: SheetSummary[];
  onSelect: (timesheetId: string) => void;
  onClose: () => void;
}

const PAGE_SIZE = 25;

export const RowSheetList = ({ title, sheets, onSelect, onClose }: RowSheetListProps): ReactElement => {
  const { t } = useTranslation("reports");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextCount = Math.min(sheets.length - visibleCount, PAGE_SIZE);
  return (
    <Sheet title={title} subtitle={t("sheetCount", { count: sheets.length })} onClose={onClose}>
      <RowGroup>
        {sheets.slice(0, visibleCount).map((sheet) => (
          <SheetRow key={sheet.id} sheet={sheet} onPress={onSelect} />
        ))}
      </RowGroup>
      {nextCount > 0 && (
        <Button
          variant="tonal"
          label={t("sheetList.showMore", { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
};
