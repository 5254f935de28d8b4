import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RootScreenProps } from "@/app/navigation/routes";
import { NoSitesState } from "@/app/tags/NoSitesState";
import { TagFilterChips } from "@/app/tags/TagFilterChips";
import { filterPins, type TagFilter } from "@/app/tags/tagFilters";
import { TagList } from "@/app/tags/TagList";
import { TagPickerMap } from "@/app/tags/TagPickerMap";
import { useStartInspection } from "@/app/tags/useStartInspection";
import { useTagPins } from "@/app/tags/useTagQueries";
import { EmptyState } from "@/src/components/EmptyState";
import { IconButton } from "@/src/components/IconButton";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { SearchField } from "@/src/components/SearchField";
import type { Site } from "@/src/domain/company";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getSiteSelection } from "@/src/services/selectedSite";
import { spacing } from "@/src/theme/scales";

const FILTERS = ["all", "due", "failed"] as const;

interface TagPickerProps {
  site: Site;
  onBack: () => void;
  onScan: () => void;
}

const TagPicker = ({ site, onBack, onScan }: TagPickerProps): ReactElement => {
  const { t } = useTranslation(["inspections", "map"]);
  const insets = useSafeAreaInsets();
  const startInspection = useStartInspection();
  const pinsQuery = useTagPins(site.id);
  const [isMapShown, setIsMapShown] = useState(false);
  const [filter, setFilter] = useState<TagFilter>("all");
  const [search, setSearch] = useState("");

  const pickTag = (tagId: string): void => void startInspection(tagId, { replace: true });

  const clearFilters = (): void => {
    setFilter("all");
    setSearch("");
  };

  const header = (
    <>
      <ScreenHeader
        title={t("pickTitle")}
        subtitle={site.name}
        onBack={onBack}
        trailing={
          <IconButton
            icon={isMapShown ? "list-outline" : "map-outline"}
            label={t(isMapShown ? "map:showList" : "map:showMap")}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        }
      />
      {!isMapShown && <SearchField label={t("map:search")} value={search} onChangeText={setSearch} />}
      <TagFilterChips pins={pinsQuery.data} filters={FILTERS} filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen isScrollable={false} isFullWidth={isMapShown} header={header}>
      <QueryBoundary query={pinsQuery} skeletonStyle={{ paddingHorizontal: spacing.lg }}>
        {(pins) => {
          if (isMapShown)
            return <TagPickerMap site={site} tags={filterPins(pins, filter)} onPick={pickTag} />;
          return pins.length === 0 ? (
            <EmptyState
              icon="pricetag-outline"
              title={t("map:noTags.title")}
              message={t("tab.noTags")}
              action={{ label: t("scanTag"), icon: "qr-code-outline", onPress: onScan }}
            />
          ) : (
            <TagList
              siteId={site.id}
              filter={filter}
              search={search.trim()}
              bottomInset={insets.bottom + spacing.lg}
              onSelect={({ id }) => pickTag(id)}
              onClearFilters={clearFilters}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
};

export const PickTagScreen = ({ navigation }: RootScreenProps<"PickTag">): ReactElement => {
  const { t } = useTranslation("inspections");
  const query = useLocalQuery(getSiteSelection);
  const site = query.data?.site;
  if (site) {
    return <TagPicker site={site} onBack={navigation.goBack} onScan={() => navigation.replace("ScanTag")} />;
  }
  return (
    <Screen header={<ScreenHeader title={t("pickTitle")} onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>{() => <NoSitesState />}</QueryBoundary>
    </Screen>
  );
};
