import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { THEMES, type Theme } from "./theme";
import { useTheme } from "./ThemeProvider";

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

export type StyleFactory<Styles> = (theme: Theme) => Styles;

/** Builds the styles once for each color scheme, so all instances of a component share them. */
export const createStyleFactory = <Styles extends NamedStyles>(
  buildStyles: StyleFactory<Styles>,
): StyleFactory<Styles> => {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return (theme) => stylesByScheme[theme.scheme];
};

export const useStyles = <Styles>(getStyles: StyleFactory<Styles>): Styles => getStyles(useTheme());
