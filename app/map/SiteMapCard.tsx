import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { cancelSiteMapDownload, downloadSiteMap, removeSiteMap, type SiteMap } from "@/src/services/siteMaps";
import { getTransferStore } from "@/src/services/siteMapTransfers";
import type { StatusAppearance } from "@/src/theme/statusAppearance";

const APPEARANCES = {
  unavailable: { icon: "map-outline", tone: "neutral" },
  none: { icon: "cloud-download-outline", tone: "neutral" },
  outdated: { icon: "refresh", tone: "warning" },
  ready: { icon: "checkmark-circle", tone: "success" },
  downloading: { icon: "cloud-download", tone: "info" },
  failed: { icon: "alert-circle", tone: "danger" },
} as const satisfies Record<string, StatusAppearance>;

export const SiteMapCard = ({ siteMap }: { siteMap: SiteMap }): ReactElement => {
  const { site, uri, byteCount } = siteMap;
  const { t } = useTranslation(["map", "common"]);
  const { formatByteSize } = useFormatters();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const transfer = useStore(getTransferStore(account), (transfers) => transfers[site.id]);
  const status = transfer?.status ?? siteMap.status;
  const progress = transfer?.status === "downloading" ? transfer : null;
  const totalByteCount = progress?.totalByteCount ?? byteCount;

  const getSizeText = (): string | null => {
    if (totalByteCount === null || status === "unavailable") return null;
    const total = formatByteSize(totalByteCount);
    return progress
      ? t("siteMaps.progress", { received: formatByteSize(progress.receivedByteCount), total })
      : total;
  };

  const startDownload = (): Promise<void> => downloadSiteMap(account, site.id);
  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t("siteMaps.removeTitle", { site: site.name }),
      message: t("siteMaps.removeMessage"),
      confirmLabel: t("siteMaps.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await removeSiteMap(account, site.id);
  };

  const renderAction = (
    label: string,
    variant: "tonal" | "outline",
    runAction: () => Promise<void>,
  ): ReactElement => (
    <Button
      variant={variant}
      size="compact"
      label={label}
      accessibilityLabel={t("siteMaps.actionLabel", { action: label, site: site.name })}
      onPress={() => runAction().catch(toast.showError)}
      style={styles.action}
    />
  );

  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare {...APPEARANCES[status]} />}
        title={site.name}
        subtitle={[t(`siteMaps.${status}`), getSizeText()].filter(Boolean).join(" · ")}
      />
      {progress && (
        <ProgressBar label={site.name} value={progress.receivedByteCount} max={totalByteCount ?? 0} />
      )}
      {status !== "unavailable" && (
        <Row>
          {progress &&
            renderAction(t("common:actions.cancel"), "outline", () =>
              cancelSiteMapDownload(account, site.id),
            )}
          {!progress && uri !== null && renderAction(t("common:actions.remove"), "outline", confirmRemoval)}
          {status === "none" && renderAction(t("siteMaps.download"), "tonal", startDownload)}
          {status === "outdated" && renderAction(t("siteMaps.update"), "tonal", startDownload)}
          {status === "failed" && renderAction(t("common:actions.retry"), "tonal", startDownload)}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ action: { flex: 1 } });
