import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { canEditTags } from "@/app/tags/tagPermissions";
import type { useTagPins } from "@/app/tags/useTagQueries";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { useProfile } from "@/src/hooks/useProfile";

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
      {isEmpty && (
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
  buttonRow: { pointerEvents: "box-none" },
});
