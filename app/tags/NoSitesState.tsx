import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/src/components/EmptyState";

export const NoSitesState = (): ReactElement => {
  const { t } = useTranslation("map");
  return <EmptyState icon="business-outline" title={t("noSites.title")} message={t("noSites.message")} />;
};
