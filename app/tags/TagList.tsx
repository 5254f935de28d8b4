import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/src/components/EmptyState";
import { GroupedRow } from "@/src/components/GroupedRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { useProfile } from "@/src/hooks/useProfile";
import type { TagSummary } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";

import { getListedStates, type TagFilter } from "./tagFilters";
import { canEditTags } from "./tagPermissions";
import { TagRow } from "./TagRow";
import { useTagList } from "./useTagQueries";

const PAGE_SIZE = 50;

interface TagListProps {
  siteId: string;
  filter: TagFilter;
  search: string;
  bottomInset: number;
  onSelect: (tag: TagSummary) => void;
  onClearFilters: () => void;
}

/** The map's tags as a list, for search results and for screen readers. */
export const TagList = ({
  siteId,
  filter,
  search,
  bottomInset,
  onSelect,
  onClearFilters,
}: TagListProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const { user } = useProfile();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useTagList({ siteId, states: getListedStates(filter, search), search, limit });

  const emptyState =
    filter === "all" && search === "" ? (
      <EmptyState
        icon="pricetag-outline"
        title={t("noTags.title")}
        message={t(canEditTags(user, siteId) ? "noTags.message" : "noTags.viewerMessage")}
      />
    ) : (
      <EmptyState
        icon="search"
        title={t("noMatch.title")}
        message={search === "" ? undefined : t("noMatch.message")}
        action={{ label: t("common:actions.clearFilters"), variant: "tonal", onPress: onClearFilters }}
      />
    );

  return (
    <QueryBoundary query={query} skeletonStyle={styles.gutter}>
      {(rows) => (
        <FlashList
          data={rows}
          keyExtractor={(tag) => tag.id}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
              <TagRow tag={item} onPress={() => onSelect(item)} />
            </GroupedRow>
          )}
          ListEmptyComponent={emptyState}
          // Doubling keeps the total rows read linear in the rows shown.
          onEndReached={() => rows.length >= limit && setLimit(limit * 2)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ ...styles.gutter, paddingBottom: bottomInset }}
        />
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.lg } });
