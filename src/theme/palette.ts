export type ColorScheme = "light" | "dark";

export interface Palette {
  background: string;
  surface: string;
  surfaceInset: string;
  divider: string;
  controlBorder: string;
  textPrimary: string;
  textSecondary: string;
  primary: string;
  primaryTint: string;
  onPrimary: string;
  onPrimaryTint: string;
  successTint: string;
  success: string;
  warningTint: string;
  warning: string;
  dangerTint: string;
  danger: string;
  infoTint: string;
  info: string;
  /** Dims the screen behind a dialog or a sheet. */
  scrim: string;
  shadow: string;
}

export type ColorName = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: "#F6F7F9",
    surface: "#FFFFFF",
    surfaceInset: "#F0F2F6",
    divider: "#DFE2E8",
    controlBorder: "#7C8598",
    textPrimary: "#0F172A",
    textSecondary: "#434F63",
    primary: "#4338CA",
    primaryTint: "#ECEEFF",
    onPrimary: "#FFFFFF",
    onPrimaryTint: "#3730A3",
    successTint: "#DCF7EA",
    success: "#05563F",
    warningTint: "#FEF0C7",
    warning: "#7A3805",
    dangerTint: "#FDE8E8",
    danger: "#931A1A",
    infoTint: "#E3EDFF",
    info: "#1E3A8A",
    scrim: "rgba(15, 23, 42, 0.45)",
    shadow: "rgba(15, 23, 42, 0.16)",
  },
  dark: {
    background: "#0B0D12",
    surface: "#161923",
    surfaceInset: "#212533",
    divider: "#2C3140",
    controlBorder: "#76809A",
    textPrimary: "#F1F5F9",
    textSecondary: "#B4BECD",
    primary: "#A5B0FF",
    primaryTint: "#23264A",
    onPrimary: "#0B0D12",
    onPrimaryTint: "#C7CEFF",
    successTint: "#11302A",
    success: "#7BE8BC",
    warningTint: "#382A10",
    warning: "#FCD667",
    dangerTint: "#3B1A1F",
    danger: "#FFB0B0",
    infoTint: "#182744",
    info: "#A3C9FF",
    scrim: "rgba(0, 0, 0, 0.65)",
    shadow: "rgba(0, 0, 0, 0.5)",
  },
};

/** Map pins keep their colors in both schemes, as a physical scaffold tag does. */
export const PIN_COLORS = {
  active: "#15803D",
  due: "#F5A50B",
  failed: "#DC2626",
  released: "#6B7280",
} as const;

/** For content over a camera preview, a photo or a map, which does not follow the color scheme. */
export const MEDIA_COLORS = {
  foreground: "#FFFFFF",
  background: "#000000",
  scrim: "rgba(0, 0, 0, 0.6)",
} as const;
