import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsConnected } from "@/app/tags/useIsConnected";
import { Pill } from "@/src/components/Pill";
import { MINUTE_MS } from "@/src/domain/dates";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";

/** Offline, says how old the pins' statuses are. */
export const SyncAgePill = (): ReactElement | null => {
  const { t } = useTranslation("map");
  const { formatAge } = useFormatters();
  const now = useNow(MINUTE_MS);
  const isConnected = useIsConnected();
  const lastPullAt = useSyncState((state) => state.lastPullAt);
  if (isConnected || lastPullAt === null) return null;
  return (
    <Pill
      icon="time"
      tone="warning"
      label={t("asOf", { age: formatAge(lastPullAt, now) })}
      style={styles.pill}
    />
  );
};

const styles = StyleSheet.create({ pill: { pointerEvents: "none" } });
