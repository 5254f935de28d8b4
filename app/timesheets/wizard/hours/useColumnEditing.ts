import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useToast } from "@/src/components/useToast";
import type { CostCode, JobTask } from "@/src/domain/company";
import type { LaborColumn } from "@/src/domain/timesheet";
import {
  addColumn,
  createColumn,
  findColumn,
  removeColumn,
  replaceColumn,
} from "@/src/domain/timesheetColumns";
import { useAccount } from "@/src/hooks/useAccount";
import { joinParts } from "@/src/utils/joinParts";

import { getColumnLabel } from "../columnLabels";
import { useEditContent } from "../useEditContent";
import { useResplit } from "../useResplit";
import { useWizardSession } from "../wizardContext";

interface ColumnEditing {
  /** A null `columnId` opens the sheet to add a column. */
  openColumnSheet: (columnId: string | null) => void;
  /** Adds a column, or changes the one for which the sheet is open. */
  chooseColumn: (costCode: CostCode, task: JobTask | null) => Promise<void>;
  openColumnMenu: (column: LaborColumn) => Promise<void>;
}

export const useColumnEditing = (): ColumnEditing => {
  const { t } = useTranslation(["wizard", "common"]);
  const account = useAccount();
  const pickOption = useOptionPicker();
  const { store } = useWizardSession();
  const toast = useToast();
  const editContent = useEditContent();
  const resplit = useResplit();

  const openColumnSheet = (columnId: string | null): void =>
    store.setState({ columnSheet: { columnId }, keypadTarget: null });

  const chooseColumn = async (costCode: CostCode, task: JobTask | null): Promise<void> => {
    const changedColumnId = store.getState().columnSheet?.columnId;
    const column = createColumn(changedColumnId ?? account.dependencies.createId(), costCode, task);
    store.setState({ columnSheet: null });
    await editContent((content) =>
      changedColumnId ? replaceColumn(content, column) : addColumn(content, column),
    );
    const chosenColumn = findColumn(store.getState().content.columns, column.costCodeId, column.fromTaskId);
    if (chosenColumn) store.setState({ selectedColumnId: chosenColumn.id });
  };

  const confirmAndRemove = async (column: LaborColumn): Promise<void> => {
    const { content } = store.getState();
    const isInUse = [...content.laborLines, ...content.extras].some((item) => item.columnId === column.id);
    const confirmation = {
      title: t("columns.removeTitle", { name: getColumnLabel(column) }),
      message: t("columns.removeMessage"),
      confirmLabel: t("common:actions.remove"),
      isDestructive: true,
    };
    const changedContent = await resplit(removeColumn(content, column.id));
    await editContent(() => changedContent, {
      confirmation: isInUse ? confirmation : undefined,
    });
  };

  const openColumnMenu = async (column: LaborColumn): Promise<void> => {
    store.setState({ keypadTarget: null });
    const action = await pickOption<"change" | "remove">({
      title: column.costCodeName,
      message: joinParts([
        t("columns.code", { code: column.costCode }),
        column.taskName,
        column.poNumber,
        column.workOrder,
      ]),
      options: [
        { label: t("columns.change"), value: "change", icon: "swap-horizontal" },
        { label: t("columns.remove"), value: "remove", icon: "trash-outline", isDestructive: true },
      ],
    });
    if (action === "change") openColumnSheet(column.id);
    if (action === "remove") await confirmAndRemove(column).catch(toast.showError);
  };

  return { openColumnSheet, chooseColumn, openColumnMenu };
};
