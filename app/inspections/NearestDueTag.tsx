import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { SectionHeader } from "@/src/components/SectionHeader";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { findNearestDueTag } from "@/src/services/tags";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";

export const NearestDueTag = ({ tagId, now }: { tagId: string; now: number }): ReactElement => {
  const { t } = useTranslation("inspections");
  const { formatNumber } = useFormatters();
  const startInspection = useStartInspection();
  const query = useLocalQueryWith({ keepPreviousData: true }, findNearestDueTag, { tagId, now });

  return (
    <QueryBoundary query={query} skeletonRowCount={1}>
      {(tag) =>
        tag ? (
          <>
            <SectionHeader title={t("result.nearest")} />
            <Card>
              <ListRow
                isPadded={false}
                leading={<IconSquare {...STATUS_APPEARANCES.due} />}
                title={tag.number}
                subtitle={[t("result.distance", { distance: formatNumber(tag.distanceM) }), tag.description]
                  .filter(Boolean)
                  .join(" · ")}
              />
              <Button
                variant="tonal"
                label={t("result.inspect", { number: tag.number })}
                onPress={() => startInspection(tag.id, { replace: true })}
              />
            </Card>
          </>
        ) : (
          <Notice tone="neutral" icon="checkmark-circle" message={t("result.noneDue")} />
        )
      }
    </QueryBoundary>
  );
};
