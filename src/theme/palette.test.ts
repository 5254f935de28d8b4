import { PALETTES, type ColorName } from "./palette";
import { TONE_COLORS } from "./theme";

const getLuminance = (hexColor: string) => {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstColor: string, secondColor: string) => {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const SURFACES: ColorName[] = ["background", "surface", "surfaceInset"];
const ACCENTS: ColorName[] = ["primary", "success", "warning", "danger", "info"];
const TEXT_COLORS: ColorName[] = ["textPrimary", "textSecondary", ...ACCENTS];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface): [ColorName, ColorName] => [text, surface])),
  ...ACCENTS.map((accent): [ColorName, ColorName] => ["onPrimary", accent]),
  ...Object.values(TONE_COLORS).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
];

describe.each(["light", "dark"] as const)("%s palette", (scheme) => {
  const palette = PALETTES[scheme];

  test.each(TEXT_PAIRS)("has a contrast of at least 7:1 for %s on %s", (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(7);
  });

  test.each(SURFACES)("has a contrast of at least 3:1 for control borders on %s", (surface) => {
    expect(getContrastRatio(palette.controlBorder, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});
