import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { createPointTarget, TAG_ZOOM } from "@/app/tags/cameraTargets";
import { filterPins, type TagFilter } from "@/app/tags/tagFilters";
import { getMoveRefusal } from "@/app/tags/tagPermissions";
import { usePinChooser } from "@/app/tags/usePinChooser";
import { useSiteCamera } from "@/app/tags/useSiteCamera";
import { useTagPins } from "@/app/tags/useTagQueries";
import { useUserLocation } from "@/app/tags/useUserLocation";
import { useToast } from "@/src/components/useToast";
import type { Site } from "@/src/domain/company";
import type { Coordinates } from "@/src/domain/tag";
import { formatCoordinates } from "@/src/domain/tagChanges";
import { getSiteWorkRefusal } from "@/src/domain/tagValidation";
import { useProfile } from "@/src/hooks/useProfile";
import { useReasonText } from "@/src/hooks/useReasonText";
import { useDependencies } from "@/src/hooks/useRuntime";
import type { MapPin, MapViewProps } from "@/src/types/map";

import type { TagFormRequest } from "./forms/TagChangeForm";
import type { MapPaddings } from "./mapPadding";
import { type PinDrag, usePinDrag } from "./usePinDrag";
import { useTagEditor } from "./useTagEditor";

type OpenForm = TagFormRequest | { kind: "create"; point?: Coordinates } | null;

interface MapController {
  pinsQuery: ReturnType<typeof useTagPins>;
  viewProps: Pick<
    MapViewProps,
    | "pins"
    | "selectedPin"
    | "draggablePin"
    | "userLocation"
    | "cameraTarget"
    | "onPress"
    | "onLongPress"
    | "onPinDragEnd"
  >;
  chooserSheet: ReactNode;
  drag: PinDrag;
  openForm: OpenForm;
  setOpenForm: (form: OpenForm) => void;
  requestLocation: () => void;
}

interface MapControllerOptions {
  site: Site;
  filter: TagFilter;
  selectedTagId: string | null;
  onSelect: (tagId: string | null) => void;
  paddings: MapPaddings;
}

const NO_PINS: MapPin[] = [];

/** Turns the map's gestures into selection, camera moves, tag creation and dragging. */
export const useMapController = ({
  site,
  filter,
  selectedTagId,
  onSelect,
  paddings,
}: MapControllerOptions): MapController => {
  const { system } = useDependencies();
  const { user } = useProfile();
  const toast = useToast();
  const getReasonText = useReasonText();
  const { choosePin, chooserSheet } = usePinChooser();
  const editor = useTagEditor("map");

  const pinsQuery = useTagPins(site.id);
  const [openForm, setOpenForm] = useState<OpenForm>(null);
  const [cameraTarget, setCameraTarget] = useSiteCamera(site, paddings.overview);
  const [touchedPinId, setTouchedPinId] = useState<string | null>(null);
  const [appliedFocusKey, setAppliedFocusKey] = useState<string | null>(null);
  const { position, requestLocation } = useUserLocation(useIsFocused(), (point) =>
    setCameraTarget(
      createPointTarget(point, selectedTagId ? paddings.selection : paddings.overview, TAG_ZOOM),
    ),
  );

  const allPins = pinsQuery.data ?? NO_PINS;
  // Memoized explicitly, because a new array makes the map serialize every pin again.
  const pins = useMemo(() => filterPins(allPins, filter), [allPins, filter]);
  const selectedPin = allPins.find(({ id }) => id === selectedTagId) ?? null;

  // The camera follows the selected pin when it loads or moves, and when the sheet's height changes.
  const focusKey =
    selectedPin && `${selectedPin.id} ${formatCoordinates(selectedPin)} ${paddings.selection.bottom}`;
  if (focusKey !== appliedFocusKey) {
    setAppliedFocusKey(focusKey);
    // A pin that the user touched is already at a zoom level of their choice.
    const zoom = selectedPin?.id === touchedPinId ? undefined : TAG_ZOOM;
    if (selectedPin) setCameraTarget(createPointTarget(selectedPin, paddings.selection, zoom));
    else setTouchedPinId(null);
  }

  const selectPin = (pin: MapPin): void => {
    setTouchedPinId(pin.id);
    onSelect(pin.id);
  };

  const drag = usePinDrag(editor, selectPin);

  const handlePress = async (_point: Coordinates, pinIds: string[]): Promise<void> => {
    Keyboard.dismiss();
    if (drag.pin) return;
    if (pinIds.length === 0) return onSelect(null);
    const pin = await choosePin(allPins, pinIds);
    if (pin) selectPin(pin);
  };

  const startCreation = (point: Coordinates): void => {
    const refusal = getSiteWorkRefusal(user, site.id);
    if (refusal) return toast.showInfo(getReasonText(refusal));
    system.playHaptic("selection");
    onSelect(null);
    setOpenForm({ kind: "create", point });
  };

  const handleLongPress = async (point: Coordinates, pinIds: string[]): Promise<void> => {
    if (drag.pin) return;
    if (pinIds.length === 0) return startCreation(point);
    const refusal = getMoveRefusal(user, site.id, point);
    if (refusal) return toast.showInfo(getReasonText(refusal));
    const pin =
      selectedPin && pinIds.includes(selectedPin.id) ? selectedPin : await choosePin(allPins, pinIds);
    if (!pin) return;
    system.playHaptic("selection");
    // The drag prompt would cover a pin near the bottom edge.
    setCameraTarget(createPointTarget(pin, paddings.drag));
    drag.startDrag(pin);
  };

  return {
    pinsQuery,
    viewProps: {
      pins,
      selectedPin: drag.pin ? null : selectedPin,
      draggablePin: drag.pin,
      userLocation: position,
      cameraTarget,
      onPress: handlePress,
      onLongPress: handleLongPress,
      onPinDragEnd: drag.dropPin,
    },
    chooserSheet,
    drag,
    openForm,
    setOpenForm,
    requestLocation,
  };
};
