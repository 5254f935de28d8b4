import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Site } from "@/src/domain/company";
import type { Coordinates } from "@/src/domain/tag";
import { useDependencies } from "@/src/hooks/useRuntime";
import { spacing } from "@/src/theme/scales";
import type { MapPin } from "@/src/types/map";

import { createPointTarget, NO_PADDING, TAG_ZOOM } from "./cameraTargets";
import { MapButtons } from "./MapButtons";
import { usePinChooser } from "./usePinChooser";
import { useSiteCamera } from "./useSiteCamera";
import { useSiteLayers } from "./useSiteLayers";
import { useUserLocation } from "./useUserLocation";

interface TagPickerMapProps {
  site: Site;
  tags: readonly MapPin[];
  onPick: (tagId: string) => void;
}

const SITE_PADDING = { top: spacing.lg, right: spacing.lg, bottom: spacing.lg, left: spacing.lg };

/** A site's tags as pins that can be tapped. It fills its parent. */
export const TagPickerMap = ({ site, tags, onPick }: TagPickerMapProps): ReactElement => {
  const { MapView } = useDependencies();
  const insets = useSafeAreaInsets();
  const layers = useSiteLayers(site);
  const { choosePin, chooserSheet } = usePinChooser();
  const [cameraTarget, setCameraTarget] = useSiteCamera(site, SITE_PADDING);
  const { position, requestLocation } = useUserLocation(useIsFocused(), (point) =>
    setCameraTarget(createPointTarget(point, NO_PADDING, TAG_ZOOM)),
  );

  const handlePress = async (_point: Coordinates, pinIds: string[]): Promise<void> => {
    const pin = await choosePin(tags, pinIds);
    if (pin) onPick(pin.id);
  };

  return (
    <View style={styles.container}>
      <MapView
        {...layers.viewProps}
        pins={tags}
        selectedPin={null}
        draggablePin={null}
        userLocation={position}
        cameraTarget={cameraTarget}
        bottomInset={insets.bottom}
        onPress={handlePress}
      />
      <View style={styles.buttons}>
        <MapButtons onPickLayer={layers.pickLayer} onLocate={requestLocation} />
      </View>
      {chooserSheet}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  buttons: { position: "absolute", top: spacing.md, right: spacing.lg },
});
