import { listRepeatDates } from "@/src/domain/timesheetRepeat";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { getRepeatSuggestion, type RepeatSuggestion } from "@/src/services/timesheetTemplates";
import type { Account } from "@/src/sync/account";

/** `_dates` is part of the query key, so the suggestion is read again at noon and at midnight. */
const getSuggestionForDates = (account: Account, _dates: string[]): Promise<RepeatSuggestion | null> =>
  getRepeatSuggestion(account);

export const useRepeatSuggestion = (now: number): RepeatSuggestion | null => {
  const dates = listRepeatDates(now).map(({ date }) => date);
  return useLocalQueryWith({ keepPreviousData: true }, getSuggestionForDates, dates).data ?? null;
};
