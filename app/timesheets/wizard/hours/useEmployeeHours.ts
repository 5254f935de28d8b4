import { useShallow } from "zustand/react/shallow";

import type { LaborLine } from "@/src/domain/timesheet";
import { type HoursCell, listEmployeeLines } from "@/src/domain/timesheetHours";
import type { InvalidEntry } from "@/src/domain/wizardState";

import { useWizard } from "../wizardContext";

interface EmployeeHours {
  lines: LaborLine[];
  invalidEntries: InvalidEntry[];
  activeCell: HoursCell | null;
}

/** Subscribes to one person's part of the grid, so an edit of another row causes no render. */
export const useEmployeeHours = (employeeId: string): EmployeeHours => {
  const lines = useWizard(useShallow((wizard) => listEmployeeLines(wizard.content, employeeId)));
  const invalidEntries = useWizard(
    useShallow((wizard) => wizard.state.invalidEntries.filter((entry) => entry.employeeId === employeeId)),
  );
  const activeCell = useWizard(({ keypadTarget }) =>
    keypadTarget?.employeeId === employeeId ? keypadTarget : null,
  );
  return { lines, invalidEntries, activeCell };
};
