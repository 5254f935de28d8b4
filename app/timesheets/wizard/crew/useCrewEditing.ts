import { useTranslation } from "react-i18next";

import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { CrewMember } from "@/src/domain/timesheet";
import { addCrewMembers, removeCrewMembers } from "@/src/domain/timesheetEditing";
import { useFormatters } from "@/src/hooks/useFormatters";

import { useEditContent } from "../useEditContent";
import { useWizardSession } from "../wizardContext";

interface CrewEditing {
  addMembers: (members: CrewMember[]) => Promise<boolean>;
  /** Asks first if hours would be lost. */
  removeMembers: (members: CrewMember[]) => Promise<boolean>;
}

export const useCrewEditing = (): CrewEditing => {
  const { t } = useTranslation(["wizard", "common"]);
  const { formatHours } = useFormatters();
  const { store } = useWizardSession();
  const editContent = useEditContent();

  const removeMembers = (members: CrewMember[]): Promise<boolean> => {
    const employeeIds = members.map((member) => member.employeeId);
    const lines = store.getState().content.laborLines.filter((line) => employeeIds.includes(line.employeeId));
    const confirmation = {
      title: t("crew.removeTitle", { count: members.length, name: members[0]?.name }),
      message: t("crew.removeMessage", { hours: formatHours(getTotalHours(sumHours(lines))) }),
      confirmLabel: t("common:actions.remove"),
      isDestructive: true,
    };
    return editContent((content) => removeCrewMembers(content, employeeIds), {
      confirmation: lines.length > 0 ? confirmation : undefined,
    });
  };

  return {
    addMembers: (members) => editContent((content) => addCrewMembers(content, members)),
    removeMembers,
  };
};
