import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/src/components/EmptyState";

export const NoSelectionPane = (): ReactElement => {
  const { t } = useTranslation("timesheets");
  return (
    <EmptyState
      icon="document-text-outline"
      tone="neutral"
      title={t("noSelection.title")}
      message={t("noSelection.message")}
    />
  );
};
