import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { getUnsentItem } from "@/src/services/unsentItems";

/** Renders nothing once the inspection has reached the server. */
export const UnsentNotice = ({ inspectionId }: { inspectionId: string }): ReactElement | null => {
  const { t } = useTranslation(["inspections", "common"]);
  const navigation = useNavigation();
  const getReasonText = useReasonText();
  const { data: item } = useLocalQuery(getUnsentItem, "inspection", inspectionId);
  if (!item) return null;

  return item.state === "failed" ? (
    <Notice
      tone="danger"
      title={t("notSent")}
      message={getReasonText(item.lastError)}
      action={{ label: t("openUnsent"), onPress: () => navigation.navigate("UnsentItems") }}
    />
  ) : (
    <Notice tone="warning" icon="cloud-upload" title={t("notSent")} message={t("notSentMessage")} />
  );
};
