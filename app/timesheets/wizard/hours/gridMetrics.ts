import { spacing } from "@/src/theme/scales";

export const CELL_GAP = 6;
export const CELL_WIDTH = 56;
/** For a phone narrower than `NARROW_FRAME_WIDTH`, which needs the room for names. */
export const NARROW_CELL_WIDTH = 48;
export const NARROW_FRAME_WIDTH = 380;

/** Below this height the open keypad takes the place of the footer. */
export const MIN_FRAME_HEIGHT_WITH_FOOTER = 740;

// The tablet's grid.
export const NAME_MIN_WIDTH = 250;
export const COLUMN_WIDTH = 3 * CELL_WIDTH + 2 * CELL_GAP + 2 * spacing.md;
export const DAY_TOTAL_WIDTH = 84;
