import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSplitFormatter } from "@/app/timesheets/useSplitFormatter";
import { Avatar } from "@/src/components/Avatar";
import { GroupedRow } from "@/src/components/GroupedRow";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { SectionHeader } from "@/src/components/SectionHeader";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { ForemanGap, PayrollPreview, PayrollSheet } from "@/src/services/reports/payrollPreview";
import { spacing } from "@/src/theme/scales";

import { formatWeekdayRuns } from "../formatDateRuns";
import { SheetRow } from "../SheetRow";

type Section = "mismatches" | "unapproved" | "gaps";

type CheckItem = { key: string; section: Section } & (
  { count: number } | { entry: PayrollSheet | ForemanGap; isFirst: boolean; isLast: boolean }
);

const listSectionItems = (section: Section, entries: (PayrollSheet | ForemanGap)[]): CheckItem[] => {
  if (entries.length === 0) return [];
  const rowItems = entries.map((entry, index) => ({
    key: `${section}/${"id" in entry ? entry.id : entry.foremanId}`,
    section,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ key: section, section, count: entries.length }, ...rowItems];
};

const MismatchNotice = ({ sheet }: { sheet: PayrollSheet }): ReactElement => {
  const { t } = useTranslation("reports");
  const formatSplit = useSplitFormatter();
  const lines = sheet.mismatches.map(({ name, actual, expected }) =>
    actual && expected
      ? t("payroll.mismatch", { name, actual: formatSplit(actual), expected: formatSplit(expected) })
      : name,
  );
  return <Notice tone="warning" message={lines.join("\n")} style={styles.mismatch} />;
};

interface PayrollChecksProps {
  preview: PayrollPreview;
  /** False while the device may lack the server's newest sheets, so an empty list proves nothing. */
  isCurrent: boolean;
  header: ReactNode;
}

/** What to look at before exporting, most serious first. */
export const PayrollChecks = ({ preview, isCurrent, header }: PayrollChecksProps): ReactElement => {
  const { t } = useTranslation("reports");
  const formatters = useFormatters();
  const navigation = useNavigation();
  const items = [
    ...listSectionItems("mismatches", preview.mismatchedSheets),
    ...listSectionItems("unapproved", preview.unapprovedSheets),
    ...listSectionItems("gaps", preview.gaps),
  ];

  const renderItem = ({ item }: { item: CheckItem }): ReactElement => {
    if ("count" in item)
      return <SectionHeader isInList title={t(`payroll.${item.section}`)} count={item.count} />;
    const { entry } = item;
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        {"id" in entry ? (
          <>
            <SheetRow
              sheet={entry}
              onPress={(timesheetId) => navigation.navigate("TimesheetDetail", { timesheetId })}
            />
            {item.section === "mismatches" && <MismatchNotice sheet={entry} />}
          </>
        ) : (
          <ListRow
            leading={<Avatar name={entry.foremanName} />}
            title={entry.foremanName}
            subtitle={formatWeekdayRuns(formatters, entry.dates)}
          />
        )}
      </GroupedRow>
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ("count" in item ? "header" : item.section)}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isCurrent && items.length === 0 && preview.approvedSheets.length > 0 && (
            <Notice tone="success" message={t("payroll.ready")} />
          )}
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  mismatch: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
