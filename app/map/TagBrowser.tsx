import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TagFilterChips } from "@/app/tags/TagFilterChips";
import type { TagFilter } from "@/app/tags/tagFilters";
import { TagList } from "@/app/tags/TagList";
import { SyncBanner } from "@/app/unsent/SyncBanner";
import { Row } from "@/src/components/Row";
import { SearchField } from "@/src/components/SearchField";
import type { TagSummary } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";
import type { MapPin } from "@/src/types/map";

import { SyncAgePill } from "./SyncAgePill";

interface TagBrowserProps {
  siteId: string;
  /** Undefined while the site's pins load. */
  pins: readonly MapPin[] | undefined;
  filter: TagFilter;
  searchText: string;
  isListShown: boolean;
  /** Off while the tag sheet leaves little of the map visible. */
  isBannerShown: boolean;
  listBottomInset: number;
  /** Shown beside the search field. */
  buttons?: ReactNode;
  onFilterChange: (filter: TagFilter) => void;
  onSearchChange: (text: string) => void;
  onSearchFocus: () => void;
  onSelect: (tag: TagSummary) => void;
}

/** The search field, the status filters, the sync state and the list of matching tags. */
export const TagBrowser = (props: TagBrowserProps): ReactElement => {
  const { filter, searchText, onFilterChange, onSearchChange } = props;
  const { t } = useTranslation("map");

  const clearFilters = (): void => {
    onFilterChange("all");
    onSearchChange("");
  };

  return (
    <>
      <View style={styles.controls}>
        <Row>
          <SearchField
            label={t("search")}
            value={searchText}
            onChangeText={onSearchChange}
            onFocus={props.onSearchFocus}
            style={styles.search}
          />
          {props.buttons}
        </Row>
        <TagFilterChips pins={props.pins} filter={filter} onChange={onFilterChange} />
        {props.isBannerShown && <SyncBanner />}
        <SyncAgePill />
      </View>
      {props.isListShown && (
        <TagList
          key={filter}
          siteId={props.siteId}
          filter={filter}
          search={searchText.trim()}
          bottomInset={props.listBottomInset}
          onSelect={props.onSelect}
          onClearFilters={clearFilters}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  search: { flex: 1 },
});
