import { useTranslation } from "react-i18next";

import { LONG_DAY_HOURS } from "@/src/domain/hours";
import type { TimesheetFlag } from "@/src/domain/timesheet";

export const useFlagLabel = (): ((flag: TimesheetFlag) => string) => {
  const { t } = useTranslation("approvals");
  return ({ kind, subjects }) => t(`flags.labels.${kind}`, { total: subjects.length, limit: LONG_DAY_HOURS });
};
