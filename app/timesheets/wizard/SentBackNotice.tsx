import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { useReasonText } from "@/src/hooks/useReasonText";

import { useWizard } from "./wizardContext";

export const SentBackNotice = (): ReactElement | null => {
  const { t } = useTranslation("wizard");
  const getReasonText = useReasonText();
  const event = useWizard((wizard) => wizard.sentBackEvent);
  if (!event) return null;
  return (
    <Notice
      tone="danger"
      icon="arrow-undo"
      title={event.actorName ? t("sentBackBy", { name: event.actorName }) : t("sentBackByServer")}
      message={event.reasons.length > 0 ? event.reasons.map(getReasonText).join("\n") : (event.comment ?? "")}
    />
  );
};
