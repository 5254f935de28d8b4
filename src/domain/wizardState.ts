import { z } from "zod";

import type { Reason } from "./reason";
import { timesheetContentSchema, type TimesheetContent } from "./timesheet";
import { extraFieldsSchema } from "./timesheetForms";
import { getSameDayHours, type HoursCell, PAY_TYPES, type SplitContext } from "./timesheetHours";
import { listHoursRefusals } from "./timesheetValidation";

export const WIZARD_STEPS = ["job", "crew", "hours", "extras", "signatures"] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

const invalidEntrySchema = z.object({
  employeeId: z.string(),
  columnId: z.string(),
  field: z.enum([...PAY_TYPES, "total"]),
  text: z.string(),
});
export type InvalidEntry = z.infer<typeof invalidEntrySchema>;

/** What the wizard stores on the device beside a sheet's content. It is never uploaded. */
export const wizardStateSchema = z.object({
  step: z.enum(WIZARD_STEPS),
  /** Cell text that is not a valid number of hours. The content holds 0 for such a cell. */
  invalidEntries: z.array(invalidEntrySchema),
  suspendedSignatures: timesheetContentSchema.shape.signatures,
  /** The open extra form. */
  extraFields: extraFieldsSchema.nullable(),
  /** Set if the sheet was created by "Repeat last sheet". */
  repeat: z.object({ sourceDate: z.string(), omittedNames: z.array(z.string()) }).nullable(),
});
export type WizardState = z.infer<typeof wizardStateSchema>;

export const createWizardState = (step: WizardStep): WizardState => ({
  step,
  invalidEntries: [],
  suspendedSignatures: [],
  extraFields: null,
  repeat: null,
});

export const isSameCell = (left: HoursCell, right: HoursCell): boolean =>
  left.employeeId === right.employeeId && left.columnId === right.columnId && left.field === right.field;

/** Removes the entries that new input in `cell` replaces. A total and its three pay types replace each other. */
export const removeReplacedEntries = (entries: InvalidEntry[], cell: HoursCell): InvalidEntry[] =>
  entries.filter(
    (entry) =>
      entry.employeeId !== cell.employeeId ||
      entry.columnId !== cell.columnId ||
      (entry.field !== cell.field && entry.field !== "total" && cell.field !== "total"),
  );

/** Drops input for people and columns that are no longer on the sheet, since it could not be corrected. */
export const pruneWizardState = (state: WizardState, content: TimesheetContent): WizardState => {
  const hasColumn = (columnId: string): boolean => content.columns.some((column) => column.id === columnId);
  return {
    ...state,
    invalidEntries: state.invalidEntries.filter(
      (entry) =>
        hasColumn(entry.columnId) && content.crew.some((member) => member.employeeId === entry.employeeId),
    ),
    extraFields: state.extraFields && hasColumn(state.extraFields.columnId) ? state.extraFields : null,
  };
};

/** Returns what has to be fixed before anyone signs, and the step on which to fix it. */
export const getSigningBlocker = (
  content: TimesheetContent,
  state: WizardState,
  splitContext: SplitContext,
): { step: WizardStep; reason: Reason } | null => {
  if (content.crew.length === 0) return { step: "crew", reason: { code: "crewRequired" } };
  if (state.invalidEntries.length > 0) return { step: "hours", reason: { code: "hoursEntriesInvalid" } };
  const [reason] = listHoursRefusals(content, getSameDayHours(splitContext));
  return reason ? { step: "hours", reason } : null;
};
