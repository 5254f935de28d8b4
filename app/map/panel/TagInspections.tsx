import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedRowGroup } from "@/app/tags/PagedRowGroup";
import { useIsConnected } from "@/app/tags/useIsConnected";
import { AppText } from "@/src/components/AppText";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { SectionHeader } from "@/src/components/SectionHeader";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import { StatusPill } from "@/src/components/StatusPill";
import { MINUTE_MS } from "@/src/domain/dates";
import type { Tag } from "@/src/domain/tag";
import { useAccount } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { fetchTagInspections, type InspectionListItem, listTagInspections } from "@/src/services/inspections";

const PAGE_SIZE = 5;

interface TagInspectionsProps {
  tag: Tag;
  onOpenInspection: (inspectionId: string) => void;
}

export const TagInspections = ({ tag, onOpenInspection }: TagInspectionsProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const account = useAccount();
  const isConnected = useIsConnected();
  const { formatRecentTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const query = useLocalQueryWith({ keepPreviousData: true }, listTagInspections, {
    tagId: tag.id,
    limit: rowCount + 1,
  });
  const isInspected = tag.lastInspection !== null;
  // A pull brings only the user's own inspections. The others are stored locally by this download.
  const download = useQuery({
    queryKey: ["tagInspectionDownload", account.userId, tag.id, tag.lastInspection?.id],
    queryFn: () => fetchTagInspections(account, tag.id).then(() => true),
    enabled: isInspected && isConnected,
    staleTime: Infinity,
    retry: false,
  });

  const renderRow = ({
    id,
    result,
    submittedAt,
    inspectorName,
    isUnsent,
  }: InspectionListItem): ReactElement => {
    const time = formatRecentTime(submittedAt, now);
    const subtitle = isUnsent ? `${inspectorName} · ${t("notSent")}` : inspectorName;
    return (
      <ListRow
        key={id}
        title={time}
        subtitle={subtitle}
        trailing={<StatusPill status={result} />}
        accessibilityLabel={`${time}, ${t(`common:status.${result}`)}, ${subtitle}`}
        onPress={() => onOpenInspection(id)}
      />
    );
  };

  return (
    <>
      <SectionHeader title={t("inspections.title")} />
      <QueryBoundary query={query} skeletonRowCount={2}>
        {(rows) => (
          <>
            {rows.length === 0 && !isInspected && (
              <AppText variant="secondary">{t("inspections.empty")}</AppText>
            )}
            {rows.length === 0 && download.isFetching && <SkeletonRows rowCount={1} />}
            <PagedRowGroup
              items={rows}
              rowCount={rowCount}
              renderRow={renderRow}
              moreLabel={t("inspections.showMore")}
              onShowMore={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          </>
        )}
      </QueryBoundary>
      {isInspected && !isConnected && !download.isSuccess && (
        <Notice tone="neutral" icon="cloud-offline" message={t("inspections.offline")} />
      )}
      {isConnected && download.isError && (
        <Notice
          tone="warning"
          message={t("inspections.fetchFailed")}
          action={{ label: t("common:actions.retry"), onPress: () => download.refetch() }}
        />
      )}
    </>
  );
};
