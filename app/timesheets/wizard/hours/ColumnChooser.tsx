import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { EmptyState } from "@/src/components/EmptyState";
import { RowGroup } from "@/src/components/GroupedRow";
import { Icon } from "@/src/components/Icon";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Pill } from "@/src/components/Pill";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { SearchField } from "@/src/components/SearchField";
import { SectionHeader } from "@/src/components/SectionHeader";
import type { CostCode, JobTask } from "@/src/domain/company";
import { matchesSearch } from "@/src/domain/search";
import type { LaborColumn } from "@/src/domain/timesheet";
import { findColumn } from "@/src/domain/timesheetColumns";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listCostCodes, listTasks } from "@/src/services/reference";
import { joinParts } from "@/src/utils/joinParts";

import { useTaskPicker } from "../useTaskPicker";

interface ColumnChooserProps {
  jobId: string;
  initialTaskId: string | null;
  columns: LaborColumn[];
  onChoose: (costCode: CostCode, task: JobTask | null) => void;
}

const MIN_SEARCHABLE_COUNT = 9;
/** The list is not virtualized. The search field reaches the rest. */
const MAX_LISTED_COUNT = 50;

export const ColumnChooser = ({
  jobId,
  initialTaskId,
  columns,
  onChoose,
}: ColumnChooserProps): ReactElement => {
  const { t } = useTranslation("wizard");
  const pickTask = useTaskPicker();
  const [taskId, setTaskId] = useState(initialTaskId);
  const [searchText, setSearchText] = useState("");
  const tasksQuery = useLocalQuery(listTasks, jobId);
  const costCodesQuery = useLocalQuery(listCostCodes, jobId);
  const tasks = tasksQuery.data ?? [];
  const task = tasks.find(({ id }) => id === taskId) ?? null;
  const costCodes = costCodesQuery.data?.filter((costCode) => costCode.active) ?? [];
  const matches = costCodes.filter((costCode) => matchesSearch(searchText, [costCode.name, costCode.code]));

  // Without the tasks, a column would be added without its purchase order.
  if (!tasksQuery.data || !costCodesQuery.data || costCodes.length === 0) {
    return (
      <QueryBoundary<unknown> query={tasksQuery.data ? costCodesQuery : tasksQuery}>
        {() => (
          <EmptyState
            icon="pricetags-outline"
            title={t("columns.emptyTitle")}
            message={t("columns.emptyMessage")}
          />
        )}
      </QueryBoundary>
    );
  }

  const changeTask = async (): Promise<void> => {
    const pickedTask = await pickTask(tasks, taskId);
    if (pickedTask !== undefined) setTaskId(pickedTask?.id ?? null);
  };
  const taskName = task?.name ?? t("task.none");

  return (
    <>
      {(task || tasks.some(({ active }) => active)) && (
        <>
          <SectionHeader title={t("columns.taskSection")} />
          <Card isPadded={false}>
            <ListRow
              leading={<IconSquare icon="link" tone={task ? "info" : "neutral"} />}
              title={taskName}
              subtitle={task ? joinParts([task.poNumber, task.workOrder]) : t("task.linkHint")}
              accessibilityLabel={t("columns.taskLabel", { name: taskName })}
              chevron="down"
              onPress={changeTask}
            />
          </Card>
        </>
      )}
      <SectionHeader title={t("columns.section")} />
      {costCodes.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t("columns.search")} value={searchText} onChangeText={setSearchText} />
      )}
      <RowGroup>
        {matches.slice(0, MAX_LISTED_COUNT).map((costCode) => (
          <ListRow
            key={costCode.id}
            title={costCode.name}
            subtitle={costCode.code}
            trailing={
              findColumn(columns, costCode.id, task?.id ?? null) ? (
                <Pill tone="neutral" icon="checkmark" label={t("columns.added")} />
              ) : (
                <Icon name="add-circle" size={26} color="primary" />
              )
            }
            onPress={() => onChoose(costCode, task)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <AppText color="textSecondary">{t("columns.noMatch")}</AppText>}
      {matches.length > MAX_LISTED_COUNT && (
        <AppText variant="secondary">
          {t("columns.more", { count: matches.length - MAX_LISTED_COUNT })}
        </AppText>
      )}
    </>
  );
};
