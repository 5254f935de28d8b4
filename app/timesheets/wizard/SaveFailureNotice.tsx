import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useReasonText } from "@/src/hooks/useReasonText";

import { useWizard, useWizardSession } from "./wizardContext";

export const SaveFailureNotice = (): ReactElement | null => {
  const { t } = useTranslation(["wizard", "common"]);
  const getReasonText = useReasonText();
  const { autosaver } = useWizardSession();
  const saveError = useWizard((wizard) => wizard.saveError);
  useAnnouncement(saveError === null ? null : t("saveFailed.title"));
  if (saveError === null) return null;
  return (
    <Notice
      tone="danger"
      title={t("saveFailed.title")}
      message={getReasonText(saveError)}
      action={{ label: t("common:actions.retry"), onPress: autosaver.save }}
    />
  );
};
