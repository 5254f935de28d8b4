import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { useSelectedSite } from "@/app/tags/useSelectedSite";
import { EmptyState } from "@/src/components/EmptyState";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { getTagDetail } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";

import { SiteTagMap } from "./SiteTagMap";

export const MapTab = ({ navigation, route }: TabScreenProps<"Map">): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const account = useAccount();
  const toast = useToast();
  const { site, isLoading, error, refetch, selectSite, pickSite } = useSelectedSite();
  const [selection, setSelection] = useState<{ siteId: string; tagId: string } | null>(null);
  const requestedTagId = route.params?.tagId;

  // Another screen can ask for a tag on any of the user's sites.
  const showTag = useEffectEvent(async (tagId: string): Promise<void> => {
    navigation.setParams({ tagId: undefined });
    const detail = await getTagDetail(account, { tagId, now: account.dependencies.clock.getTime() });
    if (!detail) return toast.showInfo(t("tagMissing.title"));
    selectSite(detail.tag.siteId);
    setSelection({ siteId: detail.tag.siteId, tagId });
  });

  useEffect(() => {
    if (requestedTagId !== undefined) void showTag(requestedTagId);
  }, [requestedTagId]);

  if (site) {
    return (
      <SiteTagMap
        key={site.id}
        site={site}
        selectedTagId={selection?.siteId === site.id ? selection.tagId : null}
        onSelect={(tagId) => setSelection(tagId === null ? null : { siteId: site.id, tagId })}
        onPickSite={pickSite}
      />
    );
  }

  return (
    <TabScreen title={t("common:tabs.Map")}>
      <QueryBoundary
        query={{ data: isLoading || error ? undefined : null, error, isError: Boolean(error), refetch }}
        skeletonStyle={styles.gutter}
      >
        {() => <EmptyState icon="map-outline" title={t("noSites.title")} message={t("noSites.message")} />}
      </QueryBoundary>
    </TabScreen>
  );
};

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.lg } });
