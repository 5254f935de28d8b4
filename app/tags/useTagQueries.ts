import type { UseQueryResult } from "@tanstack/react-query";

import { MINUTE_MS } from "@/src/domain/dates";
import type { TagState } from "@/src/domain/tag";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import {
  getTagDetail,
  listTagPins,
  listTags,
  type TagDetail,
  type TagPin,
  type TagSummary,
} from "@/src/services/tags";

// A tag becomes due as time passes, so these queries run again each minute.

export const useTagPins = (siteId: string): UseQueryResult<TagPin[]> =>
  useLocalQueryWith({ keepPreviousData: true }, listTagPins, { siteId, now: useNow(MINUTE_MS) });

export const useTagDetail = (tagId: string): UseQueryResult<TagDetail | null> =>
  useLocalQueryWith({ keepPreviousData: true }, getTagDetail, { tagId, now: useNow(MINUTE_MS) });

export const useTagList = (query: {
  siteId: string;
  states?: TagState[];
  search: string;
  limit: number;
}): UseQueryResult<TagSummary[]> =>
  useLocalQueryWith({ keepPreviousData: true }, listTags, { ...query, now: useNow(MINUTE_MS) });
