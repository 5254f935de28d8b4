import { PROBLEM_APPEARANCES } from "@/app/timesheets/problemAppearances";
import type { FlagKind } from "@/src/domain/timesheet";
import type { StatusAppearance } from "@/src/theme/statusAppearance";

export const FLAG_APPEARANCES: Record<FlagKind, StatusAppearance> = {
  injury: PROBLEM_APPEARANCES.injury,
  wrongHours: PROBLEM_APPEARANCES.hours,
  missedBreak: PROBLEM_APPEARANCES.breaks,
  longDay: { icon: "warning", tone: "warning" },
  multipleSheets: { icon: "documents", tone: "warning" },
  overtimeMismatch: { icon: "calculator", tone: "warning" },
  offRoster: { icon: "person-add", tone: "warning" },
  inactive: { icon: "remove-circle", tone: "warning" },
  orderChanged: { icon: "swap-horizontal", tone: "warning" },
  refusal: { icon: "create", tone: "warning" },
  resubmitted: { icon: "repeat", tone: "info" },
};
