import { createStore, type StoreApi } from "zustand/vanilla";

import type { SaveState } from "@/src/components/SavedIndicator";
import type { LaborColumn, TimesheetSignature } from "@/src/domain/timesheet";
import type { HoursCell } from "@/src/domain/timesheetHours";
import type { WizardState } from "@/src/domain/wizardState";
import type { EditableTimesheet } from "@/src/services/timesheetEditor";

/** A null `employeeId` stands for everyone. */
export type KeypadTarget = HoursCell | { employeeId: null; columnId: string; field: "total" };

/** `content` and `state` are saved as they change. The other fields last only while the wizard is open. */
export interface WizardStoreState extends EditableTimesheet {
  /** Null until a new sheet is first saved. */
  saveState: SaveState | null;
  saveError: unknown;
  keypadTarget: KeypadTarget | null;
  selectedColumnId: string | null;
  /** Set while the cost code sheet is open. A null `columnId` adds a column. */
  columnSheet: { columnId: string | null } | null;
  startsAtFirstPad: boolean;
  /** The signatures that the user agreed to clear on this step, so each keystroke does not ask again. */
  acknowledgedSignatures: TimesheetSignature[];
}

export type WizardStore = StoreApi<WizardStoreState>;

export const createWizardStore = (sheet: EditableTimesheet): WizardStore =>
  createStore<WizardStoreState>(() => ({
    ...sheet,
    saveState: sheet.isStored ? "saved" : null,
    saveError: null,
    keypadTarget: null,
    selectedColumnId: null,
    columnSheet: null,
    startsAtFirstPad: false,
    acknowledgedSignatures: [],
  }));

export const updateWizardState = (store: WizardStore, changes: Partial<WizardState>): void =>
  store.setState(({ state }) => ({ state: { ...state, ...changes } }));

/** The column that a phone shows. It is undefined only while the sheet has no column. */
export const getSelectedColumn = ({ content, selectedColumnId }: WizardStoreState): LaborColumn | undefined =>
  content.columns.find((column) => column.id === selectedColumnId) ?? content.columns[0];

export const openKeypad = (store: WizardStore, target: KeypadTarget): void =>
  store.setState({ keypadTarget: target, selectedColumnId: target.columnId });
