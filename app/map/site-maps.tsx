import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/app/navigation/routes";
import { NoSitesState } from "@/app/tags/NoSitesState";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useSyncState } from "@/src/hooks/useAccount";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listSiteMaps } from "@/src/services/siteMaps";

import { SiteMapCard } from "./SiteMapCard";

export const SiteMapsScreen = ({ navigation }: RootScreenProps<"SiteMaps">): ReactElement => {
  const { t } = useTranslation("map");
  const isOnline = useSyncState((state) => state.isOnline);
  const query = useLocalQuery(listSiteMaps);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("siteMaps.title")}
          subtitle={t("siteMaps.subtitle")}
          onBack={navigation.goBack}
        />
      }
    >
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t("siteMaps.offline")} />}
      <QueryBoundary query={query}>
        {(siteMaps) =>
          siteMaps.length === 0 ? (
            <NoSitesState />
          ) : (
            siteMaps.map((siteMap) => <SiteMapCard key={siteMap.site.id} siteMap={siteMap} />)
          )
        }
      </QueryBoundary>
    </Screen>
  );
};
