import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TagRow } from "@/app/tags/TagRow";
import { useTagList } from "@/app/tags/useTagQueries";
import { AppText } from "@/src/components/AppText";
import { EmptyState } from "@/src/components/EmptyState";
import { RowGroup } from "@/src/components/GroupedRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { SearchField } from "@/src/components/SearchField";
import { Sheet } from "@/src/components/Sheet";
import type { Site } from "@/src/domain/company";
import type { TagSummary } from "@/src/services/tags";

/** The sheet is not virtualized, so the search reaches the rest. */
const MAX_ROW_COUNT = 30;

interface TagSearchSheetProps {
  site: Site;
  onPick: (tag: TagSummary) => void;
  /** Offered when no tag matches. `number` is the search text. */
  onCreate: (number: string) => void;
  onClose: () => void;
}

const TagSearch = ({ site, onPick, onCreate }: Omit<TagSearchSheetProps, "onClose">): ReactElement => {
  const { t } = useTranslation("map");
  const [search, setSearch] = useState("");
  const query = useTagList({ siteId: site.id, search: search.trim(), limit: MAX_ROW_COUNT + 1 });
  const isSearching = search.trim() !== "";

  return (
    <>
      <SearchField label={t("search")} value={search} onChangeText={setSearch} />
      <QueryBoundary query={query}>
        {(rows) => (
          <>
            {rows.length === 0 && (
              <EmptyState
                icon="pricetag-outline"
                title={t(isSearching ? "noMatch.title" : "noTags.title")}
                action={{
                  label: t("newTag"),
                  icon: "add",
                  variant: "tonal",
                  onPress: () => onCreate(search.trim()),
                }}
              />
            )}
            <RowGroup>
              {rows.slice(0, MAX_ROW_COUNT).map((tag) => (
                <TagRow key={tag.id} tag={tag} onPress={() => onPick(tag)} />
              ))}
            </RowGroup>
            {rows.length > MAX_ROW_COUNT && (
              <AppText variant="secondary" align="center">
                {t("timesheet.moreMatches")}
              </AppText>
            )}
          </>
        )}
      </QueryBoundary>
    </>
  );
};

export const TagSearchSheet = ({ onClose, ...searchProps }: TagSearchSheetProps): ReactElement => {
  const { t } = useTranslation("map");
  return (
    <Sheet title={t("timesheet.pickTitle")} subtitle={searchProps.site.name} isFullHeight onClose={onClose}>
      <TagSearch {...searchProps} />
    </Sheet>
  );
};
