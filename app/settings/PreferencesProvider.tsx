import { StatusBar } from "expo-status-bar";
import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";

import { useDependencies, usePreferences } from "@/src/hooks/useRuntime";
import { createI18n } from "@/src/locales/createI18n";
import { PALETTES } from "@/src/theme/palette";
import { ThemeProvider } from "@/src/theme/ThemeProvider";
import { resolveLocale } from "@/src/utils/locale";

/** Applies the chosen theme and language, following the device where the choice is "system". */
export const PreferencesProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const { system, lifecycle } = useDependencies();
  const theme = usePreferences((state) => state.theme);
  const language = usePreferences((state) => state.language);

  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? deviceScheme : theme;
  useEffect(() => {
    system.applyAppearance(theme === "system" ? null : theme, PALETTES[scheme].background);
  }, [system, theme, scheme]);

  // Android keeps the app running when its language changes, so the language is read again on return.
  const deviceLocale = useSyncExternalStore(lifecycle.onChange, () =>
    resolveLocale(system.getLanguageTags()),
  );
  const locale = language === "system" ? deviceLocale : language;
  const [i18n] = useState(() => createI18n(locale));
  useEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
};
