import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabScreenProps } from "@/app/navigation/routes";
import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { CreateTagForm } from "@/app/tags/CreateTagForm";
import { MapButtons } from "@/app/tags/MapButtons";
import { useSiteLayers } from "@/app/tags/useSiteLayers";
import { SyncBanner } from "@/app/unsent/SyncBanner";
import { Row } from "@/src/components/Row";
import { SearchField } from "@/src/components/SearchField";
import type { Site } from "@/src/domain/company";
import { useProfile } from "@/src/hooks/useProfile";
import { useDependencies } from "@/src/hooks/useRuntime";
import type { TagSummary } from "@/src/services/tags";
import { sizes, spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import type { MapPin } from "@/src/types/map";

import { DragPrompt } from "./DragPrompt";
import { HardwareBackHandler } from "./HardwareBackHandler";
import { MapNotices, SyncAgePill } from "./MapNotices";
import { MoveTagPicker } from "./MoveTagPicker";
import { SiteBar } from "./SiteBar";
import { TagFilterChips } from "./TagFilterChips";
import type { TagFilter } from "./tagFilters";
import { TagList } from "./TagList";
import { TagPanel } from "./TagPanel";
import { canEditTags } from "./tagPermissions";
import { ESTIMATED_SHEET_HEIGHT, TagSheet } from "./TagSheet";
import { useMapController } from "./useMapController";

interface SiteTagMapProps {
  site: Site;
  selectedTagId: string | null;
  onSelect: (tagId: string | null) => void;
  onPickSite: () => void;
}

/** The search field and the filter chips, with their gaps. */
const TOP_CONTROLS_HEIGHT = 2 * sizes.target + 2 * spacing.md;
const SITE_BAR_HEIGHT = sizes.target + spacing.sm;

export const SiteTagMap = ({ site, selectedTagId, onSelect, onPickSite }: SiteTagMapProps): ReactElement => {
  const { t } = useTranslation("map");
  const styles = useStyles(getStyles);
  const { MapView } = useDependencies();
  const { user } = useProfile();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isWideLayout = useIsWideLayout();
  const isFocused = useIsFocused();
  const navigation = useNavigation<TabScreenProps<"Map">["navigation"]>();
  const layers = useSiteLayers(site);
  const [filter, setFilter] = useState<TagFilter>("all");
  const [searchText, setSearchText] = useState("");
  const [isListView, setIsListView] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0);

  const padding = {
    top: insets.top + (isWideLayout ? spacing.lg : TOP_CONTROLS_HEIGHT),
    bottom: tabBarInset + (isWideLayout ? 0 : SITE_BAR_HEIGHT),
    left: spacing.md,
    right: spacing.md,
  };
  const selectionPadding = isWideLayout ? padding : { ...padding, bottom: sheetHeight };
  const controller = useMapController({ site, filter, selectedTagId, onSelect, padding, selectionPadding });
  const { drag, openForm, setOpenForm, pinsQuery } = controller;

  const search = searchText.trim();
  const isMapCovered = !isWideLayout && (isListView || search !== "");
  const openTagId = drag.pin ? null : selectedTagId;
  const isSheetOpen = !isWideLayout && openTagId !== null;
  const closeTag = (): void => onSelect(null);
  const closeForm = (): void => setOpenForm(null);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: isSheetOpen ? { display: "none" } : undefined });
  }, [navigation, isSheetOpen]);

  const selectListedTag = ({ id }: TagSummary): void => {
    Keyboard.dismiss();
    if (!isWideLayout && !isListView) setSearchText("");
    onSelect(id);
  };
  const clearFilters = (): void => {
    setFilter("all");
    setSearchText("");
  };
  const toggleList = (): void => {
    setIsListView(!isMapCovered);
    setSearchText("");
  };
  const switchToCrosshair = (pin: MapPin): void => {
    drag.cancelDrag();
    setOpenForm({ kind: "move", pin });
  };
  const handleCreated = (tagId: string): void => {
    closeForm();
    clearFilters();
    onSelect(tagId);
  };

  const mapButtons = <MapButtons onPickLayer={layers.pickLayer} onLocate={controller.requestLocation} />;
  const siteBar = (
    <SiteBar
      siteName={site.name}
      onPickSite={onPickSite}
      listToggle={isWideLayout ? undefined : { isListShown: isMapCovered, onToggle: toggleList }}
      onCreateTag={canEditTags(user, site.id) ? () => setOpenForm({ kind: "create" }) : undefined}
    />
  );
  const browser = (
    <>
      <View style={styles.controls}>
        {isWideLayout && siteBar}
        <Row>
          <SearchField
            label={t("search")}
            value={searchText}
            onChangeText={setSearchText}
            onFocus={closeTag}
            style={styles.fill}
          />
          {!isWideLayout && !isMapCovered && mapButtons}
        </Row>
        <TagFilterChips pins={pinsQuery.data} filter={filter} onChange={setFilter} />
        {(!isSheetOpen || isMapCovered) && <SyncBanner />}
        <SyncAgePill />
      </View>
      {(isWideLayout || isMapCovered) && (
        <TagList
          key={filter}
          siteId={site.id}
          filter={filter}
          search={search}
          bottomInset={padding.bottom}
          onSelect={selectListedTag}
          onClearFilters={clearFilters}
        />
      )}
    </>
  );
  const draggedPin = drag.pin;

  return (
    <View style={styles.screen}>
      {isWideLayout && (
        <View style={[styles.sidePanel, { paddingTop: insets.top + spacing.sm }]}>
          {openTagId === null ? (
            browser
          ) : (
            <ScrollView
              key={openTagId}
              contentContainerStyle={{ paddingBottom: tabBarInset, paddingTop: spacing.xs }}
            >
              <View style={styles.sideBanner}>
                <SyncBanner />
              </View>
              <TagPanel tagId={openTagId} site={site} source="map" onClose={closeTag} />
            </ScrollView>
          )}
        </View>
      )}
      <View style={styles.fill}>
        <View aria-hidden={isMapCovered} style={styles.fill}>
          <MapView
            {...layers.viewProps}
            {...controller.viewProps}
            bottomInset={isSheetOpen ? sheetHeight : tabBarInset + bottomControlsHeight}
          />
        </View>
        <View style={[styles.overlay, isMapCovered && styles.cover, { paddingTop: insets.top + spacing.xs }]}>
          {isWideLayout ? <View style={styles.sideButtons}>{mapButtons}</View> : browser}
        </View>
        <View
          aria-hidden={isSheetOpen}
          style={[styles.bottomControls, { bottom: tabBarInset }]}
          onLayout={(event) => setBottomControlsHeight(event.nativeEvent.layout.height)}
        >
          {draggedPin ? (
            <DragPrompt
              tagNumber={draggedPin.number}
              onUseCrosshair={() => switchToCrosshair(draggedPin)}
              onCancel={drag.cancelDrag}
            />
          ) : (
            <>
              {!isMapCovered && (
                <MapNotices
                  siteId={site.id}
                  pinsQuery={pinsQuery}
                  isSiteMapMissing={layers.isSiteMapMissing}
                />
              )}
              {!isWideLayout && siteBar}
            </>
          )}
        </View>
      </View>
      {isFocused && openTagId !== null && <HardwareBackHandler onBack={closeTag} />}
      {isFocused && draggedPin && <HardwareBackHandler onBack={drag.cancelDrag} />}
      {isSheetOpen && (
        <TagSheet
          tagId={openTagId}
          site={site}
          source="map"
          onClose={closeTag}
          onHeightChange={setSheetHeight}
        />
      )}
      {openForm?.kind === "create" && (
        <CreateTagForm
          site={site}
          initialPoint={openForm.point}
          source="map"
          onCreated={handleCreated}
          onCancel={closeForm}
        />
      )}
      {openForm?.kind === "move" && (
        <MoveTagPicker tag={openForm.pin} site={site} editor={controller.editor} onClose={closeForm} />
      )}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  fill: { flex: 1 },
  sidePanel: {
    width: 360,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  sideBanner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sideButtons: { alignSelf: "flex-end", padding: spacing.md },
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "box-none" },
  cover: { backgroundColor: colors.background, pointerEvents: "auto" },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  bottomControls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: sizes.readableWidth,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
}));
