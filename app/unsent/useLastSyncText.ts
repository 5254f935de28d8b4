import { useTranslation } from "react-i18next";

import { MINUTE_MS } from "@/src/domain/dates";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";

export const useLastSyncText = (): string => {
  const { t } = useTranslation("sync");
  const { formatAge } = useFormatters();
  const now = useNow(MINUTE_MS);
  const lastPullAt = useSyncState((state) => state.lastPullAt);
  return lastPullAt === null ? t("neverSynced") : t("lastSync", { age: formatAge(lastPullAt, now) });
};
