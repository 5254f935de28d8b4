import type { TimesheetContent } from "@/src/domain/timesheet";
import { updateSuggestedSplits } from "@/src/domain/timesheetHours";
import { useAccount } from "@/src/hooks/useAccount";
import { createSplitContextQuery, getSplitContext } from "@/src/services/knownHours";

import { useWizardSession } from "./wizardContext";

/** Another date or job, or a removed column, changes the suggested split. Returns a function that applies it to the changed content. */
export const useResplit = (): ((changedContent: TimesheetContent) => Promise<TimesheetContent>) => {
  const account = useAccount();
  const { store } = useWizardSession();
  return async (changedContent) => {
    const { timesheetId, content } = store.getState();
    const previousContext = await getSplitContext(account, createSplitContextQuery(timesheetId, content));
    const context = await getSplitContext(account, createSplitContextQuery(timesheetId, changedContent));
    return updateSuggestedSplits({ content, context: previousContext }, { content: changedContent, context });
  };
};
