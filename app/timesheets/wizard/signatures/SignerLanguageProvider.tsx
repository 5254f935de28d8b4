import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { useLocale } from "@/src/hooks/useLocale";
import { createI18n } from "@/src/locales/createI18n";

/** Gives one signer an i18next instance of their own, so changing its language leaves the app's unchanged. */
export const SignerLanguageProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const appLocale = useLocale();
  const [i18n] = useState(() => createI18n(appLocale));
  useEffect(() => {
    void i18n.changeLanguage(appLocale);
  }, [i18n, appLocale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
