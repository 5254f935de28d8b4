import { z } from "zod";

import { idSchema } from "./company";
import { reasonSchema } from "./reason";
import { normalizeTagNumber } from "./tagNumber";

// These schemas check structure only. Value rules are in tagValidation.ts. All times are epoch milliseconds.

export const TAG_FORMAT_VERSION = 1;

export const TAG_STATUSES = ["active", "failed", "released"] as const;
export type TagStatus = (typeof TAG_STATUSES)[number];

/** What a pin shows. A due tag has the status `active`, but is never shown as such. */
export type TagState = TagStatus | "due";

/** Where pins overlap, the state with the higher number is drawn on top and listed first. */
export const TAG_STATE_PRIORITIES: Record<TagState, number> = { released: 0, active: 1, due: 2, failed: 3 };

/** Only the company import uses `import`. The callable refuses it. */
const TAG_SOURCES = ["map", "timesheet", "inspection", "import"] as const;
export type TagSource = (typeof TAG_SOURCES)[number];

const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });
export type Coordinates = z.infer<typeof coordinatesSchema>;

const tagFailureSchema = z.object({
  /** The failed inspection's id, or the mutation id of the change that marked the tag failed. */
  id: idSchema,
  inspectionId: idSchema.nullable(),
  at: z.number(),
  userName: z.string(),
  /** The reason given, or the first failed item's note or wording. */
  note: z.string(),
  failedItemIds: z.array(idSchema),
  /** An abbreviated copy, so that the next inspector can read it offline. */
  failedItems: z.array(z.object({ itemId: idSchema, text: z.string(), note: z.string() })),
});
export type TagFailure = z.infer<typeof tagFailureSchema>;

const inspectionSummarySchema = z.object({
  id: idSchema,
  at: z.number(),
  result: z.enum(["pass", "fail"]),
  inspectorName: z.string(),
});
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;

/** The latest pass of one configuration (see `getConfigurationKey`). */
const tagPassSchema = z.object({ configurationKey: z.string(), at: z.number() });
export type TagPass = z.infer<typeof tagPassSchema>;

/** What a user enters to create a tag. */
const tagFieldsSchema = z.object({
  number: z.string(),
  scaffoldType: z.string(),
  size: z.string(),
  description: z.string(),
  ...coordinatesSchema.shape,
});
export type TagFields = z.infer<typeof tagFieldsSchema>;

export const tagSchema = tagFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  isReleased: z.boolean(),
  /** Always equal to `getTagStatus(tag)`. */
  status: z.enum(TAG_STATUSES),
  /** Rises by one with each edit. Inspections and failures leave it unchanged. */
  version: z.int(),
  /** Rises by one with every server write, so a device can tell which of two copies is newer. */
  revision: z.int(),
  /** The mutation id of the last change of size or type, or of the last restore. */
  configurationId: idSchema.nullable(),
  /** Newest first. */
  openFailures: z.array(tagFailureSchema),
  /** Every failure that a pass has listed, including one that has not arrived yet. */
  clearedFailureIds: z.array(idSchema),
  passes: z.array(tagPassSchema),
  lastInspection: inspectionSummarySchema.nullable(),
  createdAt: z.number(),
  editedAt: z.number(),
  editedByName: z.string().nullable(),
  /** True once a user has created or edited the tag in the app. An import must not overwrite such a tag. */
  isEditedInField: z.boolean(),
});
export type Tag = z.infer<typeof tagSchema>;

export const getTagStatus = (tag: Pick<Tag, "isReleased" | "openFailures">): TagStatus => {
  if (tag.isReleased) return "released";
  return tag.openFailures.length > 0 ? "failed" : "active";
};

/** Creates a tag that has never been inspected or edited in the field. */
export const createTag = (input: TagFields & Pick<Tag, "id" | "siteId" | "createdAt">): Tag => ({
  id: input.id,
  siteId: input.siteId,
  number: normalizeTagNumber(input.number),
  scaffoldType: input.scaffoldType,
  size: input.size.trim(),
  description: input.description.trim(),
  lat: input.lat,
  lng: input.lng,
  isReleased: false,
  status: "active",
  version: 1,
  revision: 1,
  configurationId: null,
  openFailures: [],
  clearedFailureIds: [],
  passes: [],
  lastInspection: null,
  createdAt: input.createdAt,
  editedAt: input.createdAt,
  editedByName: null,
  isEditedInField: false,
});

/**
 * - `created`: `newValue` is the number.
 * - `location`: the values are `lat, lng` with six decimals.
 * - `status`: the values are a `TagStatus`, and `note` holds the reason for a failure.
 * - `failure`: a failure was reported and the status stayed the same; `note` holds the reason.
 */
const TAG_EVENT_FIELDS = [
  "created",
  "scaffoldType",
  "size",
  "description",
  "location",
  "status",
  "failure",
] as const;
export type TagEventField = (typeof TAG_EVENT_FIELDS)[number];

export const tagEventSchema = z.object({
  /** Derived from the change and the field, so the device and the server give an event the same id. */
  id: z.string(),
  tagId: idSchema,
  siteId: idSchema,
  /** The tag's revision after the change. History is ordered by it, and not by `at`. */
  tagRevision: z.int(),
  userId: idSchema,
  userName: z.string(),
  at: z.number(),
  field: z.enum(TAG_EVENT_FIELDS),
  oldValue: z.string(),
  newValue: z.string(),
  note: z.string(),
  source: z.enum(TAG_SOURCES),
  inspectionId: idSchema.nullable(),
});
export type TagEvent = z.infer<typeof tagEventSchema>;

/** An edit holds only the fields that it changes. */
const tagEditSchema = z.object({
  scaffoldType: z.string().optional(),
  size: z.string().optional(),
  description: z.string().optional(),
  location: coordinatesSchema.optional(),
  isReleased: z.boolean().optional(),
});
export type TagEdit = z.infer<typeof tagEditSchema>;

const tagChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("create"), fields: tagFieldsSchema }),
  /** `version` is the version that the author saw. */
  z.object({ kind: z.literal("edit"), version: z.int(), fields: tagEditSchema }),
  z.object({ kind: z.literal("fail"), note: z.string() }),
]);
export type TagChange = z.infer<typeof tagChangeSchema>;

/** The payload of the `applyTagChange` callable. */
export const tagChangeRequestSchema = z.object({
  formatVersion: z.literal(TAG_FORMAT_VERSION),
  mutationId: idSchema,
  authorId: idSchema,
  tagId: idSchema,
  siteId: idSchema,
  source: z.enum(TAG_SOURCES),
  /** Device time. The server caps it at its own time, and it never decides a status. */
  at: z.number(),
  change: tagChangeSchema,
});
export type TagChangeRequest = z.infer<typeof tagChangeRequestSchema>;

export const tagChangeResponseSchema = z.object({
  refusal: reasonSchema.nullable(),
  /** The current tag; after `tagNumberTaken`, the tag that has the number. Null after other refusals. */
  tag: tagSchema.nullable(),
  /** The events that this call wrote. */
  events: z.array(tagEventSchema),
});
export type TagChangeResponse = z.infer<typeof tagChangeResponseSchema>;
