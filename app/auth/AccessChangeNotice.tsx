import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { useToast } from "@/src/components/useToast";
import type { Role } from "@/src/domain/company";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { dismissAccessChange, getAccessChange } from "@/src/services/profile";

const MAX_NAMED_JOB_COUNT = 2;

/** Explains why a tab or a job has appeared or disappeared, until the user dismisses it. */
export const AccessChangeNotice = (): ReactElement | null => {
  const { t } = useTranslation(["auth", "common"]);
  const toast = useToast();
  const { data: change } = useLocalQuery(getAccessChange);
  const dismiss = useCommand(dismissAccessChange);
  if (!change) return null;

  const { addedRoles, removedRoles, lostJobNames } = change;
  const joinRoles = (roles: Role[]): string => roles.map((role) => t(`common:roles.${role}`)).join(", ");
  const lostJobsText =
    lostJobNames.length > MAX_NAMED_JOB_COUNT
      ? t("access.manyJobsLost", { count: lostJobNames.length })
      : t("access.jobsLost", { names: lostJobNames.join(", ") });
  const sentences = [
    addedRoles.length > 0 &&
      t("access.rolesAdded", { count: addedRoles.length, names: joinRoles(addedRoles) }),
    removedRoles.length > 0 &&
      t("access.rolesRemoved", { count: removedRoles.length, names: joinRoles(removedRoles) }),
    lostJobNames.length > 0 && lostJobsText,
    removedRoles.length + lostJobNames.length > 0 && t("access.workKept"),
  ];

  return (
    <Notice
      tone="info"
      title={t("access.title")}
      message={sentences.filter(Boolean).join(" ")}
      action={{
        label: t("common:actions.ok"),
        onPress: () => dismiss.mutate(undefined, { onError: toast.showError }),
      }}
    />
  );
};
