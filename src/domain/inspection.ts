import { z } from "zod";

import { idSchema, LOCALES } from "./company";
import { LIMITS } from "./limits";
import { reasonSchema } from "./reason";
import { TAG_NUMBER_MAX_LENGTH } from "./tagNumber";

export const INSPECTION_FORMAT_VERSION = 1;

/** With `LIMITS`, these keep the largest inspection under Firestore's 1 MiB. Lengths are in characters. */
export const INSPECTION_LIMITS = {
  sectionLength: 60,
  itemTextLength: 120,
  hintLength: 200,
  photoIdLength: 40,
  clearedFailureCount: 200,
} as const;

export const ANSWERS = ["pass", "fail", "na"] as const;
export type Answer = (typeof ANSWERS)[number];

export type InspectionResult = "pass" | "fail";

const nameSchema = z.string().max(LIMITS.nameLength);
const commentSchema = z.string().max(LIMITS.commentLength);
const photoIdSchema = idSchema.max(INSPECTION_LIMITS.photoIdLength);

/** Holds the checklist's wording as it was answered. */
const inspectionItemSchema = z.object({
  itemId: idSchema,
  section: z.string().max(INSPECTION_LIMITS.sectionLength),
  text: z.string().max(INSPECTION_LIMITS.itemTextLength),
  hint: z.string().max(INSPECTION_LIMITS.hintLength),
  answer: z.enum(ANSWERS),
  /** True when "Pass the rest" gave the answer. */
  isBulkPass: z.boolean(),
  note: commentSchema,
  photoIds: z.array(photoIdSchema).max(LIMITS.photosPerItemCount),
});
export type InspectionItem = z.infer<typeof inspectionItemSchema>;

export const inspectionSignatureSchema = z.object({
  signerRole: z.enum(["inspector", "second"]),
  /** The user id for the inspector, and null for the second signer. */
  signerId: idSchema.nullable(),
  signerName: nameSchema,
  /** An SVG path. */
  imageRef: z.string().min(1).max(LIMITS.signaturePathLength),
  signedAt: z.number(),
});
export type InspectionSignature = z.infer<typeof inspectionSignatureSchema>;

export const inspectionLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Null for a manual pin, and for a fix with unknown accuracy. */
  accuracyM: z.number().nullable(),
  locationSource: z.enum(["gps", "manual"]),
});
export type InspectionLocation = z.infer<typeof inspectionLocationSchema>;

/** Exactly the fields that the inspector's device writes, once. All times are epoch milliseconds. */
export const inspectionUploadSchema = z.object({
  id: idSchema,
  formatVersion: z.literal(INSPECTION_FORMAT_VERSION),
  mutationId: idSchema,
  siteId: idSchema,
  tagId: idSchema,
  /** The tag as the device showed it at `startedAt`. */
  tagNumber: z.string().max(TAG_NUMBER_MAX_LENGTH),
  scaffoldType: idSchema,
  size: nameSchema,
  description: z.string().max(LIMITS.descriptionLength),
  configurationId: idSchema.nullable(),
  /** The failures that the device showed at `startedAt`. Only a pass clears them. */
  clearedFailureIds: z.array(idSchema).max(INSPECTION_LIMITS.clearedFailureCount),
  inspectorId: idSchema,
  inspectorName: nameSchema,
  inspectorPosition: z.enum(["foreman", "supervisor"]),
  /** The language of the wording in `items`. */
  locale: z.enum(LOCALES),
  startedAt: z.number(),
  submittedAt: z.number(),
  ...inspectionLocationSchema.shape,
  /** The server recomputes it from `items`. */
  result: z.enum(["pass", "fail"]),
  items: z.array(inspectionItemSchema).min(1).max(LIMITS.checklistItemCount),
  /** All the items' photo ids, in one list that security rules can search. */
  photoIds: z.array(photoIdSchema).max(LIMITS.checklistItemCount * LIMITS.photosPerItemCount),
  actionTaken: commentSchema,
  furtherAction: commentSchema,
  signatures: z.array(inspectionSignatureSchema).min(1).max(2),
});
export type InspectionUpload = z.infer<typeof inspectionUploadSchema>;

/** Fields that only the server writes. They are absent until `applyInspection` has run. */
export const inspectionServerFieldsSchema = z.object({
  receivedAt: z.number().nullable().default(null),
  /** The first revision of the tag that reflects this inspection. */
  tagRevision: z.int().nullable().default(null),
  /** Why the inspection was stored without changing its tag. */
  refusal: reasonSchema.nullable().default(null),
});

export const inspectionSchema = inspectionUploadSchema.extend(inspectionServerFieldsSchema.shape);
export type Inspection = z.infer<typeof inspectionSchema>;

/** A `photos` document. The inspector's device writes it, once, after the file has uploaded. */
export const photoLinkSchema = z.object({
  id: photoIdSchema,
  inspectionId: idSchema,
  siteId: idSchema,
  inspectorId: idSchema,
  remoteRef: z.string(),
});
export type PhotoLink = z.infer<typeof photoLinkSchema>;

export const getInspectionResult = (items: { answer: Answer | null }[]): InspectionResult =>
  items.some((item) => item.answer === "fail") ? "fail" : "pass";
