import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { EmptyState } from "@/src/components/EmptyState";
import { FloatingActionButton } from "@/src/components/FloatingActionButton";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import type { SummaryRow } from "@/src/database/timesheetSummaries";
import { getLocalDate, MINUTE_MS } from "@/src/domain/dates";
import { canReadOthersTimesheets, isFieldUser } from "@/src/domain/permissions";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery, useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { useProfile } from "@/src/hooks/useProfile";
import { listTimesheets, type TimesheetFilter } from "@/src/services/timesheets";
import { listUnsentItems } from "@/src/services/unsentItems";
import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

import { TimesheetPane } from "./detail/TimesheetPane";
import { IncompleteListBoundary } from "./list/IncompleteListBoundary";
import { NoSelectionPane } from "./list/NoSelectionPane";
import { PAGE_SIZE, SummaryList } from "./list/SummaryList";
import { TimesheetListHeader } from "./list/TimesheetListHeader";
import { TimesheetRow } from "./list/TimesheetRow";
import { useRepeatSuggestion } from "./list/useRepeatSuggestion";
import { useDeleteDraft } from "./useDeleteDraft";

export const TimesheetsTab = ({ navigation }: TabScreenProps<"Timesheets">): ReactElement => {
  const { t } = useTranslation(["timesheets", "common"]);
  const { formatDate } = useFormatters();
  const { user } = useProfile();
  const isWideLayout = useIsWideLayout();
  const tabBarInset = useTabBarInset();
  const deleteDraft = useDeleteDraft();
  const now = useNow(MINUTE_MS);
  const today = getLocalDate(now);
  const canCreate = isFieldUser(user);
  const defaultFilter: TimesheetFilter = {
    owner: canCreate ? "mine" : "everyone",
    jobId: null,
    dateRange: null,
  };

  const [chosenFilter, setChosenFilter] = useState<TimesheetFilter | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const filter = chosenFilter ?? defaultFilter;
  const pageQuery = useLocalQueryWith({ keepPreviousData: true }, listTimesheets, filter, rowLimit);
  const hasPulled = useSyncState((state) => state.lastPullAt !== null);
  const suggestion = useRepeatSuggestion(now);
  const { data: unsentItems = [] } = useLocalQuery(listUnsentItems);

  const sheets = pageQuery.data?.sections.flatMap((section) => section.rows) ?? [];
  const shownId = isWideLayout ? (sheets.find(({ id }) => id === selectedId) ?? sheets[0])?.id : undefined;
  const isFiltered = filter.jobId !== null || filter.dateRange !== null;
  const isUnused = sheets.length === 0 && !isFiltered;
  const hasNewActionInEmptyState = canCreate && isUnused && hasPulled && filter.owner === "mine";
  const newAction = {
    label: t("new"),
    icon: "add",
    onPress: () => navigation.navigate("TimesheetWizard"),
  } as const;

  const changeFilter = (nextFilter: TimesheetFilter): void => {
    setChosenFilter(nextFilter);
    setRowLimit(PAGE_SIZE);
  };

  const openSheet = ({ id, status }: SummaryRow): void => {
    if (isWideLayout) setSelectedId(id);
    else navigation.navigate(status === "draft" ? "TimesheetWizard" : "TimesheetDetail", { timesheetId: id });
  };

  const header = (!isUnused || (canCreate && canReadOthersTimesheets(user))) && (
    <TimesheetListHeader
      today={today}
      filter={filter}
      suggestion={canCreate && !isFiltered ? suggestion : null}
      isAwaitingReview={
        filter.owner === "mine" &&
        sheets.some(({ status }) => status === "queued" || status === "pending_approval")
      }
      onFilterChange={changeFilter}
    />
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t("noMatch.title")}
      message={t("noMatch.message")}
      action={{
        variant: "tonal",
        label: t("common:actions.clearFilters"),
        onPress: () => changeFilter({ ...filter, jobId: null, dateRange: null }),
      }}
    />
  ) : (
    <IncompleteListBoundary isShared={filter.owner === "everyone"}>
      <EmptyState
        icon="time-outline"
        title={t("empty.title")}
        message={t(canCreate ? "empty.message" : "empty.approverMessage")}
        action={hasNewActionInEmptyState ? newAction : undefined}
      />
    </IncompleteListBoundary>
  );
  const detail = shownId ? <TimesheetPane key={shownId} timesheetId={shownId} /> : <NoSelectionPane />;

  return (
    <TabScreen
      title={t("title")}
      subtitle={capitalizeFirstLetter(formatDate(today, "long"))}
      detail={isUnused ? undefined : detail}
    >
      <QueryBoundary query={pageQuery} skeletonStyle={styles.skeleton}>
        {(page) => (
          <>
            <SummaryList
              page={page}
              header={header || null}
              emptyState={emptyState}
              getSectionTitle={(status) => t(`common:status.${status}`)}
              renderRow={({ sheet, isFirst, isLast }) => (
                <TimesheetRow
                  sheet={sheet}
                  isFirst={isFirst}
                  isLast={isLast}
                  isSelected={sheet.id === shownId}
                  showsForeman={filter.owner === "everyone"}
                  uploadError={
                    unsentItems.find(
                      (item) =>
                        item.entity === "timesheet" && item.entityId === sheet.id && item.state === "failed",
                    )?.lastError
                  }
                  onPress={() => openSheet(sheet)}
                  onDelete={sheet.status === "draft" ? () => deleteDraft(sheet) : undefined}
                />
              )}
              onLoadMore={setRowLimit}
            />
            {canCreate && !hasNewActionInEmptyState && (
              <FloatingActionButton {...newAction} bottomInset={tabBarInset} />
            )}
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
};

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
