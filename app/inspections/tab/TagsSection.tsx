import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TagRow } from "@/app/tags/TagRow";
import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { SectionHeader } from "@/src/components/SectionHeader";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { listDueTags, listTags, type TagSummary } from "@/src/services/tags";
import type { AccountContext } from "@/src/sync/context";

import { DuePill } from "./DuePill";

export const LISTED_STATES = ["due", "failed", "active"] as const;
export type ListedState = (typeof LISTED_STATES)[number];

interface TagsSectionProps {
  siteId: string;
  state: ListedState;
  tagCount: number;
  now: number;
  onSelect: (tag: TagSummary) => void;
}

/** Short enough to keep the recent inspections within reach. */
const INITIAL_ROW_COUNT = 8;
const PAGE_SIZE = 25;

const listTagsInState = (
  account: AccountContext,
  { state, ...query }: { siteId: string; state: ListedState; now: number; limit: number },
): Promise<TagSummary[]> =>
  state === "due" ? listDueTags(account, query) : listTags(account, { ...query, states: [state] });

export const TagsSection = ({ siteId, state, tagCount, now, onSelect }: TagsSectionProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const query = useLocalQueryWith({ keepPreviousData: true }, listTagsInState, { siteId, state, now, limit });

  return (
    <>
      <SectionHeader title={t(`tab.states.${state}`)} count={tagCount} />
      <QueryBoundary query={query} skeletonRowCount={3}>
        {(tags) =>
          tags.length === 0 ? (
            <Notice
              tone={state === "active" ? "neutral" : "success"}
              message={t(`tab.emptyStates.${state}`)}
            />
          ) : (
            <RowGroup>
              {tags.map((tag) => (
                <TagRow
                  key={tag.id}
                  tag={tag}
                  trailing={tag.state === "due" ? <DuePill tag={tag} now={now} /> : undefined}
                  onPress={() => onSelect(tag)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
      {tagCount > limit && (
        <Button variant="text" label={t("tab.moreTags")} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
};
