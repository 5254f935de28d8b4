import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { RowGroup } from "@/src/components/GroupedRow";
import { SectionHeader } from "@/src/components/SectionHeader";
import { StatusPill } from "@/src/components/StatusPill";
import type { InspectionItem } from "@/src/domain/inspection";
import { spacing } from "@/src/theme/scales";

import { PhotoStrip } from "../photos/PhotoStrip";

const AnswerRow = ({ item }: { item: InspectionItem }): ReactElement => {
  const { t } = useTranslation("inspections");
  return (
    <View style={styles.row}>
      <View accessible>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.text}>
            {item.text}
          </AppText>
          <StatusPill status={item.answer} label={t(`answers.${item.answer}`)} />
        </View>
        {item.hint !== "" && <AppText variant="secondary">{item.hint}</AppText>}
        {item.isBulkPass && <AppText variant="caption">{t("detail.bulkPass")}</AppText>}
      </View>
      {item.note !== "" && <AppText selectable>{item.note}</AppText>}
      {item.photoIds.length > 0 && <PhotoStrip itemText={item.text} photoIds={item.photoIds} />}
    </View>
  );
};

export const AnswerSections = ({ items }: { items: InspectionItem[] }): ReactElement[] =>
  [...new Set(items.map(({ section }) => section))].map((section) => (
    <Fragment key={section}>
      <SectionHeader title={section} />
      <RowGroup>
        {items
          .filter((item) => item.section === section)
          .map((item) => (
            <AnswerRow key={item.itemId} item={item} />
          ))}
      </RowGroup>
    </Fragment>
  ));

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
