import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/src/components/Sheet";

import { useWizard, useWizardSession } from "../wizardContext";
import { ColumnChooser } from "./ColumnChooser";
import { useColumnEditing } from "./useColumnEditing";

export const ColumnSheet = (): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const { store } = useWizardSession();
  const { chooseColumn } = useColumnEditing();
  const columnSheet = useWizard((wizard) => wizard.columnSheet);
  const jobId = useWizard((wizard) => wizard.content.jobId);
  const taskId = useWizard((wizard) => wizard.content.taskId);
  const columns = useWizard((wizard) => wizard.content.columns);
  if (!columnSheet) return null;

  const changedColumn = columns.find((column) => column.id === columnSheet.columnId);
  return (
    <Sheet
      isFullHeight
      title={changedColumn ? t("columns.change") : t("columns.add")}
      subtitle={changedColumn && t("columns.changeHint")}
      onClose={() => store.setState({ columnSheet: null })}
    >
      <ColumnChooser
        jobId={jobId}
        initialTaskId={changedColumn ? changedColumn.fromTaskId : taskId}
        columns={columns}
        onChoose={chooseColumn}
      />
    </Sheet>
  );
};
