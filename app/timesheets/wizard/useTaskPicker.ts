import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import type { JobTask } from "@/src/domain/company";
import { joinParts } from "@/src/utils/joinParts";

/** Resolves to the chosen task, to null for "No task", and to undefined if the user cancels. */
type PickTask = (tasks: JobTask[], selectedTaskId: string | null) => Promise<JobTask | null | undefined>;

export const useTaskPicker = (): PickTask => {
  const { t } = useTranslation("wizard");
  const pickOption = useOptionPicker();
  return (tasks, selectedTaskId) =>
    pickOption<JobTask | null>({
      title: t("task.pickerTitle"),
      options: [
        ...tasks
          .filter((task) => task.active)
          .map((task) => ({ label: joinParts([task.name, task.poNumber]), value: task })),
        { label: t("task.none"), value: null },
      ],
      selectedValue: tasks.find((task) => task.id === selectedTaskId) ?? null,
    });
};
