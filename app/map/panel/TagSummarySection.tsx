import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TagStatusPill } from "@/app/tags/TagStatusPill";
import { AppText } from "@/src/components/AppText";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { TagDetail } from "@/src/services/tags";

import { TagConflictCard } from "../TagConflictCard";
import { useTagValueText } from "../useTagValueText";
import { TagCondition } from "./TagCondition";

interface TagSummarySectionProps {
  detail: TagDetail;
  onOpenInspection?: (inspectionId: string) => void;
  onClose: () => void;
}

export const TagSummarySection = ({
  detail,
  onOpenInspection,
  onClose,
}: TagSummarySectionProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const getValueText = useTagValueText();
  const { tag, state } = detail;
  // The panel opens without taking the screen reader's focus.
  useAnnouncement(t("tagTitle", { number: tag.number }));

  return (
    <>
      <Row style={styles.header}>
        <View style={styles.heading}>
          <Row isWrapping style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              {tag.number}
            </AppText>
            <TagStatusPill state={state} />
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
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexWrap: "nowrap" },
  heading: { flex: 1, justifyContent: "center", gap: 2 },
  titleRow: { alignItems: "center", rowGap: 2 },
});
