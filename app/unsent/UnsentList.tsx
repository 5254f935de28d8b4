import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GroupedRow } from "@/src/components/GroupedRow";
import { SectionHeader } from "@/src/components/SectionHeader";
import type { UnsentCopy, UnsentItem } from "@/src/services/unsentItems";
import { spacing } from "@/src/theme/scales";

import { BlockedItemCard } from "./BlockedItemCard";
import { PendingItemRow } from "./PendingItemRow";
import { TimesheetCopyCard } from "./TimesheetCopyCard";

type ListEntry = { key: string } & (
  | { kind: "header"; section: "blocked" | "pending"; count: number }
  | { kind: "copy"; copy: UnsentCopy }
  | { kind: "blocked"; item: UnsentItem }
  | { kind: "pending"; item: UnsentItem; isFirst: boolean; isLast: boolean }
);

const prependHeader = (section: "blocked" | "pending", entries: ListEntry[]): ListEntry[] =>
  entries.length === 0 ? [] : [{ kind: "header", key: section, section, count: entries.length }, ...entries];

const buildEntries = (items: UnsentItem[], copies: UnsentCopy[]): ListEntry[] => {
  const blockedItems = items.filter((item) => item.state !== "pending");
  const pendingItems = items.filter((item) => item.state === "pending");
  return [
    ...prependHeader("blocked", [
      ...copies.map((copy): ListEntry => ({ kind: "copy", key: copy.id, copy })),
      ...blockedItems.map((item): ListEntry => ({ kind: "blocked", key: `blocked-${item.id}`, item })),
    ]),
    ...prependHeader(
      "pending",
      pendingItems.map((item, index) => ({
        kind: "pending",
        key: `pending-${item.id}`,
        item,
        isFirst: index === 0,
        isLast: index === pendingItems.length - 1,
      })),
    ),
  ];
};

interface UnsentListProps {
  items: UnsentItem[];
  copies: UnsentCopy[];
  notice: ReactElement | null;
}

export const UnsentList = ({ items, copies, notice }: UnsentListProps): ReactElement => {
  const { t } = useTranslation("sync");

  const renderEntry = ({ item: entry }: { item: ListEntry }): ReactElement => {
    switch (entry.kind) {
      case "header":
        return (
          <SectionHeader title={t(`sections.${entry.section}`)} count={entry.count} style={styles.spaced} />
        );
      case "copy":
        return (
          <View style={styles.spaced}>
            <TimesheetCopyCard copy={entry.copy} />
          </View>
        );
      case "blocked":
        // The key keeps a card's own state from being recycled into another item.
        return (
          <View style={styles.spaced}>
            <BlockedItemCard key={entry.key} item={entry.item} />
          </View>
        );
      case "pending":
        return (
          <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
            <PendingItemRow item={entry.item} />
          </GroupedRow>
        );
    }
  };

  return (
    <FlashList
      data={buildEntries(items, copies)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={notice && <View style={styles.spaced}>{notice}</View>}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  spaced: { paddingBottom: spacing.md },
});
