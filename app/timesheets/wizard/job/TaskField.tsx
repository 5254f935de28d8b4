import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { IconButton } from "@/src/components/IconButton";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import { linkTask } from "@/src/domain/timesheetColumns";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listTasks } from "@/src/services/reference";
import { spacing } from "@/src/theme/scales";

import { useEditContent } from "../useEditContent";
import { useTaskPicker } from "../useTaskPicker";
import { useWizard } from "../wizardContext";

export const TaskField = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const pickTask = useTaskPicker();
  const editContent = useEditContent();
  const { jobId, taskId, taskName, poNumber, workOrder } = useWizard((wizard) => wizard.content);
  const tasksQuery = useLocalQuery(listTasks, jobId);

  const changeTask = async (): Promise<void> => {
    const task = await pickTask(tasksQuery.data ?? [], taskId);
    if (task !== undefined && (task?.id ?? null) !== taskId)
      await editContent((content) => linkTask(content, task));
  };

  if (taskId === null) {
    return (
      <QueryBoundary query={tasksQuery} skeletonRowCount={1}>
        {(tasks) =>
          tasks.some((task) => task.active) ? (
            <Card isPadded={false}>
              <ListRow
                leading={<IconSquare icon="link" tone="neutral" />}
                title={t("task.link")}
                subtitle={t("task.linkHint")}
                accessibilityLabel={t("task.link")}
                chevron="down"
                onPress={changeTask}
              />
            </Card>
          ) : (
            <AppText variant="secondary">{t("task.empty")}</AppText>
          )
        }
      </QueryBoundary>
    );
  }

  return (
    <Card>
      <View style={styles.task}>
        <ListRow
          isPadded={false}
          leading={<IconSquare icon="link" tone="info" />}
          title={taskName ?? ""}
          subtitle={t("task.linkedHint")}
          onPress={changeTask}
          style={styles.taskName}
        />
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          label={t("task.unlink")}
          onPress={() => editContent((content) => linkTask(content, null))}
        />
      </View>
      <Row>
        <ValueTile label={t("task.poNumber")} value={poNumber ?? t("task.noValue")} />
        <ValueTile label={t("task.workOrder")} value={workOrder ?? t("task.noValue")} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  task: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  taskName: { flex: 1 },
});
