import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NotificationPrompt } from "@/app/notifications/NotificationPrompt";
import { Chip, ChipRow } from "@/src/components/Chip";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { canReadOthersTimesheets, isFieldUser } from "@/src/domain/permissions";
import { useProfile } from "@/src/hooks/useProfile";
import type { TimesheetFilter } from "@/src/services/timesheets";
import type { RepeatSuggestion } from "@/src/services/timesheetTemplates";
import { spacing } from "@/src/theme/scales";

import { DateFilterChip } from "./DateFilterChip";
import { JobFilterChip } from "./JobFilterChip";
import { MissingDatesNotice } from "./MissingDatesNotice";
import { RepeatCard } from "./RepeatCard";

interface TimesheetListHeaderProps {
  today: string;
  filter: TimesheetFilter;
  suggestion: RepeatSuggestion | null;
  isAwaitingReview: boolean;
  onFilterChange: (filter: TimesheetFilter) => void;
}

const OWNERS: TimesheetFilter["owner"][] = ["mine", "everyone"];

export const TimesheetListHeader = (props: TimesheetListHeaderProps): ReactElement => {
  const { today, filter, suggestion, isAwaitingReview, onFilterChange } = props;
  const { t } = useTranslation("timesheets");
  const { user } = useProfile();
  const pickOption = useOptionPicker();

  const pickOwner = async (): Promise<void> => {
    const options = OWNERS.map((value) => ({ value, label: t(`filters.owners.${value}`) }));
    const owner = await pickOption({ title: t("filters.owner"), options, selectedValue: filter.owner });
    if (owner) onFilterChange({ ...filter, owner });
  };

  return (
    <View style={styles.header}>
      {suggestion && <RepeatCard suggestion={suggestion} today={today} />}
      {isAwaitingReview && <NotificationPrompt audience="foreman" />}
      <ChipRow>
        {isFieldUser(user) && canReadOthersTimesheets(user) && (
          <Chip
            isDropdown
            label={t(`filters.owners.${filter.owner}`)}
            isSelected={filter.owner === "everyone"}
            onPress={pickOwner}
          />
        )}
        <JobFilterChip jobId={filter.jobId} onChange={(jobId) => onFilterChange({ ...filter, jobId })} />
        <DateFilterChip
          today={today}
          dateRange={filter.dateRange}
          onChange={(dateRange) => onFilterChange({ ...filter, dateRange })}
        />
      </ChipRow>
      {filter.dateRange && <MissingDatesNotice range={{ jobId: filter.jobId, ...filter.dateRange }} />}
    </View>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.md } });
