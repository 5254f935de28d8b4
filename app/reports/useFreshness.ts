import { useTranslation } from "react-i18next";

import { useIsConnected } from "@/app/tags/useIsConnected";
import { getLocalDate, MINUTE_MS } from "@/src/domain/dates";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";

/** `isStale` means that the device cannot get newer sheets at the moment. */
export const useFreshness = (): { text: string; isStale: boolean } => {
  const { t } = useTranslation("reports");
  const { formatAge, formatTime, formatRecentTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const lastPullAt = useSyncState((state) => state.lastPullAt);
  const hasSyncProblem = useSyncState((state) => state.pullError !== null || state.authProblem !== null);
  const isStale = !useIsConnected() || hasSyncProblem;

  if (lastPullAt === null) return { text: t("neverSynced"), isStale };
  if (!isStale) return { text: t("updated", { age: formatAge(lastPullAt, now) }), isStale };
  const isToday = getLocalDate(lastPullAt) === getLocalDate(now);
  const time = isToday ? formatTime(lastPullAt) : formatRecentTime(lastPullAt, now);
  return { text: t("asOfLastSync", { time }), isStale };
};
