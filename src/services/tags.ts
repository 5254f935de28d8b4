import { and, asc, count, desc, eq, gte, lt, or, type SQL, sql } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { sites } from "@/src/database/schema/reference";
import { tagEvents, tags } from "@/src/database/schema/tags";
import { getDistanceM } from "@/src/domain/location";
import type { Coordinates, Tag, TagEvent, TagState } from "@/src/domain/tag";
import {
  deriveTagState,
  type DueReason,
  getDueCutoff,
  getDueReason,
  getPassAt,
  getTagState,
} from "@/src/domain/tagDue";
import { normalizeTagNumber } from "@/src/domain/tagNumber";
import type { AccountContext } from "@/src/sync/context";
import { readLocalTag } from "@/src/sync/scaffolds/localTags";

// `now` is an argument, so that a screen's query runs again as time passes and tags become due.

export interface TagPin extends Coordinates {
  id: string;
  number: string;
  state: TagState;
}

export interface TagSummary extends TagPin, Pick<Tag, "siteId" | "scaffoldType" | "size" | "description"> {
  /** Null unless the state is `due`. */
  dueReason: DueReason | null;
  lastInspectionAt: number | null;
  hasUnsentChanges: boolean;
}

export interface TagDetail extends Pick<TagSummary, "state" | "dueReason" | "hasUnsentChanges"> {
  tag: Tag;
  siteName: string;
}

export type TagHistoryItem = TagEvent & { isUnsent: boolean };

interface SiteQuery {
  siteId: string;
  now: number;
}

interface TagQuery {
  tagId: string;
  now: number;
}

interface TagListQuery extends SiteQuery {
  states?: TagState[];
  search?: string;
  limit: number;
}

const STANDING_STATES: TagState[] = ["active", "due", "failed"];

/** Without its site's schedule no pass can be shown to be current, so every active tag is due. */
const readSiteInfo = async (
  db: Sql,
  { siteId, now }: SiteQuery,
): Promise<{ siteName: string; dueCutoff: number }> => {
  const site = await db.select().from(sites).where(eq(sites.id, siteId)).get();
  return { siteName: site?.name ?? "", dueCutoff: site ? getDueCutoff(site, now) : Number.MAX_SAFE_INTEGER };
};

/** The SQL form of `deriveTagState`. */
const buildStateCondition = (state: TagState, dueCutoff: number): SQL | undefined => {
  if (state === "failed" || state === "released") return eq(tags.status, state);
  return and(eq(tags.status, "active"), (state === "due" ? lt : gte)(tags.passAt, dueCutoff));
};

const createSummary = (row: typeof tags.$inferSelect, dueCutoff: number): TagSummary => {
  const { status, passAt, searchText: _searchText, ...fields } = row;
  const state = deriveTagState(status, passAt, dueCutoff);
  return { ...fields, state, dueReason: state === "due" ? getDueReason(passAt, row.lastInspectionAt) : null };
};

export const listTagPins = ({ database }: AccountContext, query: SiteQuery): Promise<TagPin[]> =>
  database.read(async (db) => {
    const { dueCutoff } = await readSiteInfo(db, query);
    const rows = await db
      .select({
        id: tags.id,
        number: tags.number,
        lat: tags.lat,
        lng: tags.lng,
        status: tags.status,
        passAt: tags.passAt,
      })
      .from(tags)
      .where(eq(tags.siteId, query.siteId));
    return rows.map(({ id, number, lat, lng, status, passAt }) => ({
      id,
      number,
      lat,
      lng,
      state: deriveTagState(status, passAt, dueCutoff),
    }));
  });

export const countTags = (
  { database }: AccountContext,
  query: SiteQuery,
): Promise<Record<TagState, number>> =>
  database.read(async (db) => {
    const { dueCutoff } = await readSiteInfo(db, query);
    const countState = async (state: TagState): Promise<number> => {
      const condition = and(eq(tags.siteId, query.siteId), buildStateCondition(state, dueCutoff));
      return (await db.select({ tagCount: count() }).from(tags).where(condition).get())?.tagCount ?? 0;
    };
    return {
      active: await countState("active"),
      due: await countState("due"),
      failed: await countState("failed"),
      released: await countState("released"),
    };
  });

/** Ordered by number. `search` matches any part of the number or description. */
export const listTags = ({ database }: AccountContext, query: TagListQuery): Promise<TagSummary[]> =>
  database.read(async (db) => {
    const { siteId, states = STANDING_STATES, limit } = query;
    if (states.length === 0) return [];
    const search = normalizeTagNumber(query.search ?? "");
    const { dueCutoff } = await readSiteInfo(db, query);
    const rows = await db
      .select()
      .from(tags)
      .where(
        and(
          eq(tags.siteId, siteId),
          // The unary plus keeps SQLite on the number index, where it stops at `limit` and sorts nothing.
          sql`+(${or(...states.map((state) => buildStateCondition(state, dueCutoff)))})`,
          search === "" ? undefined : sql`instr(${tags.searchText}, ${search}) > 0`,
        ),
      )
      .orderBy(asc(tags.number))
      .limit(limit);
    return rows.map((row) => createSummary(row, dueCutoff));
  });

/** Longest overdue first, which starts with the tags that have no valid pass. */
export const listDueTags = (
  { database }: AccountContext,
  query: SiteQuery & { limit: number },
): Promise<TagSummary[]> =>
  database.read(async (db) => {
    const { dueCutoff } = await readSiteInfo(db, query);
    const rows = await db
      .select()
      .from(tags)
      .where(and(eq(tags.siteId, query.siteId), buildStateCondition("due", dueCutoff)))
      .orderBy(asc(tags.passAt), asc(tags.number))
      .limit(query.limit);
    return rows.map((row) => createSummary(row, dueCutoff));
  });

/** Searches all of the user's sites, and includes released tags. */
export const findTagsByNumber = (
  { database }: AccountContext,
  { number, now }: { number: string; now: number },
): Promise<(TagSummary & { siteName: string })[]> =>
  database.read(async (db) => {
    const rows = await db
      .select({ tag: tags, site: sites })
      .from(sites)
      // A cross join fixes the order: one index look-up for each site.
      .crossJoin(tags)
      .where(and(eq(tags.siteId, sites.id), eq(tags.number, normalizeTagNumber(number))))
      .orderBy(asc(sites.name));
    return rows.map(({ tag, site }) => ({
      ...createSummary(tag, getDueCutoff(site, now)),
      siteName: site.name,
    }));
  });

export const findNearestDueTag = (
  { database }: AccountContext,
  { tagId, now }: TagQuery,
): Promise<(TagSummary & { distanceM: number }) | null> =>
  database.read(async (db) => {
    const origin = await db.select().from(tags).where(eq(tags.id, tagId)).get();
    if (!origin) return null;
    const { dueCutoff } = await readSiteInfo(db, { siteId: origin.siteId, now });
    // A flat projection orders distances correctly at the scale of a site.
    const latOffset = sql`(${tags.lat} - ${origin.lat})`;
    const lngOffset = sql`((${tags.lng} - ${origin.lng}) * ${Math.cos((origin.lat * Math.PI) / 180)})`;
    const row = await db
      .select()
      .from(tags)
      .where(
        and(
          eq(tags.siteId, origin.siteId),
          buildStateCondition("due", dueCutoff),
          sql`${tags.id} <> ${tagId}`,
        ),
      )
      .orderBy(sql`${latOffset} * ${latOffset} + ${lngOffset} * ${lngOffset}`)
      .limit(1)
      .get();
    return row
      ? { ...createSummary(row, dueCutoff), distanceM: Math.round(getDistanceM(origin, row)) }
      : null;
  });

export const getTagDetail = (
  { database }: AccountContext,
  { tagId, now }: TagQuery,
): Promise<TagDetail | null> =>
  database.read(async (db) => {
    const localTag = await readLocalTag(db, tagId);
    if (!localTag) return null;
    const { tag, hasUnsentChanges } = localTag;
    const { siteName, dueCutoff } = await readSiteInfo(db, { siteId: tag.siteId, now });
    const state = getTagState(tag, dueCutoff);
    const dueReason = state === "due" ? getDueReason(getPassAt(tag), tag.lastInspection?.at ?? null) : null;
    return { tag, state, dueReason, siteName, hasUnsentChanges };
  });

/** Newest first. Local changes come before the server's events. */
export const listTagHistory = (
  { database }: AccountContext,
  { tagId, limit }: { tagId: string; limit: number },
): Promise<TagHistoryItem[]> =>
  database.read(async (db) => {
    const rows = await db
      .select({ event: tagEvents.document })
      .from(tagEvents)
      .where(eq(tagEvents.tagId, tagId))
      .orderBy(desc(tagEvents.tagRevision), asc(tagEvents.id))
      .limit(limit);
    const serverEvents = rows.map(({ event }) => ({ ...event, isUnsent: false }));
    const serverEventIds = new Set(serverEvents.map(({ id }) => id));
    const localEvents = (await readLocalTag(db, tagId))?.localEvents ?? [];
    return [...localEvents.filter(({ id }) => !serverEventIds.has(id)).reverse(), ...serverEvents].slice(
      0,
      limit,
    );
  });
