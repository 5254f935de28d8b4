import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useReasonText } from "@/src/hooks/useReasonText";
import { joinParts } from "@/src/utils/joinParts";

import { useWizard, useWizardSession } from "./wizardContext";

interface SaveFailureNoticeProps {
  /** Renders one row without the reason. */
  isCompact?: boolean;
}

export const SaveFailureNotice = ({ isCompact = false }: SaveFailureNoticeProps): ReactElement | null => {
  const { t } = useTranslation(["wizard", "common"]);
  const getReasonText = useReasonText();
  const { autosaver } = useWizardSession();
  const saveError = useWizard((wizard) => wizard.saveError);
  useAnnouncement(saveError === null ? null : t("saveFailed.title"));
  if (saveError === null) return null;
  if (isCompact) {
    return (
      <Button
        variant="dangerTonal"
        size="compact"
        icon="alert-circle"
        label={joinParts([t("common:saveState.failed"), t("common:actions.retry")])}
        onPress={autosaver.save}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      title={t("saveFailed.title")}
      message={getReasonText(saveError)}
      action={{ label: t("common:actions.retry"), onPress: autosaver.save }}
    />
  );
};
