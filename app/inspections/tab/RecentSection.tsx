import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedRowGroup } from "@/app/tags/PagedRowGroup";
import { AppText } from "@/src/components/AppText";
import { ListRow } from "@/src/components/ListRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { SectionHeader } from "@/src/components/SectionHeader";
import { StatusPill } from "@/src/components/StatusPill";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { type InspectionListItem, listRecentInspections } from "@/src/services/inspections";

interface RecentSectionProps {
  siteId: string;
  now: number;
  selectedId: string | null;
  onSelect: (inspectionId: string) => void;
}

const PAGE_SIZE = 10;

export const RecentSection = ({ siteId, now, selectedId, onSelect }: RecentSectionProps): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const { formatRecentTime } = useFormatters();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const query = useLocalQueryWith({ keepPreviousData: true }, listRecentInspections, {
    siteId,
    limit: rowCount + 1,
  });

  const renderRow = ({ id, tagNumber, result, submittedAt, isUnsent }: InspectionListItem): ReactElement => {
    const time = formatRecentTime(submittedAt, now);
    const subtitle = isUnsent ? `${time} · ${t("notSent")}` : time;
    return (
      <ListRow
        key={id}
        title={tagNumber}
        subtitle={subtitle}
        trailing={<StatusPill status={result} />}
        isSelected={id === selectedId}
        accessibilityLabel={`${t("inspectionOf", { number: tagNumber })}, ${t(`common:status.${result}`)}, ${subtitle}`}
        onPress={() => onSelect(id)}
      />
    );
  };

  return (
    <>
      <SectionHeader title={t("tab.recent")} />
      <QueryBoundary query={query} skeletonRowCount={2}>
        {(rows) => (
          <>
            {rows.length === 0 && <AppText variant="secondary">{t("tab.noRecent")}</AppText>}
            <PagedRowGroup
              items={rows}
              rowCount={rowCount}
              renderRow={renderRow}
              moreLabel={t("tab.moreInspections")}
              onShowMore={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          </>
        )}
      </QueryBoundary>
    </>
  );
};
