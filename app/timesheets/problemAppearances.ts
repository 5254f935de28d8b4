import type { StatementPart } from "@/src/domain/timesheet";
import type { IconName } from "@/src/theme/icons";
import type { Tone } from "@/src/theme/theme";

export const PROBLEM_APPEARANCES: Record<StatementPart, { icon: IconName; tone: Tone }> = {
  hours: { icon: "time", tone: "warning" },
  breaks: { icon: "cafe", tone: "warning" },
  injury: { icon: "medkit", tone: "danger" },
};
