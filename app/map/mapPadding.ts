import { sizes, spacing } from "@/src/theme/scales";
import type { MapPadding } from "@/src/types/map";

/** The search field and the filter chips, with their gaps. */
const TOP_CONTROLS_HEIGHT = 2 * sizes.target + 2 * spacing.md;
/** The sync banner and the age of the last sync, with their gaps. */
const OFFLINE_NOTICES_HEIGHT = 84;
export const SITE_BAR_HEIGHT = sizes.target + spacing.sm;
const DRAG_PROMPT_HEIGHT = 160;
const ESTIMATED_SHEET_HEIGHT = 400;
/** The share of the window that the collapsed tag sheet may cover. */
const MAX_SHEET_RATIO = 0.66;
/** A camera cannot fit a target when its padding leaves no area, as on a phone in landscape. */
const MIN_VISIBLE_HEIGHT = 80;

interface MapLayout {
  windowHeight: number;
  topInset: number;
  tabBarInset: number;
  sheetHeight: number;
  isWideLayout: boolean;
  isConnected: boolean;
}

/** The parts of the map that controls cover: by default, with a tag selected, and while a pin is dragged. */
export type MapPaddings = Record<"overview" | "selection" | "drag", MapPadding>;

/** The tag sheet's collapsed height. `contentHeight` is an estimate until the content is measured. */
export const getSheetHeight = (windowHeight: number, contentHeight = ESTIMATED_SHEET_HEIGHT): number =>
  Math.round(Math.min(contentHeight, windowHeight * MAX_SHEET_RATIO));

export const getMapPaddings = (layout: MapLayout): MapPaddings => {
  const { windowHeight, topInset, tabBarInset, sheetHeight, isWideLayout, isConnected } = layout;
  const createPadding = (top: number, bottom: number): MapPadding => {
    const scale = Math.min(1, (windowHeight - MIN_VISIBLE_HEIGHT) / (top + bottom));
    return {
      top: Math.floor(top * scale),
      right: spacing.md,
      bottom: Math.floor(bottom * scale),
      left: spacing.md,
    };
  };

  if (isWideLayout) {
    const padding = createPadding(topInset + spacing.lg, tabBarInset);
    return { overview: padding, selection: padding, drag: padding };
  }
  const controlsBottom = topInset + TOP_CONTROLS_HEIGHT;
  const noticesBottom = controlsBottom + (isConnected ? 0 : OFFLINE_NOTICES_HEIGHT);
  return {
    overview: createPadding(noticesBottom, tabBarInset + SITE_BAR_HEIGHT),
    selection: createPadding(controlsBottom, sheetHeight),
    drag: createPadding(noticesBottom, tabBarInset + DRAG_PROMPT_HEIGHT),
  };
};
