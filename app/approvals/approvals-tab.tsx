import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { IncompleteListBoundary } from "@/app/timesheets/list/IncompleteListBoundary";
import { NoSelectionPane } from "@/app/timesheets/list/NoSelectionPane";
import { PAGE_SIZE, SummaryList } from "@/app/timesheets/list/SummaryList";
import { useLastSyncText } from "@/app/unsent/useLastSyncText";
import { EmptyState } from "@/src/components/EmptyState";
import { FloatingActionButton } from "@/src/components/FloatingActionButton";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { useLocalQuery, useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { type ApprovalFilter, listApprovals, listUnsentDecisions } from "@/src/services/approvals";
import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import { ApprovalListHeader } from "./ApprovalListHeader";
import { ApprovalPane } from "./ApprovalPane";
import { ApprovalRow } from "./ApprovalRow";
import { useBulkApproval } from "./useBulkApproval";

export const ApprovalsTab = ({ navigation }: TabScreenProps<"Approvals">): ReactElement => {
  const { t } = useTranslation(["approvals", "common"]);
  const isWideLayout = useIsWideLayout();
  const tabBarInset = useTabBarInset();
  const lastSyncText = useLastSyncText();
  const [filter, setFilter] = useState<ApprovalFilter>({ view: "pending", jobId: null });
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  // The pane never moves to another sheet by itself, so a second tap on Approve cannot land on an unread one.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [commentsById, setCommentsById] = useState<Record<string, string>>({});
  const pageQuery = useLocalQueryWith({ keepPreviousData: true }, listApprovals, filter, rowLimit);
  const { data: decisions = [] } = useLocalQuery(listUnsentDecisions, null);
  const bulkApproval = useBulkApproval(filter.jobId);

  const changeFilter = (nextFilter: ApprovalFilter): void => {
    setFilter(nextFilter);
    setRowLimit(PAGE_SIZE);
  };

  const openSheet = (timesheetId: string): void => {
    if (isWideLayout) setSelectedId(timesheetId);
    else navigation.navigate("ApprovalDetail", { timesheetId });
  };

  const isFiltered = filter.jobId !== null;
  const emptyState = (
    <IncompleteListBoundary isShared>
      <EmptyState
        icon={isFiltered ? "funnel-outline" : "checkmark-done-outline"}
        title={t(`empty.${filter.view}.title`)}
        message={isFiltered ? t("empty.filteredMessage") : t(`empty.${filter.view}.message`)}
        action={
          isFiltered
            ? {
                variant: "tonal",
                label: t("common:actions.clearFilters"),
                onPress: () => changeFilter({ ...filter, jobId: null }),
              }
            : undefined
        }
      />
    </IncompleteListBoundary>
  );
  const detail = selectedId ? (
    <ApprovalPane
      key={selectedId}
      timesheetId={selectedId}
      comment={commentsById[selectedId] ?? ""}
      onCommentChange={(comment) => setCommentsById({ ...commentsById, [selectedId]: comment })}
      onDecided={() => setCommentsById((comments) => ({ ...comments, [selectedId]: "" }))}
    />
  ) : (
    <NoSelectionPane />
  );

  return (
    <TabScreen title={t("title")} subtitle={lastSyncText} detail={detail}>
      <QueryBoundary query={pageQuery} skeletonStyle={styles.skeleton}>
        {(page) => (
          <SummaryList
            page={page}
            header={
              <ApprovalListHeader filter={filter} decisions={decisions} onFilterChange={changeFilter} />
            }
            emptyState={emptyState}
            getSectionTitle={(key) => t(`sections.${key}`)}
            getSectionAction={(key) => (key === "unflagged" ? bulkApproval.selectionAction : undefined)}
            renderRow={(item) => (
              <ApprovalRow
                item={item}
                isSelected={isWideLayout && item.sheet.id === selectedId}
                isChecked={bulkApproval.isChecked(item.sheet.id)}
                unsentDecision={decisions.find(({ timesheetId }) => timesheetId === item.sheet.id)?.decision}
                onPress={() => openSheet(item.sheet.id)}
                onCheckChange={(isChecked) => bulkApproval.setIsChecked(item.sheet.id, isChecked)}
              />
            )}
            onLoadMore={setRowLimit}
          />
        )}
      </QueryBoundary>
      {filter.view === "pending" && bulkApproval.approveAction && (
        <FloatingActionButton {...bulkApproval.approveAction} isFullWidth bottomInset={tabBarInset} />
      )}
    </TabScreen>
  );
};

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
