import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/src/components/StatusPill";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { TagSummary } from "@/src/services/tags";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

/** Says why a tag is due, or how long ago it was last inspected. */
export const DuePill = ({ tag, now }: { tag: TagSummary; now: number }): ReactElement => {
  const { t } = useTranslation("inspections");
  const { formatAge } = useFormatters();
  if (tag.lastInspectionAt === null) return <StatusPill status="due" label={t("tab.neverInspected")} />;
  const label =
    tag.dueReason === "changed"
      ? t("tab.changed")
      : capitalizeFirstLetter(formatAge(tag.lastInspectionAt, now));
  return <StatusPill status="due" label={label} />;
};
