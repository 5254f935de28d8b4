import { createContext, useContext, type ReactElement, type ReactNode } from "react";

import type { ColorScheme } from "./palette";
import { THEMES, type Theme } from "./theme";

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export const ThemeProvider = ({ scheme, children }: ThemeProviderProps): ReactElement => (
  <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>
);

export const useTheme = (): Theme => useContext(ThemeContext);
