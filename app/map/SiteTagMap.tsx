import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabScreenProps } from "@/app/navigation/routes";
import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { CreateTagForm } from "@/app/tags/CreateTagForm";
import { MapButtons } from "@/app/tags/MapButtons";
import type { TagFilter } from "@/app/tags/tagFilters";
import { canEditTags } from "@/app/tags/tagPermissions";
import { useIsConnected } from "@/app/tags/useIsConnected";
import { useSiteLayers } from "@/app/tags/useSiteLayers";
import type { Site } from "@/src/domain/company";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useProfile } from "@/src/hooks/useProfile";
import { useDependencies } from "@/src/hooks/useRuntime";
import type { TagSummary } from "@/src/services/tags";
import { sizes, spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import type { MapPin } from "@/src/types/map";

import { DragPrompt } from "./DragPrompt";
import { TagChangeForm } from "./forms/TagChangeForm";
import { MapNotices } from "./MapNotices";
import { getMapPaddings, getSheetHeight, SITE_BAR_HEIGHT } from "./mapPadding";
import { TagSheet } from "./panel/TagSheet";
import { SidePanel } from "./SidePanel";
import { SiteBar } from "./SiteBar";
import { TagBrowser } from "./TagBrowser";
import { useMapController } from "./useMapController";

interface SiteTagMapProps {
  site: Site;
  selectedTagId: string | null;
  onSelect: (tagId: string | null) => void;
  onPickSite: () => void;
}

export const SiteTagMap = ({ site, selectedTagId, onSelect, onPickSite }: SiteTagMapProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { MapView } = useDependencies();
  const { user } = useProfile();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isWideLayout = useIsWideLayout();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const navigation = useNavigation<TabScreenProps<"Map">["navigation"]>();
  const layers = useSiteLayers(site);
  const [filter, setFilter] = useState<TagFilter>("all");
  const [searchText, setSearchText] = useState("");
  const [isListView, setIsListView] = useState(false);
  const [sheetContentHeight, setSheetContentHeight] = useState<number>();
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0);

  const { height: windowHeight } = useWindowDimensions();
  const sheetHeight = getSheetHeight(windowHeight, sheetContentHeight);
  const paddings = getMapPaddings({
    windowHeight,
    topInset: insets.top,
    tabBarInset,
    sheetHeight,
    isWideLayout,
    isConnected,
  });
  const controller = useMapController({ site, filter, selectedTagId, onSelect, paddings });
  const { drag, openForm, setOpenForm, pinsQuery } = controller;

  const isMapCovered = !isWideLayout && (isListView || searchText.trim() !== "");
  const openTagId = drag.pin ? null : selectedTagId;
  const isSheetOpen = !isWideLayout && openTagId !== null;
  const closeTag = (): void => onSelect(null);
  const closeForm = (): void => setOpenForm(null);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: isSheetOpen ? { display: "none" } : undefined });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isSheetOpen]);

  const selectListedTag = ({ id }: TagSummary): void => {
    Keyboard.dismiss();
    if (!isWideLayout && !isListView) setSearchText("");
    onSelect(id);
  };
  const toggleList = (): void => {
    setIsListView(!isMapCovered);
    setSearchText("");
  };
  const switchToCrosshair = (pin: MapPin): void => {
    drag.cancelDrag();
    setOpenForm({ kind: "move", tag: pin });
  };
  const handleCreated = (tagId: string): void => {
    closeForm();
    setFilter("all");
    setSearchText("");
    onSelect(tagId);
  };

  const handleBack = (): void => {
    if (drag.pin) drag.cancelDrag();
    else if (openTagId !== null) closeTag();
    else toggleList();
  };
  useHardwareBack(
    handleBack,
    isFocused && !openForm && (drag.pin !== null || openTagId !== null || isMapCovered),
  );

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
    <TagBrowser
      siteId={site.id}
      pins={pinsQuery.data}
      filter={filter}
      searchText={searchText}
      isListShown={isWideLayout || isMapCovered}
      isBannerShown={!isSheetOpen || isMapCovered}
      listBottomInset={isWideLayout ? tabBarInset : 0}
      buttons={!isWideLayout && !isMapCovered && mapButtons}
      onFilterChange={setFilter}
      onSearchChange={setSearchText}
      onSearchFocus={closeTag}
      onSelect={selectListedTag}
    />
  );
  const draggedPin = drag.pin;
  // The side rail covers the left inset in the wide layout.
  const sideInsets = { paddingLeft: isWideLayout ? 0 : insets.left, paddingRight: insets.right };

  return (
    <View style={styles.screen}>
      {isWideLayout && (
        <SidePanel
          tagId={openTagId}
          onOpenForm={setOpenForm}
          onCloseTag={closeTag}
          siteBar={siteBar}
          browser={browser}
        />
      )}
      <View style={styles.fill}>
        <View aria-hidden={isMapCovered} style={styles.fill}>
          <MapView
            {...layers.viewProps}
            {...controller.viewProps}
            bottomInset={isSheetOpen ? sheetHeight : tabBarInset + bottomControlsHeight}
          />
        </View>
        <View style={[styles.statusBarScrim, { height: insets.top }]} />
        <View
          style={[
            StyleSheet.absoluteFill,
            isMapCovered ? styles.cover : touchStyles.passThrough,
            { paddingTop: insets.top + spacing.xs, paddingBottom: tabBarInset + SITE_BAR_HEIGHT },
            sideInsets,
          ]}
        >
          {isWideLayout ? <View style={styles.sideButtons}>{mapButtons}</View> : browser}
        </View>
        <View
          aria-hidden={isSheetOpen}
          style={[styles.bottomControls, touchStyles.passThrough, sideInsets, { bottom: tabBarInset }]}
          onLayout={(event) => setBottomControlsHeight(event.nativeEvent.layout.height)}
        >
          {draggedPin ? (
            <DragPrompt
              site={site}
              pin={draggedPin}
              drag={drag}
              onUseCrosshair={() => switchToCrosshair(draggedPin)}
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
      {isSheetOpen && (
        <TagSheet
          tagId={openTagId}
          source="map"
          onOpenForm={setOpenForm}
          onClose={closeTag}
          onHeightChange={setSheetContentHeight}
        />
      )}
      {controller.chooserSheet}
      {openForm?.kind === "create" && (
        <CreateTagForm
          site={site}
          initialPoint={openForm.point}
          source="map"
          onCreated={handleCreated}
          onCancel={closeForm}
        />
      )}
      {openForm && openForm.kind !== "create" && (
        <TagChangeForm request={openForm} site={site} source="map" onClose={closeForm} />
      )}
    </View>
  );
};

const touchStyles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });

const getStyles = createStyleFactory(({ colors }) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  fill: { flex: 1 },
  // Keeps the status bar's text readable over the map.
  statusBarScrim: {
    position: "absolute",
    top: 0,
    right: 0,
    left: 0,
    opacity: 0.8,
    backgroundColor: colors.background,
  },
  sideButtons: { alignSelf: "flex-end", padding: spacing.md },
  cover: { backgroundColor: colors.background },
  bottomControls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: sizes.readableWidth,
    gap: spacing.sm,
  },
}));
