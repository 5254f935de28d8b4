import {
  type HoursCell,
  setCellHours,
  setEveryoneHours,
  type SplitContext,
} from "@/src/domain/timesheetHours";
import { removeReplacedEntries } from "@/src/domain/wizardState";

import { useEditContent } from "../useEditContent";
import { useWizardSession } from "../wizardContext";

/** Each function resolves to false if the edit was refused or cancelled. */
interface HoursEditing {
  enterHours: (cell: HoursCell, hours: number) => Promise<boolean>;
  /** Keeps the text for correction and empties the cell, so that its old value cannot be submitted. */
  enterInvalidText: (cell: HoursCell, text: string) => Promise<boolean>;
  enterEveryoneHours: (columnId: string, hours: number) => Promise<boolean>;
}

export const useHoursEditing = (splitContext: SplitContext): HoursEditing => {
  const { store } = useWizardSession();
  const editContent = useEditContent();

  const editCell = (cell: HoursCell, hours: number, invalidText: string | null): Promise<boolean> => {
    const otherEntries = removeReplacedEntries(store.getState().state.invalidEntries, cell);
    const invalidEntries =
      invalidText === null ? otherEntries : [...otherEntries, { ...cell, text: invalidText }];
    return editContent((content) => setCellHours(content, cell, hours, splitContext), {
      stateChanges: { invalidEntries },
    });
  };

  return {
    enterHours: (cell, hours) => editCell(cell, hours, null),
    enterInvalidText: (cell, text) => editCell(cell, 0, text),
    enterEveryoneHours: (columnId, hours) => {
      const invalidEntries = store
        .getState()
        .state.invalidEntries.filter((entry) => entry.columnId !== columnId);
      return editContent((content) => setEveryoneHours(content, columnId, hours, splitContext), {
        stateChanges: { invalidEntries },
      });
    },
  };
};
