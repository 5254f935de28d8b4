import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { useToast } from "@/src/components/useToast";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getLastCrew } from "@/src/services/timesheetTemplates";

import { useWizard } from "../wizardContext";
import { useCrewEditing } from "./useCrewEditing";

/** Stays in place after copying, so the list below does not move under the finger. */
export const CopyCrewCard = (): ReactElement | null => {
  const { t } = useTranslation(["wizard", "common"]);
  const { formatDate } = useFormatters();
  const toast = useToast();
  const { addMembers } = useCrewEditing();
  const timesheetId = useWizard((wizard) => wizard.timesheetId);
  const { jobId, crew } = useWizard((wizard) => wizard.content);
  const lastCrew = useLocalQuery(getLastCrew, timesheetId, jobId).data;
  if (!lastCrew) return null;

  const isCopied = lastCrew.crew.every(({ employeeId }) =>
    crew.some((member) => member.employeeId === employeeId),
  );
  const copyCrew = async (): Promise<void> => {
    const { omittedNames } = lastCrew;
    if ((await addMembers(lastCrew.crew)) && omittedNames.length > 0) {
      toast.showInfo(t("omitted", { names: omittedNames.join(", ") }));
    }
  };

  return (
    <Card isPadded={false}>
      <ListRow
        leading={
          <IconSquare icon={isCopied ? "checkmark" : "people"} tone={isCopied ? "success" : "primary"} />
        }
        title={isCopied ? t("crew.copied") : t("crew.copy")}
        subtitle={`${formatDate(lastCrew.date)} · ${t("common:units.people", { count: lastCrew.crew.length })}`}
        trailing={!isCopied && <Icon name="add-circle" size={26} color="primary" />}
        onPress={isCopied ? undefined : copyCrew}
      />
    </Card>
  );
};
