import type { TimesheetContent } from "@/src/domain/timesheet";
import { resplitHours } from "@/src/domain/timesheetHours";
import { useAccount } from "@/src/hooks/useAccount";
import { createSplitContextQuery, getSplitContext } from "@/src/services/knownHours";

import { useWizardSession } from "../wizardContext";

/** Another date or job changes the suggested split. Returns a function that applies it to the changed content. */
export const useResplit = (): ((changedContent: TimesheetContent) => Promise<TimesheetContent>) => {
  const account = useAccount();
  const { store } = useWizardSession();
  return async (changedContent) => {
    const { timesheetId, content } = store.getState();
    const previousContext = await getSplitContext(account, createSplitContextQuery(timesheetId, content));
    const context = await getSplitContext(account, createSplitContextQuery(timesheetId, changedContent));
    return resplitHours(changedContent, context, previousContext);
  };
};
