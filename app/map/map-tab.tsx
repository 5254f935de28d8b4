import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { NoSitesState } from "@/app/tags/NoSitesState";
import { useSelectedSite } from "@/app/tags/useSelectedSite";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { HOUR_MS } from "@/src/domain/dates";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { getTagDetail } from "@/src/services/tags";
import { spacing } from "@/src/theme/scales";

import { SiteTagMap } from "./SiteTagMap";

export const MapTab = ({ navigation, route }: TabScreenProps<"Map">): ReactElement => {
  const { t } = useTranslation();
  const { site, isLoading, error, refetch, selectSite, pickSite } = useSelectedSite();
  // The selection is a route parameter, so another screen can open a tag on any of the user's sites.
  const tagId = route.params?.tagId ?? null;
  const { data: detail } = useLocalQueryWith({ enabled: tagId !== null }, getTagDetail, {
    tagId: tagId ?? "",
    now: useNow(HOUR_MS),
  });
  const tagSiteId = detail?.tag.siteId;
  const isTagOnOtherSite = tagSiteId !== undefined && tagSiteId !== site?.id;

  const showSite = useEffectEvent((siteId: string): void => {
    if (siteId !== site?.id) selectSite(siteId);
  });
  // Each navigation has new `params`, also one that asks for the same tag again.
  useEffect(() => {
    if (tagSiteId !== undefined) showSite(tagSiteId);
  }, [route.params, tagSiteId]);

  if (site) {
    return (
      <SiteTagMap
        key={site.id}
        site={site}
        selectedTagId={isTagOnOtherSite ? null : tagId}
        onSelect={(id) => navigation.setParams({ tagId: id ?? undefined })}
        onPickSite={pickSite}
      />
    );
  }

  return (
    <TabScreen title={t("tabs.Map")}>
      <QueryBoundary
        query={{ data: isLoading || error ? undefined : null, error, isError: Boolean(error), refetch }}
        skeletonStyle={styles.gutter}
      >
        {() => <NoSitesState />}
      </QueryBoundary>
    </TabScreen>
  );
};

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.lg } });
