import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { TagStatusPill } from "@/app/tags/TagStatusPill";
import { useTagDetail } from "@/app/tags/useTagQueries";
import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { IconButton } from "@/src/components/IconButton";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import type { Site } from "@/src/domain/company";
import { formatCoordinates } from "@/src/domain/tagChanges";
import type { TagDetail } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";

import { TagActions } from "./TagActions";
import { TagCondition } from "./TagCondition";
import { TagConflictCard } from "./TagConflictCard";
import { TagHistory } from "./TagHistory";
import { TagInspections } from "./TagInspections";
import { useTagValueText } from "./useTagValueText";

export interface TagPanelProps {
  tagId: string;
  site: Site;
  /** From a timesheet, the panel links to no other screen. */
  source: "map" | "timesheet";
  onChanged?: () => void;
  onClose: () => void;
  /** Reports the height of the part above the history. */
  onSummaryLayout?: (event: LayoutChangeEvent) => void;
  onShowHistory?: () => void;
  /** The space between the summary and the history. */
  summaryGap?: number;
}

const TagSummarySection = ({
  detail,
  onOpenInspection,
  site,
  source,
  onChanged,
  onClose,
  onShowHistory,
}: TagPanelProps & {
  detail: TagDetail;
  onOpenInspection?: (inspectionId: string) => void;
}): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const getValueText = useTagValueText();
  const { tag } = detail;
  return (
    <>
      <Row>
        <View style={styles.heading}>
          <Row isWrapping style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              {tag.number}
            </AppText>
            <TagStatusPill state={detail.state} />
          </Row>
          {tag.description !== "" && <AppText variant="secondary">{tag.description}</AppText>}
        </View>
        <IconButton icon="close" label={t("common:actions.close")} onPress={onClose} />
      </Row>
      <TagConflictCard tagId={tag.id} />
      <Row>
        <ValueTile label={t("fields.scaffoldType")} value={getValueText("scaffoldType", tag.scaffoldType)} />
        <ValueTile label={t("fields.size")} value={getValueText("size", tag.size)} />
      </Row>
      <TagCondition detail={detail} onOpenInspection={onOpenInspection} />
      <TagActions tag={tag} site={site} source={source} onChanged={onChanged} onShowHistory={onShowHistory} />
    </>
  );
};

/** The content of the tag sheet on a phone, and of the side panel on a tablet. */
export const TagPanel = (props: TagPanelProps): ReactElement => {
  const { tagId, site, source, onClose, onSummaryLayout, summaryGap = spacing.md } = props;
  const { t } = useTranslation(["map", "common"]);
  const navigation = useNavigation();
  const query = useTagDetail(tagId);
  const tag = query.data?.tag;
  const openInspection = (inspectionId: string): void =>
    navigation.navigate("InspectionDetail", { inspectionId });

  return (
    <View
      role="dialog"
      aria-label={tag && t("tagTitle", { number: tag.number })}
      style={[styles.panel, { gap: summaryGap }]}
    >
      <View style={styles.section} onLayout={(event) => !query.isPending && onSummaryLayout?.(event)}>
        <QueryBoundary query={query} skeletonRowCount={3}>
          {(detail) =>
            detail ? (
              <TagSummarySection
                {...props}
                detail={detail}
                onOpenInspection={source === "map" ? openInspection : undefined}
              />
            ) : (
              <EmptyState
                icon="pricetag-outline"
                title={t("tagMissing.title")}
                message={t("tagMissing.message")}
                action={{ label: t("common:actions.close"), variant: "tonal", onPress: onClose }}
              />
            )
          }
        </QueryBoundary>
      </View>
      {tag && (
        <View style={styles.section}>
          <TagHistory tagId={tag.id} />
          {source === "map" && <TagInspections tag={tag} onOpenInspection={openInspection} />}
          <Row>
            <ValueTile label={t("fields.location")} value={formatCoordinates(tag)} />
          </Row>
          {source === "map" && !tag.isReleased && (
            <Button
              variant="outline"
              size="compact"
              icon="qr-code-outline"
              label={t("printLabel")}
              onPress={() => navigation.navigate("TagLabels", { siteId: site.id, tagIds: [tag.id] })}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg },
  section: { gap: spacing.md },
  heading: { flex: 1, justifyContent: "center", gap: 2 },
  titleRow: { alignItems: "center", rowGap: 2 },
});
