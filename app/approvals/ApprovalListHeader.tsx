import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NotificationPrompt } from "@/app/notifications/NotificationPrompt";
import { JobFilterChip } from "@/app/timesheets/list/JobFilterChip";
import { formatCount } from "@/app/timesheets/list/SummaryList";
import { Chip, ChipRow } from "@/src/components/Chip";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { type ApprovalFilter, countPendingApprovals, type UnsentDecision } from "@/src/services/approvals";
import { spacing } from "@/src/theme/scales";

import { RefusedDecisionNotice } from "./RefusedDecisionNotice";

interface ApprovalListHeaderProps {
  filter: ApprovalFilter;
  decisions: UnsentDecision[];
  onFilterChange: (filter: ApprovalFilter) => void;
}

/** Further refusals move up as these are dismissed. Unsent items lists them all. */
const MAX_NOTICE_COUNT = 2;

export const ApprovalListHeader = ({
  filter,
  decisions,
  onFilterChange,
}: ApprovalListHeaderProps): ReactElement => {
  const { t } = useTranslation("approvals");
  const { data: pendingCount = 0 } = useLocalQueryWith(
    { keepPreviousData: true },
    countPendingApprovals,
    filter.jobId,
  );
  const refusedDecisions = decisions.filter(({ refusal }) => refusal !== null).slice(0, MAX_NOTICE_COUNT);
  return (
    <View style={styles.header}>
      <ChipRow>
        <Chip
          label={pendingCount > 0 ? `${t("views.pending")} ${formatCount(pendingCount)}` : t("views.pending")}
          isSelected={filter.view === "pending"}
          onPress={() => onFilterChange({ ...filter, view: "pending" })}
        />
        <Chip
          label={t("views.reviewed")}
          isSelected={filter.view === "reviewed"}
          onPress={() => onFilterChange({ ...filter, view: "reviewed" })}
        />
        <JobFilterChip jobId={filter.jobId} onChange={(jobId) => onFilterChange({ ...filter, jobId })} />
      </ChipRow>
      {refusedDecisions.map((decision) => (
        <RefusedDecisionNotice key={decision.timesheetId} decision={decision} />
      ))}
      <NotificationPrompt audience="approver" />
    </View>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.md } });
