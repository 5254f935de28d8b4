import { hasJob } from "@/src/domain/timesheetEditing";
import {
  type EditOutcome,
  saveTimesheet,
  submitTimesheet,
  type TimesheetEdit,
} from "@/src/services/timesheetEditor";
import type { Account } from "@/src/sync/account";
import type { Unsubscribe } from "@/src/types/common";

import type { WizardStore } from "./wizardStore";

/** A save that ends sooner leaves the indicator as it is, so it does not flicker on each keystroke. */
const SAVING_INDICATOR_DELAY_MS = 300;

export interface Autosaver {
  /** Saves each change of the store, and calls `onSuperseded` if a pull replaces the sheet. */
  start(onSuperseded: () => void): Unsubscribe;
  /** Never rejects: the outcome goes to the store's `saveState`. */
  save(): Promise<void>;
  /**
   * Resolves to false if the sheet was superseded, and rejects if a rule refuses it or the write fails.
   * A second call shares the first one's outcome, so a double tap submits once.
   */
  submit(): Promise<boolean>;
}

export const createAutosaver = (account: Account, store: WizardStore): Autosaver => {
  const initial = store.getState();
  let baseContent = initial.isStored ? initial.content : null;
  let baseState = initial.state;
  let activeWrite: Promise<unknown> | null = null;
  let submission: Promise<boolean> | null = null;
  let isClosed = false;
  let notifySuperseded: (() => void) | null = null;

  const getEdit = (): TimesheetEdit => {
    const { timesheetId, content, state } = store.getState();
    return { timesheetId, baseContent, content, state };
  };

  const hasUnsavedChanges = (): boolean =>
    store.getState().content !== baseContent || store.getState().state !== baseState;

  const applyOutcome = (edit: TimesheetEdit, outcome: EditOutcome): void => {
    baseContent = edit.content;
    baseState = edit.state;
    if (outcome === "stored") return;
    isClosed = true;
    notifySuperseded?.();
  };

  /** Changes made during a write go into the next one, so at most one write is waiting. */
  const saveUntilCurrent = async (): Promise<void> => {
    const timer = setTimeout(() => {
      if (hasUnsavedChanges()) store.setState({ saveState: "saving" });
    }, SAVING_INDICATOR_DELAY_MS);
    try {
      do {
        const edit = getEdit();
        applyOutcome(edit, await saveTimesheet(account, edit));
      } while (!isClosed && hasUnsavedChanges());
      store.setState({ saveState: "saved", saveError: null, isStored: true });
    } catch (error) {
      account.dependencies.logger.reportError(`Saving timesheet ${initial.timesheetId} failed`, error);
      store.setState({ saveState: "failed", saveError: error });
    } finally {
      clearTimeout(timer);
      activeWrite = null;
    }
  };

  const save = async (): Promise<void> => {
    const { content } = store.getState();
    const hasNothingToStore = baseContent === null && (content === initial.content || !hasJob(content));
    if (isClosed || hasNothingToStore) return;
    activeWrite ??= saveUntilCurrent();
    await activeWrite;
  };

  const saveAndSubmit = async (): Promise<boolean> => {
    await save();
    if (isClosed) return false;
    // Closed during the write, so that its own commit is not taken for a pull.
    isClosed = true;
    try {
      const edit = getEdit();
      const outcome = await submitTimesheet(account, edit);
      applyOutcome(edit, outcome);
      store.setState({ saveState: "saved", saveError: null });
      return outcome === "stored";
    } catch (error) {
      isClosed = false;
      submission = null;
      throw error;
    }
  };

  const submit = (): Promise<boolean> => (submission ??= saveAndSubmit());

  const start = (onSuperseded: () => void): Unsubscribe => {
    notifySuperseded = onSuperseded;
    const unsubscribeFromStore = store.subscribe((current, previous) => {
      if (current.content !== previous.content || current.state !== previous.state) void save();
    });
    // A save compares the stored sheet with `baseContent`, so it also detects a change made by a pull.
    const unsubscribeFromCommits = account.database.onCommit((tableNames) => {
      if (tableNames.has("timesheet_documents")) void save();
    });
    return () => {
      notifySuperseded = null;
      unsubscribeFromStore();
      unsubscribeFromCommits();
    };
  };

  return { start, save, submit };
};
