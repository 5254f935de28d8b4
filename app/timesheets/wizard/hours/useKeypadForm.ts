import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";

import { MAX_DAY_HOURS } from "@/src/domain/hours";
import type { Reason } from "@/src/domain/reason";
import { hoursFormSchema } from "@/src/domain/timesheetForms";
import { getCellHours, listEmployeeLines, type SplitContext } from "@/src/domain/timesheetHours";
import { isSameCell } from "@/src/domain/wizardState";

import { useWizardSession } from "../wizardContext";
import type { KeypadTarget, WizardStoreState } from "../wizardStore";
import { applyKey, deleteLastKey } from "./keypadText";
import { useHoursEditing } from "./useHoursEditing";

interface KeypadForm {
  text: string;
  /** True until the first key, which replaces the text. */
  isTextSelected: boolean;
  error: Reason | null;
  changeText: (text: string) => void;
  pressKey: (key: string) => void;
  pressDelete: () => void;
  applyToEveryone: () => void;
}

const getStoredText = ({ content, state }: WizardStoreState, target: KeypadTarget): string => {
  if (target.employeeId === null) return "";
  const invalidEntry = state.invalidEntries.find((entry) => isSameCell(entry, target));
  const hours = getCellHours(listEmployeeLines(content, target.employeeId), target);
  return invalidEntry?.text ?? (hours === 0 ? "" : String(hours));
};

/** One person's input is validated and applied on each key. Everyone's is applied on request. */
export const useKeypadForm = (target: KeypadTarget, splitContext: SplitContext): KeypadForm => {
  const { store } = useWizardSession();
  const { enterHours, enterInvalidText, enterEveryoneHours } = useHoursEditing(splitContext);
  const [isTextSelected, setIsTextSelected] = useState(true);
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(hoursFormSchema),
    mode: "onChange",
    defaultValues: { hours: getStoredText(store.getState(), target) },
  });
  const { field, fieldState } = useController({ control, name: "hours" });

  const restoreUnlessApplied = (isApplied: boolean): void => {
    if (isApplied) return;
    reset({ hours: getStoredText(store.getState(), target) });
    setIsTextSelected(true);
  };

  const changeText = (text: string): void => {
    setIsTextSelected(false);
    field.onChange(text);
    if (target.employeeId === null) return;
    void handleSubmit(
      ({ hours }) => enterHours(target, hours).then(restoreUnlessApplied),
      () => enterInvalidText(target, text).then(restoreUnlessApplied),
    )();
  };

  const applyToEveryone = handleSubmit(async ({ hours }) => {
    // An untouched field closes the keypad. Clearing the column takes an explicit 0.
    const isBlank = getValues("hours").trim() === "";
    if (isBlank || (await enterEveryoneHours(target.columnId, hours))) store.setState({ keypadTarget: null });
  });

  const errorCode = fieldState.error?.message;
  return {
    text: field.value,
    isTextSelected,
    error: errorCode ? { code: errorCode, params: { limit: MAX_DAY_HOURS } } : null,
    changeText,
    pressKey: (key) => changeText(applyKey(getValues("hours"), key, isTextSelected)),
    pressDelete: () => changeText(deleteLastKey(getValues("hours"), isTextSelected)),
    applyToEveryone: () => void applyToEveryone(),
  };
};
