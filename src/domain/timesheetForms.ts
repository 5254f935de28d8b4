import { z } from "zod";

import { parseHours } from "./hours";
import { LIMITS } from "./limits";
import { EXTRA_KINDS, type ExtraKind, type LaborColumn, type TimesheetExtra } from "./timesheet";
import { getDescriptionRefusal, getQuantityRefusal } from "./timesheetValidation";

// Each issue's message is a reason code.

export const hoursFormSchema = z.object({
  hours: z.string().transform((text, context) => {
    const result = parseHours(text);
    if (result.success) return result.hours;
    context.addIssue({ code: "custom", message: result.reason.code });
    return z.NEVER;
  }),
});

/** At most two decimals are accepted, so "1,200" is refused instead of being read as 1.2. */
const QUANTITY_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

const parseQuantity = (text: string): number =>
  QUANTITY_PATTERN.test(text.trim()) ? Number(text.replace(",", ".")) : NaN;

/** The extra form's fields as typed. */
export const extraFieldsSchema = z.object({
  id: z.string(),
  kind: z.enum(EXTRA_KINDS),
  columnId: z.string(),
  description: z.string(),
  quantity: z.string(),
  unit: z.string(),
});
export type ExtraFields = z.infer<typeof extraFieldsSchema>;

export const extraFormSchema = extraFieldsSchema
  .extend({
    description: z.string().trim().max(LIMITS.descriptionLength, "sheetTextTooLong"),
    unit: z.string().trim().max(LIMITS.nameLength, "sheetTextTooLong"),
  })
  .superRefine((fields, context) => {
    const refusals = {
      description: getDescriptionRefusal(fields),
      quantity: getQuantityRefusal(parseQuantity(fields.quantity)),
    };
    for (const [name, reason] of Object.entries(refusals)) {
      if (reason) context.addIssue({ code: "custom", path: [name], message: reason.code });
    }
  })
  .transform((fields) => ({ ...fields, quantity: parseQuantity(fields.quantity) }));

export const createExtraFields = (id: string, kind: ExtraKind, column: LaborColumn): ExtraFields => ({
  id,
  kind,
  columnId: column.id,
  description: "",
  quantity: "",
  unit: kind === "production" ? column.unit : "",
});

export const getExtraFields = ({
  id,
  kind,
  columnId,
  description,
  quantity,
  unit,
}: TimesheetExtra): ExtraFields => ({
  id,
  kind,
  columnId,
  description,
  quantity: String(quantity),
  unit,
});

/** `storedExtra` is undefined while the form adds an extra. */
export const hasUnsavedInput = (fields: ExtraFields, storedExtra: TimesheetExtra | undefined): boolean => {
  if (!storedExtra) return fields.description !== "" || fields.quantity !== "";
  const storedFields = getExtraFields(storedExtra);
  return extraFieldsSchema.keyof().options.some((name) => fields[name] !== storedFields[name]);
};
