export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = { iconSquare: 12, control: 14, card: 18, sheet: 24, round: 999 } as const;

export const sizes = {
  /** The smallest touch target. */
  target: 48,
  mainAction: 56,
  /** The minimum width of a tile or button at large text sizes, which makes a full `Row` wrap. */
  largeTextMinWidth: 150,
  /** The maximum width of forms and text on a tablet. */
  readableWidth: 680,
  wideLayoutMinWidth: 768,
} as const;
