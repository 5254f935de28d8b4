import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { NoSitesState } from "@/app/tags/NoSitesState";
import { useSelectedSite } from "@/app/tags/useSelectedSite";
import { Chip, ChipRow } from "@/src/components/Chip";
import { EmptyState } from "@/src/components/EmptyState";
import { ErrorState } from "@/src/components/ErrorState";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import { useAccount } from "@/src/hooks/useAccount";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { listRecentInspections } from "@/src/services/inspections";
import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import { InspectionDetail } from "./detail/InspectionDetail";
import { SiteOverview } from "./tab/SiteOverview";

export const InspectionsTab = ({ navigation }: TabScreenProps<"Inspections">): ReactElement => {
  const { t } = useTranslation(["inspections", "map", "common"]);
  const account = useAccount();
  const isWideLayout = useIsWideLayout();
  const paddingBottom = useTabBarInset();
  const { site, sites, isLoading, error, refetch, pickSite } = useSelectedSite();
  const siteId = site?.id ?? "";
  const pull = useMutation({ mutationFn: () => account.sync.pull() });
  const [selection, setSelection] = useState<{ siteId: string; inspectionId: string } | null>(null);
  const latestQuery = useLocalQueryWith({ enabled: isWideLayout }, listRecentInspections, {
    siteId,
    limit: 1,
  });
  const selectedId = selection?.siteId === siteId ? selection.inspectionId : latestQuery.data?.[0]?.id;

  const openInspection = (inspectionId: string): void =>
    isWideLayout
      ? setSelection({ siteId, inspectionId })
      : navigation.navigate("InspectionDetail", { inspectionId });

  const renderContent = (): ReactElement => {
    if (site) {
      return (
        <SiteOverview
          key={siteId}
          siteId={siteId}
          selectedInspectionId={(isWideLayout && selectedId) || null}
          onOpenInspection={openInspection}
        />
      );
    }
    if (isLoading) return <SkeletonRows />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <NoSitesState />;
  };

  const detail = selectedId ? (
    <InspectionDetail key={selectedId} inspectionId={selectedId} />
  ) : (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t("tab.noSelection.title")}
      message={t("tab.noSelection.message")}
    />
  );
  const canChangeSite = site !== null && sites.length > 1;

  return (
    <TabScreen
      title={t("common:tabs.Inspections")}
      subtitle={canChangeSite ? undefined : site?.name}
      detail={site || isLoading ? detail : undefined}
    >
      <ScrollView
        refreshControl={<RefreshControl refreshing={pull.isPending} onRefresh={() => pull.mutate()} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {canChangeSite && (
          <ChipRow>
            <Chip
              isDropdown
              label={site.name}
              accessibilityLabel={t("map:changeSite", { site: site.name })}
              onPress={pickSite}
            />
          </ChipRow>
        )}
        {renderContent()}
      </ScrollView>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
