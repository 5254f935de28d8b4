import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { RowGroup } from "@/src/components/GroupedRow";
import { Icon } from "@/src/components/Icon";
import { Row } from "@/src/components/Row";
import { SectionHeader } from "@/src/components/SectionHeader";
import type { HoursSplit, TimesheetChange } from "@/src/domain/timesheet";
import { useFormatters } from "@/src/hooks/useFormatters";
import { spacing } from "@/src/theme/scales";

import { useSplitFormatter } from "../useSplitFormatter";

const ChangeRow = ({ change }: { change: TimesheetChange }): ReactElement => {
  const { t } = useTranslation("timesheets");
  const formatters = useFormatters();
  const formatSplit = useSplitFormatter();
  const formatValue = (value: HoursSplit | string): string => {
    if (typeof value !== "string") return formatSplit(value);
    return change.kind === "date" ? formatters.formatDate(value) : value;
  };
  const name = change.kind === "date" || change.kind === "task" ? t(`changes.${change.kind}`) : change.name;
  const before = change.before === null ? t("changes.absent") : formatValue(change.before);
  const after = change.after === null ? t("changes.removed") : formatValue(change.after);

  return (
    <View accessible aria-label={t("changes.spoken", { name, before, after })} style={styles.row}>
      <AppText variant="rowTitle">{name}</AppText>
      <Row isWrapping style={styles.values}>
        <AppText variant="secondary">{before}</AppText>
        <Icon name="arrow-forward" size={16} color="textSecondary" />
        <AppText variant="label">{after}</AppText>
      </Row>
    </View>
  );
};

interface ChangesSectionProps {
  title: string;
  changes: TimesheetChange[];
}

export const ChangesSection = ({ title, changes }: ChangesSectionProps): ReactElement => {
  const { t } = useTranslation("timesheets");
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {changes.length === 0 && (
          <View style={styles.row}>
            <AppText color="textSecondary">{t("changes.none")}</AppText>
          </View>
        )}
        {changes.map((change, index) => (
          <ChangeRow key={index} change={change} />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { alignItems: "center", rowGap: 0 },
});
