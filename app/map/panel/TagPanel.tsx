import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { useTagDetail } from "@/app/tags/useTagQueries";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import { formatCoordinates } from "@/src/domain/tagChanges";
import { spacing } from "@/src/theme/scales";

import type { TagFormRequest } from "../forms/TagChangeForm";
import { TagActions } from "./TagActions";
import { TagHistory } from "./TagHistory";
import { TagInspections } from "./TagInspections";
import { TagSummarySection } from "./TagSummarySection";

export interface TagPanelProps {
  tagId: string;
  /** From a timesheet, the panel links to no other screen. */
  source: "map" | "timesheet";
  /** Runs after a release or a restore. */
  onChanged?: () => void;
  onOpenForm: (request: TagFormRequest) => void;
  onClose: () => void;
  /** Reports the height of the part above the history. */
  onSummaryLayout?: (event: LayoutChangeEvent) => void;
  onShowHistory?: () => void;
  /** The space between the summary and the history. */
  summaryGap?: number;
}

/** The content of the tag sheet on a phone, and of the side panel on a tablet. */
export const TagPanel = ({
  tagId,
  source,
  onChanged,
  onOpenForm,
  onClose,
  onSummaryLayout,
  onShowHistory,
  summaryGap = spacing.md,
}: TagPanelProps): ReactElement => {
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
              <>
                <TagSummarySection
                  detail={detail}
                  onOpenInspection={source === "map" ? openInspection : undefined}
                  onClose={onClose}
                />
                <TagActions
                  tag={detail.tag}
                  source={source}
                  onChanged={onChanged}
                  onOpenForm={onOpenForm}
                  onShowHistory={onShowHistory}
                />
              </>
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
              onPress={() => navigation.navigate("TagLabels", { siteId: tag.siteId, tagIds: [tag.id] })}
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
});
