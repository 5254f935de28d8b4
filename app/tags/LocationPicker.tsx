import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import type { Site } from "@/src/domain/company";
import { isInsideBounds } from "@/src/domain/siteBounds";
import type { Coordinates } from "@/src/domain/tag";
import { formatCoordinates } from "@/src/domain/tagChanges";
import { useDependencies } from "@/src/hooks/useRuntime";
import { spacing } from "@/src/theme/scales";
import type { MapPin } from "@/src/types/map";

import { createPointTarget, NO_PADDING, TAG_ZOOM } from "./cameraTargets";
import { Crosshair } from "./Crosshair";
import { FullScreenDialog } from "./FullScreenDialog";
import { MapButtons } from "./MapButtons";
import { useSiteLayers } from "./useSiteLayers";
import { useTagPins } from "./useTagQueries";
import { useUserLocation } from "./useUserLocation";

interface LocationPickerProps {
  site: Site;
  title: string;
  initialPoint: Coordinates;
  confirmLabel: string;
  onConfirm: (point: Coordinates) => void;
  onCancel: () => void;
}

const NO_PINS: MapPin[] = [];

const PickerContent = ({
  site,
  title,
  initialPoint,
  confirmLabel,
  onConfirm,
  onCancel,
}: LocationPickerProps): ReactElement => {
  const { t } = useTranslation("map");
  const { MapView } = useDependencies();
  const layers = useSiteLayers(site);
  const { data: pins } = useTagPins(site.id);
  const [center, setCenter] = useState<Coordinates>({ lat: initialPoint.lat, lng: initialPoint.lng });
  const [cameraTarget, setCameraTarget] = useState(createPointTarget(center, NO_PADDING, TAG_ZOOM));
  const moveTo = (point: Coordinates): void => setCameraTarget(createPointTarget(point, NO_PADDING));
  const { position, requestLocation } = useUserLocation(true, moveTo);
  // Memoized explicitly, because `center` changes on every frame of a pan.
  const visiblePins = useMemo(() => pins?.filter(({ state }) => state !== "released") ?? NO_PINS, [pins]);

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={<ScreenHeader title={title} subtitle={t("picker.hint")} onClose={onCancel} />}
      footer={
        <>
          <AppText variant="secondary" align="center" isTabular>
            {formatCoordinates(center)}
          </AppText>
          <Button label={confirmLabel} icon="location" onPress={() => onConfirm(center)} />
        </>
      }
    >
      <MapView
        {...layers.viewProps}
        pins={visiblePins}
        selectedPin={null}
        draggablePin={null}
        userLocation={position}
        cameraTarget={cameraTarget}
        bottomInset={0}
        onPress={moveTo}
        onCenterChange={setCenter}
      />
      <Crosshair />
      <View style={styles.controls}>
        <MapButtons onPickLayer={layers.pickLayer} onLocate={requestLocation} />
        {!isInsideBounds(center, site.bounds) && (
          <Notice tone="warning" message={t("picker.outside")} style={styles.notice} />
        )}
      </View>
    </Screen>
  );
};

/** A full-screen map with a fixed crosshair. It is open while it is mounted, and can cover a sheet. */
export const LocationPicker = (props: LocationPickerProps): ReactElement => (
  <FullScreenDialog title={props.title} onClose={props.onCancel}>
    <PickerContent {...props} />
  </FullScreenDialog>
);

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "flex-end",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  notice: { alignSelf: "stretch" },
});
