import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsConnected } from "@/app/tags/useIsConnected";
import { useTagPins } from "@/app/tags/useTagQueries";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { MINUTE_MS } from "@/src/domain/dates";
import { useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import { useProfile } from "@/src/hooks/useProfile";

import { canEditTags } from "./tagPermissions";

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

interface MapNoticesProps {
  siteId: string;
  pinsQuery: ReturnType<typeof useTagPins>;
  isSiteMapMissing: boolean;
}

/** Explains a map that is empty or incomplete. */
export const MapNotices = ({ siteId, pinsQuery, isSiteMapMissing }: MapNoticesProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const navigation = useNavigation();
  const { user } = useProfile();
  const isPulling = useSyncState((state) => state.isPulling && state.lastPullAt === null);
  const isEmpty = pinsQuery.data?.length === 0;

  return (
    <>
      {pinsQuery.isError && (
        <Notice
          tone="danger"
          message={t("common:loadFailed")}
          action={{ label: t("common:actions.retry"), onPress: () => pinsQuery.refetch() }}
        />
      )}
      {isEmpty && isPulling && <Notice tone="info" icon="cloud-download" message={t("downloadingTags")} />}
      {isEmpty && !isPulling && (
        <Notice
          tone="info"
          title={t("noTags.title")}
          message={t(canEditTags(user, siteId) ? "noTags.message" : "noTags.viewerMessage")}
        />
      )}
      {isSiteMapMissing && (
        <Row style={styles.buttonRow}>
          <Button
            variant="tonal"
            size="compact"
            icon="cloud-download-outline"
            label={t("layers.getMap")}
            onPress={() => navigation.navigate("SiteMaps")}
          />
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pill: { pointerEvents: "none" },
  buttonRow: { pointerEvents: "box-none" },
});
