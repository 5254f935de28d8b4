import type { TextStyle } from "react-native";

/** Each weight is its own family, because Android cannot select a weight within a font loaded at run time. */
export const fontFamily = {
  medium: "Inter_500Medium",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} as const;

export const typography = {
  display: { fontFamily: fontFamily.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamily.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  figure: { fontFamily: fontFamily.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  action: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 19 },
  pill: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fontFamily.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
