import { PALETTES, type ColorName, type ColorScheme, type Palette } from "./palette";
import { radius, sizes, spacing } from "./scales";
import { typography } from "./typography";

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger" | "info";

/** The palette entries for a tone's text and for the tinted surface behind it. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "surfaceInset" },
  primary: { foreground: "onPrimaryTint", background: "primaryTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  info: { foreground: "info", background: "infoTint" },
};

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
  typography: typeof typography;
  /** A `boxShadow` value for surfaces that float over content. */
  floatingShadow: string;
}

const createTheme = (scheme: ColorScheme): Theme => ({
  scheme,
  colors: PALETTES[scheme],
  spacing,
  radius,
  sizes,
  typography,
  floatingShadow: `0 4px 16px ${PALETTES[scheme].shadow}`,
});

export const THEMES: Record<ColorScheme, Theme> = { light: createTheme("light"), dark: createTheme("dark") };
