import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { FLOATING_BUTTON_CLEARANCE } from "@/src/components/FloatingActionButton";
import { SectionHeader } from "@/src/components/SectionHeader";
import { MAX_SECTION_COUNT, type SummaryPage, type SummaryRow } from "@/src/database/timesheetSummaries";
import { useAccount } from "@/src/hooks/useAccount";
import { spacing } from "@/src/theme/scales";
import { useTheme } from "@/src/theme/ThemeProvider";

export const PAGE_SIZE = 40;

export interface SummaryRowItem<Key> {
  type: "row";
  sectionKey: Key;
  sheet: SummaryRow;
  isFirst: boolean;
  isLast: boolean;
}

type ListItem<Key> = SummaryRowItem<Key> | { type: "header"; sectionKey: Key; count: number };

interface SummaryListProps<Key> {
  page: SummaryPage<Key>;
  header: ReactElement | null;
  /** Replaces the rows when the page has none. */
  emptyState: ReactElement;
  getSectionTitle: (key: Key) => string;
  getSectionAction?: (key: Key) => { label: string; onPress: () => void } | undefined;
  renderRow: (item: SummaryRowItem<Key>) => ReactElement;
  /** Receives the row limit that adds one page. */
  onLoadMore: (rowLimit: number) => void;
}

const flattenSections = <Key,>({ sections }: SummaryPage<Key>): ListItem<Key>[] =>
  sections.flatMap(({ key: sectionKey, count, rows }): ListItem<Key>[] => [
    { type: "header", sectionKey, count },
    ...rows.map((sheet, index) => ({
      type: "row" as const,
      sectionKey,
      sheet,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);

export const formatCount = (count: number): string =>
  count < MAX_SECTION_COUNT ? String(count) : `${MAX_SECTION_COUNT - 1}+`;

/** A tab's sectioned, paged list of sheets, with pull to refresh. */
export const SummaryList = <Key extends string>(props: SummaryListProps<Key>): ReactElement => {
  const { page, header, emptyState, getSectionTitle, getSectionAction, renderRow, onLoadMore } = props;
  const { sync } = useAccount();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const contentStyle = {
    paddingHorizontal: spacing.lg,
    paddingBottom: useTabBarInset() + FLOATING_BUTTON_CLEARANCE * Math.max(1, fontScale),
  };
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = flattenSections(page);

  const refreshList = (): void => {
    setIsRefreshing(true);
    void Promise.allSettled([sync.sendNow(), sync.pull()]).then(() => setIsRefreshing(false));
  };
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.emptyContent, contentStyle]}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.type === "row" ? item.sheet.id : item.sectionKey)}
      getItemType={(item) => `${item.type}/${item.sectionKey}`}
      renderItem={({ item }) =>
        item.type === "row" ? (
          renderRow(item)
        ) : (
          <SectionHeader
            isInList
            title={`${getSectionTitle(item.sectionKey)} · ${formatCount(item.count)}`}
            action={getSectionAction?.(item.sectionKey)}
          />
        )
      }
      ListHeaderComponent={header}
      // Otherwise a sheet that arrives at the top is added above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => page.isFull && onLoadMore(items.length - page.sections.length + PAGE_SIZE)}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
};

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
