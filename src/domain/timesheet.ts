import { z } from "zod";

import { idSchema, LOCALES } from "./company";
import { calendarDateSchema } from "./dates";
import { reasonSchema } from "./reason";

// These schemas check structure only, so a sheet that the server sent back for its values still opens.
// Value rules and limits are in timesheetValidation.ts. All times are epoch milliseconds.

export const TIMESHEET_FORMAT_VERSION = 1;

export const TIMESHEET_STATUSES = [
  "draft",
  "queued",
  "pending_approval",
  "sent_back",
  "approved",
  "rejected",
] as const;
export type TimesheetStatus = (typeof TIMESHEET_STATUSES)[number];

export const OPEN_TIMESHEET_STATUSES: TimesheetStatus[] = [
  "draft",
  "queued",
  "pending_approval",
  "sent_back",
];

const hoursSplitSchema = z.object({ regular: z.number(), overtime: z.number(), doubleTime: z.number() });
export type HoursSplit = z.infer<typeof hoursSplitSchema>;
export type PayType = keyof HoursSplit;

const orderShape = { poNumber: z.string().nullable(), workOrder: z.string().nullable() };

/** Names are copied onto the sheet, so it reads the same after its references change. */
const crewMemberSchema = z.object({
  employeeId: idSchema,
  employeeNumber: z.string(),
  name: z.string(),
  trade: z.string(),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

/** A grid column: a cost code plus an optional task. */
const laborColumnSchema = z.object({
  id: idSchema,
  costCodeId: idSchema,
  costCode: z.string(),
  costCodeName: z.string(),
  unit: z.string(),
  fromTaskId: idSchema.nullable(),
  taskName: z.string().nullable(),
  ...orderShape,
});
export type LaborColumn = z.infer<typeof laborColumnSchema>;

/** One line for each employee and column that has hours. It repeats its column's code, task and orders. */
const laborLineSchema = z.object({
  id: z.string(),
  employeeId: idSchema,
  columnId: idSchema,
  costCodeId: idSchema,
  fromTaskId: idSchema.nullable(),
  ...hoursSplitSchema.shape,
  ...orderShape,
});
export type LaborLine = z.infer<typeof laborLineSchema>;

export const EXTRA_KINDS = ["equipment", "material", "production"] as const;
export type ExtraKind = (typeof EXTRA_KINDS)[number];

const extraSchema = z.object({
  id: idSchema,
  kind: z.enum(EXTRA_KINDS),
  columnId: idSchema,
  costCodeId: idSchema,
  description: z.string(),
  quantity: z.number(),
  unit: z.string(),
  ...orderShape,
});
export type TimesheetExtra = z.infer<typeof extraSchema>;

/** The parts of the signer's statement. A reported problem replaces the part of the same name. */
export const STATEMENT_PARTS = ["hours", "breaks", "injury"] as const;
export type StatementPart = (typeof STATEMENT_PARTS)[number];

const signatureSchema = z.object({
  /** An employee id for the crew, and the user id for the foreman. */
  signerId: idSchema,
  signerRole: z.enum(["crew", "foreman"]),
  signerName: z.string(),
  /** An SVG path, or an empty string when refused. */
  imageRef: z.string(),
  refused: z.boolean(),
  refusalReason: z.enum(["refused", "not_present"]).nullable(),
  signedAt: z.number(),
  /** The statement that was shown: its language, its exact text and the parts that it affirmed. */
  locale: z.enum(LOCALES),
  statement: z.string(),
  affirmedParts: z.array(z.enum(STATEMENT_PARTS)),
  /** The signer's totals at signing; for the foreman, the sheet's totals. */
  coveredHours: hoursSplitSchema,
});
export type TimesheetSignature = z.infer<typeof signatureSchema>;

/** Kept beside the signatures, so clearing a signature never erases a report. */
const reportedProblemSchema = z.object({
  signerId: idSchema,
  signerName: z.string(),
  part: z.enum(STATEMENT_PARTS),
  note: z.string(),
});
export type ReportedProblem = z.infer<typeof reportedProblemSchema>;

/** What the foreman enters in the wizard. */
export const timesheetContentSchema = z.object({
  jobId: idSchema,
  jobCode: z.string(),
  jobName: z.string(),
  date: calendarDateSchema,
  taskId: idSchema.nullable(),
  taskName: z.string().nullable(),
  ...orderShape,
  crew: z.array(crewMemberSchema),
  columns: z.array(laborColumnSchema),
  laborLines: z.array(laborLineSchema),
  extras: z.array(extraSchema),
  signatures: z.array(signatureSchema),
  reportedProblems: z.array(reportedProblemSchema),
  touchedTags: z.array(z.object({ tagId: idSchema, number: z.string() })),
});
export type TimesheetContent = z.infer<typeof timesheetContentSchema>;

/** Exactly the fields that the foreman's device writes. */
export const timesheetUploadSchema = timesheetContentSchema.extend({
  id: idSchema,
  formatVersion: z.literal(TIMESHEET_FORMAT_VERSION),
  foremanId: idSchema,
  foremanName: z.string(),
  status: z.enum(TIMESHEET_STATUSES),
  /** A deleted draft stays on the server as a tombstone, so other devices learn of the deletion. */
  isDeleted: z.boolean(),
  /** Rises by one with each upload and with each status change on the server, but not with a flag change. */
  version: z.int(),
  /** The id of the foreman's last upload. Server writes preserve it. */
  mutationId: z.string(),
  createdAt: z.number(),
  submittedAt: z.number().nullable(),
});
export type TimesheetUpload = z.infer<typeof timesheetUploadSchema>;

/** A submission is a `queued` event. `actorName` is null when the server's own checks decided. */
const statusEventSchema = z.object({
  status: z.enum(TIMESHEET_STATUSES),
  at: z.number(),
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  comment: z.string().nullable(),
  reasons: z.array(reasonSchema),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const FLAG_KINDS = [
  "injury",
  "wrongHours",
  "missedBreak",
  "longDay",
  "multipleSheets",
  "overtimeMismatch",
  "offRoster",
  "inactive",
  "orderChanged",
  "refusal",
  "resubmitted",
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

const flagSchema = z.object({
  kind: z.enum(FLAG_KINDS),
  /** The people concerned; for `inactive`, also a job, task or cost code; for `orderChanged`, tasks. Empty for `resubmitted`. */
  subjects: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      /** For `longDay` and `multipleSheets`: the day's total across sheets. */
      dayHours: z.number().optional(),
      /** For `overtimeMismatch`: the day's split as entered, and under the rule. */
      actual: hoursSplitSchema.optional(),
      expected: hoursSplitSchema.optional(),
      /** For `orderChanged`: the PO and work order as submitted, and as accepted. Empty means none. */
      before: z.string().optional(),
      after: z.string().optional(),
    }),
  ),
});
export type TimesheetFlag = z.infer<typeof flagSchema>;

/** One difference from the previous accepted revision. A null side means absent. */
const timesheetChangeSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("hours"),
    name: z.string(),
    before: hoursSplitSchema.nullable(),
    after: hoursSplitSchema.nullable(),
  }),
  z.object({
    kind: z.enum(["date", "task", "column", "extra"]),
    name: z.string(),
    before: z.string().nullable(),
    after: z.string().nullable(),
  }),
]);
export type TimesheetChange = z.infer<typeof timesheetChangeSchema>;

/** Fields that only the server writes. They are absent until it does. */
export const timesheetServerFieldsSchema = z.object({
  /** True from the first acceptance on. It opens the sheet to the job's supervisors and approvers. */
  isAccepted: z.boolean().default(false),
  statusHistory: z.array(statusEventSchema).default([]),
  flags: z.array(flagSchema).default([]),
  changeSummary: z.array(timesheetChangeSchema).default([]),
  revisionCount: z.int().default(0),
  reviewerId: idSchema.nullable().default(null),
  reviewerName: z.string().nullable().default(null),
  reviewerComment: z.string().nullable().default(null),
  reviewedAt: z.number().nullable().default(null),
});

export const timesheetSchema = timesheetUploadSchema.extend(timesheetServerFieldsSchema.shape);
export type Timesheet = z.infer<typeof timesheetSchema>;

export const isTimesheetEditable = (status: TimesheetStatus): boolean =>
  status === "draft" || status === "sent_back";
