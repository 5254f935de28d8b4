import type { TagState } from "@/src/domain/tag";
import type { MapPin } from "@/src/types/map";

export const TAG_FILTERS = ["all", "due", "failed", "released"] as const;
export type TagFilter = (typeof TAG_FILTERS)[number];

/** Released tags stay hidden until their own filter is chosen. */
const FILTER_STATES: Record<TagFilter, TagState[]> = {
  all: ["active", "due", "failed"],
  due: ["due"],
  failed: ["failed"],
  released: ["released"],
};

export const filterPins = (pins: readonly MapPin[], filter: TagFilter): MapPin[] =>
  pins.filter(({ state }) => FILTER_STATES[filter].includes(state));

/** A search with no status filter also finds released tags, because a released tag keeps its number. */
export const getListedStates = (filter: TagFilter, search: string): TagState[] =>
  filter === "all" && search !== "" ? [...FILTER_STATES.all, "released"] : FILTER_STATES[filter];
