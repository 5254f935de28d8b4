import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/src/components/StatusPill";
import type { TagState } from "@/src/domain/tag";

export const TagStatusPill = ({ state }: { state: TagState }): ReactElement => {
  const { t } = useTranslation("map");
  return <StatusPill status={state} label={state === "failed" ? t("doNotUse") : undefined} />;
};
