import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useToast } from "@/src/components/useToast";
import type { Site } from "@/src/domain/company";
import { useCommand } from "@/src/hooks/useCommand";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getPreferredBaseLayer, storePreferredBaseLayer } from "@/src/services/baseLayer";
import { getSiteMap } from "@/src/services/siteMaps";
import { PIN_COLORS } from "@/src/theme/palette";
import { type Theme, THEMES } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import type { BaseLayer, MapColors, MapViewProps } from "@/src/types/map";

import { useIsConnected } from "./useIsConnected";

export interface SiteLayers {
  /** The map view's props that describe the site. */
  viewProps: Pick<
    MapViewProps,
    "accessibilityLabel" | "colors" | "baseLayer" | "siteBounds" | "siteMapUri" | "onLoadError"
  >;
  /** True when the site map layer shows only the outline, although the site has a map to download. */
  isSiteMapMissing: boolean;
  pickLayer: () => Promise<void>;
}

const buildMapColors = ({ scheme, colors }: Theme): MapColors => ({
  isDark: scheme === "dark",
  background: colors.surfaceInset,
  siteFill: colors.surface,
  siteOutline: colors.controlBorder,
  accent: colors.primary,
  pin: PIN_COLORS,
});

const MAP_COLORS = { light: buildMapColors(THEMES.light), dark: buildMapColors(THEMES.dark) };

/** Chooses the base layer: the user's preference while online, and otherwise the site map. */
export const useSiteLayers = (site: Site): SiteLayers => {
  const { t } = useTranslation("map");
  const { scheme } = useTheme();
  const toast = useToast();
  const pickOption = useOptionPicker();
  const isConnected = useIsConnected();
  const { data: siteMap } = useLocalQuery(getSiteMap, site.id);
  const { data: preferredLayer } = useLocalQuery(getPreferredBaseLayer);
  const storeCommand = useCommand(storePreferredBaseLayer);
  const [hasSatelliteFailed, setHasSatelliteFailed] = useState(false);
  // The next connection gets a new attempt.
  if (hasSatelliteFailed && !isConnected) setHasSatelliteFailed(false);

  const baseLayer = isConnected && !hasSatelliteFailed && preferredLayer ? preferredLayer : "siteMap";

  const handleLoadError = (): void => {
    if (baseLayer !== "satellite") return;
    setHasSatelliteFailed(true);
    toast.showInfo(t("layers.satelliteFailed"));
  };

  const pickLayer = async (): Promise<void> => {
    const layer = await pickOption<BaseLayer>({
      title: t("layers.title"),
      options: [
        { label: t("layers.satellite"), value: "satellite" },
        { label: t("layers.siteMap"), value: "siteMap" },
      ],
      selectedValue: baseLayer,
    });
    if (layer === undefined) return;
    if (layer === "satellite" && !isConnected) toast.showInfo(t("layers.needsSignal"));
    setHasSatelliteFailed(false);
    storeCommand.mutate(layer, { onError: toast.showError });
  };

  return {
    viewProps: {
      accessibilityLabel: t("mapOf", { site: site.name }),
      colors: MAP_COLORS[scheme],
      baseLayer,
      siteBounds: site.bounds,
      siteMapUri: siteMap?.uri ?? null,
      onLoadError: handleLoadError,
    },
    isSiteMapMissing: baseLayer === "siteMap" && siteMap?.status === "none",
    pickLayer,
  };
};
