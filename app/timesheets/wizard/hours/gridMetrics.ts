import { spacing } from "@/src/theme/scales";

export const CELL_GAP = 6;
export const CELL_WIDTH = 56;
/** For a small phone, which needs the room for names. */
export const NARROW_CELL_WIDTH = 48;

// The tablet's grid.
export const NAME_MIN_WIDTH = 250;
export const COLUMN_WIDTH = 3 * CELL_WIDTH + 2 * CELL_GAP + 2 * spacing.md;
export const DAY_TOTAL_WIDTH = 84;
