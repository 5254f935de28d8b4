import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShareInspectionButton } from "@/app/reports/ShareInspectionButton";
import { canEditTags } from "@/app/tags/tagPermissions";
import { useIsConnected } from "@/app/tags/useIsConnected";
import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { ErrorState } from "@/src/components/ErrorState";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import { useAccount, useSyncState } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useProfile } from "@/src/hooks/useProfile";
import { fetchInspection, getInspection } from "@/src/services/inspections";

import { INSPECTION_DOWNLOAD_KEY } from "../photos/usePhotoImage";
import { UnsentNotice } from "../UnsentNotice";
import { InspectionRecord } from "./InspectionRecord";

interface InspectionDetailProps {
  inspectionId: string;
  /** Omitted when the detail is a pane beside the list. */
  onBack?: () => void;
}

export const InspectionDetail = ({ inspectionId, onBack }: InspectionDetailProps): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const account = useAccount();
  const { user } = useProfile();
  const { formatDateTime } = useFormatters();
  const startInspection = useStartInspection();
  const isConnected = useIsConnected();
  const lastPullAt = useSyncState((state) => state.lastPullAt);
  const query = useLocalQuery(getInspection, inspectionId);
  const inspection = query.data?.inspection;
  // It runs again after each pull, which brings the links of photos that were still uploading.
  const download = useQuery({
    queryKey: [INSPECTION_DOWNLOAD_KEY, inspectionId, lastPullAt],
    queryFn: () => fetchInspection(account, inspectionId).then(() => getInspection(account, inspectionId)),
    select: (record) => record !== null,
    enabled: isConnected,
    gcTime: 0,
  });
  const retryAction = { label: t("common:actions.retry"), onPress: () => download.refetch() };

  const renderMissing = (): ReactElement => {
    const isStored = download.data === true;
    if (download.isFetching || isStored) return <SkeletonRows />;
    if (isConnected && download.isError)
      return <ErrorState error={download.error} onRetry={retryAction.onPress} />;
    const cause = isConnected ? "notFound" : "offline";
    return (
      <EmptyState
        icon={isConnected ? "clipboard-outline" : "cloud-offline-outline"}
        title={t(`detail.${cause}.title`)}
        message={t(`detail.${cause}.message`)}
        action={{ ...retryAction, variant: "tonal" }}
      />
    );
  };

  const footer = inspection && canEditTags(user, inspection.siteId) && (
    <Button variant="tonal" label={t("inspectAgain")} onPress={() => startInspection(inspection.tagId)} />
  );

  return (
    <Screen
      isEmbedded={!onBack}
      header={
        <ScreenHeader
          title={inspection?.tagNumber ?? t("inspection")}
          subtitle={inspection && formatDateTime(inspection.submittedAt)}
          onBack={onBack}
          trailing={inspection && <ShareInspectionButton inspectionId={inspectionId} />}
        />
      }
      footer={footer}
    >
      <QueryBoundary query={query}>
        {(record) =>
          record ? (
            <>
              <UnsentNotice inspectionId={inspectionId} />
              {download.isError && (
                <Notice tone="warning" message={t("detail.photosFailed")} action={retryAction} />
              )}
              <InspectionRecord inspection={record.inspection} />
            </>
          ) : (
            renderMissing()
          )
        }
      </QueryBoundary>
    </Screen>
  );
};
