import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabScreenProps } from "@/app/navigation/routes";
import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { CreateTagForm } from "@/app/tags/CreateTagForm";
import { MapButtons } from "@/app/tags/MapButtons";
import { useIsConnected } from "@/app/tags/useIsConnected";
import { useSiteLayers } from "@/app/tags/useSiteLayers";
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
import { MapNotices } from "./MapNotices";
import { MoveTagPicker } from "./MoveTagPicker";
import { SidePanel } from "./SidePanel";
import { SiteBar } from "./SiteBar";
import { TagBrowser } from "./TagBrowser";
import type { TagFilter } from "./tagFilters";
import { canEditTags } from "./tagPermissions";
import { getSheetHeight, TagSheet } from "./TagSheet";
import { useMapController } from "./useMapController";

interface SiteTagMapProps {
  site: Site;
  selectedTagId: string | null;
  onSelect: (tagId: string | null) => void;
  onPickSite: () => void;
}

/** The search field and the filter chips, with their gaps. */
const TOP_CONTROLS_HEIGHT = 2 * sizes.target + 2 * spacing.md;
/** The sync banner and the age of the last sync, with their gaps. */
const OFFLINE_NOTICES_HEIGHT = 84;
const SITE_BAR_HEIGHT = sizes.target + spacing.sm;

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
  const sheetHeight = getSheetHeight(useWindowDimensions().height, sheetContentHeight);
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0);

  const controlsBottom = insets.top + (isWideLayout ? spacing.lg : TOP_CONTROLS_HEIGHT);
  const padding = {
    top: controlsBottom + (isWideLayout || isConnected ? 0 : OFFLINE_NOTICES_HEIGHT),
    bottom: tabBarInset + (isWideLayout ? 0 : SITE_BAR_HEIGHT),
    left: spacing.md,
    right: spacing.md,
  };
  const selectionPadding = isWideLayout ? padding : { ...padding, top: controlsBottom, bottom: sheetHeight };
  const controller = useMapController({ site, filter, selectedTagId, onSelect, padding, selectionPadding });
  const { drag, openForm, setOpenForm, pinsQuery } = controller;

  const isMapCovered = !isWideLayout && (isListView || searchText.trim() !== "");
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
    setFilter("all");
    setSearchText("");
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

  return (
    <View style={styles.screen}>
      {isWideLayout && (
        <SidePanel site={site} tagId={openTagId} onCloseTag={closeTag} siteBar={siteBar} browser={browser} />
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
            { paddingTop: insets.top + spacing.xs, paddingBottom: padding.bottom },
          ]}
        >
          {isWideLayout ? <View style={styles.sideButtons}>{mapButtons}</View> : browser}
        </View>
        <View
          aria-hidden={isSheetOpen}
          style={[styles.bottomControls, touchStyles.passThrough, { bottom: tabBarInset }]}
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
      {isFocused && openTagId !== null && <HardwareBackHandler onBack={closeTag} />}
      {isFocused && draggedPin && <HardwareBackHandler onBack={drag.cancelDrag} />}
      {isSheetOpen && (
        <TagSheet
          tagId={openTagId}
          site={site}
          source="map"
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
      {openForm?.kind === "move" && (
        <MoveTagPicker tag={openForm.pin} site={site} editor={controller.editor} onClose={closeForm} />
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
