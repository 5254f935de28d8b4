import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Touchable } from "@/src/components/Touchable";
import type { TagSummary } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";

import { TagStatusPill } from "./TagStatusPill";
import { useScaffoldTypeName } from "./useScaffoldTypeName";

interface TagRowProps {
  tag: Pick<TagSummary, "number" | "state" | "scaffoldType" | "description" | "hasUnsentChanges">;
  onPress: () => void;
  /** Replaces the status pill. */
  trailing?: ReactNode;
}

export const TagRow = ({ tag, onPress, trailing }: TagRowProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const getTypeName = useScaffoldTypeName();
  const subtitle = [tag.description, getTypeName(tag.scaffoldType), tag.hasUnsentChanges && t("notSent")]
    .filter(Boolean)
    .join(" · ");
  return (
    <Touchable
      aria-label={`${tag.number}, ${t(`common:status.${tag.state}`)}, ${subtitle}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <AppText variant="rowTitle">{tag.number}</AppText>
        {trailing ?? <TagStatusPill state={tag.state} />}
      </View>
      <AppText variant="secondary" numberOfLines={2}>
        {subtitle}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
