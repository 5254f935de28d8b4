import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PagedRowGroup } from "@/app/tags/PagedRowGroup";
import { AppText } from "@/src/components/AppText";
import { IconSquare } from "@/src/components/IconSquare";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { SectionHeader } from "@/src/components/SectionHeader";
import { StatusPill } from "@/src/components/StatusPill";
import { MINUTE_MS } from "@/src/domain/dates";
import type { TagEventField } from "@/src/domain/tag";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { listTagHistory, type TagHistoryItem } from "@/src/services/tags";
import type { IconName } from "@/src/theme/icons";
import { spacing } from "@/src/theme/scales";

import { useTagValueText } from "../useTagValueText";

const PAGE_SIZE = 10;

const EVENT_ICONS: Record<TagEventField, IconName> = {
  created: "add",
  scaffoldType: "construct",
  size: "resize",
  description: "create",
  location: "move",
  status: "shield",
  failure: "warning",
};

const EventRow = ({ event }: { event: TagHistoryItem }): ReactElement => {
  const { t } = useTranslation("map");
  const { formatRecentTime } = useFormatters();
  const getValueText = useTagValueText();
  const now = useNow(MINUTE_MS);
  const { field, note } = event;
  const isValueChange = field !== "created" && field !== "failure";
  const isFailure = field === "failure" || (field === "status" && event.newValue === "failed");

  return (
    <View accessible style={styles.row}>
      <IconSquare icon={EVENT_ICONS[field]} tone={isFailure ? "danger" : "neutral"} size="small" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {isValueChange ? t(`history.changed.${field}`) : t(`history.${field}`)}
        </AppText>
        {isValueChange && (
          <>
            <AppText variant="secondary">
              {t("history.from", { value: getValueText(field, event.oldValue) })}
            </AppText>
            <AppText variant="secondary" color="textPrimary">
              {t("history.to", { value: getValueText(field, event.newValue) })}
            </AppText>
          </>
        )}
        {note !== "" && <AppText variant="secondary" color="textPrimary">{`“${note}”`}</AppText>}
        <AppText variant="secondary">{`${formatRecentTime(event.at, now)} · ${event.userName}`}</AppText>
        <Row isWrapping style={styles.origin}>
          <AppText variant="caption">
            {t("history.source", { source: t(`history.sources.${event.source}`) })}
          </AppText>
          {event.isUnsent && <StatusPill status="queued" label={t("notSent")} />}
        </Row>
      </View>
    </View>
  );
};

export const TagHistory = ({ tagId }: { tagId: string }): ReactElement => {
  const { t } = useTranslation("map");
  const hasPulled = useSyncState((state) => state.lastPullAt !== null);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const query = useLocalQueryWith({ keepPreviousData: true }, listTagHistory, { tagId, limit: rowCount + 1 });

  return (
    <>
      <SectionHeader title={t("history.title")} />
      <QueryBoundary query={query} skeletonRowCount={2}>
        {(events) => (
          <>
            {!hasPulled && <AppText variant="secondary">{t("history.incomplete")}</AppText>}
            {hasPulled && events.length === 0 && <AppText variant="secondary">{t("history.empty")}</AppText>}
            <PagedRowGroup
              items={events}
              rowCount={rowCount}
              renderRow={(event) => <EventRow key={event.id} event={event} />}
              moreLabel={t("history.showMore")}
              onShowMore={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          </>
        )}
      </QueryBoundary>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  origin: { alignItems: "center", justifyContent: "space-between", paddingTop: 2 },
});
