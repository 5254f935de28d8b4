import { z } from "zod";

/** Ids become path segments and object keys, so they hold no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

export const ROLES = ["foreman", "supervisor", "approver"] as const;
export type Role = (typeof ROLES)[number];

export const OVERTIME_RULES = ["federal", "california", "daily_8_hours", "none"] as const;
export type OvertimeRule = (typeof OVERTIME_RULES)[number];

export const LOCALES = ["en", "es"] as const;
export type Locale = (typeof LOCALES)[number];

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  plan: z.string(),
  overtimeRule: z.enum(OVERTIME_RULES),
  /** 0 is Sunday and 6 is Saturday. */
  workweekStartDay: z.int().min(0).max(6),
  allowSelfApproval: z.boolean(),
});
export type Company = z.infer<typeof companySchema>;

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  email: z.string(),
  roles: z.array(z.enum(ROLES)),
  jobIds: z.array(idSchema),
  siteIds: z.array(idSchema),
  active: z.boolean(),
});
export type UserProfile = z.infer<typeof userSchema>;

export const jobSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  code: z.string(),
  name: z.string(),
  siteId: idSchema,
  /** The roster. */
  employeeIds: z.array(idSchema),
  /** Null uses the company's rule. */
  overtimeRule: z.enum(OVERTIME_RULES).nullable(),
  active: z.boolean(),
});
export type Job = z.infer<typeof jobSchema>;

const inspectionScheduleSchema = z.discriminatedUnion("kind", [
  /** `shiftStartTimes` are `HH:mm` in the site's time zone. */
  z.object({ kind: z.literal("shifts"), shiftStartTimes: z.array(z.iso.time({ precision: -1 })).min(1) }),
  z.object({ kind: z.literal("interval"), dayCount: z.int().min(1) }),
]);
export type InspectionSchedule = z.infer<typeof inspectionScheduleSchema>;

export const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** `[minLng, minLat, maxLng, maxLat]` */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** A `MediaStore` remoteRef. It changes whenever the image changes. */
  siteMapImageUrl: z.string().nullable(),
  siteMapByteCount: z.int().nullable(),
  /** An IANA time zone name. */
  timeZone: z.string(),
  inspectionSchedule: inspectionScheduleSchema,
  active: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

export const employeeSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  employeeNumber: z.string(),
  name: z.string(),
  trade: z.string(),
  active: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const taskSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  name: z.string(),
  poNumber: z.string().nullable(),
  workOrder: z.string().nullable(),
  active: z.boolean(),
});
export type JobTask = z.infer<typeof taskSchema>;

export const costCodeSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  code: z.string(),
  name: z.string(),
  unit: z.string(),
  active: z.boolean(),
});
export type CostCode = z.infer<typeof costCodeSchema>;
