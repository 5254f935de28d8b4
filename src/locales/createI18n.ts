import { createInstance, type i18n } from "i18next";

import { LOCALES, type Locale } from "@/src/domain/company";

import { en } from "./en/namespaces";
import { es } from "./es/namespaces";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/**
 * Hermes has no `Intl.PluralRules`. i18next then selects `_one` for a count of 1 and `_other` for the rest, which is
 * correct for English and Spanish.
 */
export const createI18n = (locale: Locale): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: "en",
    supportedLngs: LOCALES,
    resources: { en, es },
    defaultNS: "common",
    initAsync: false,
    // React escapes text itself, and the PDF templates escape each value where they insert it.
    interpolation: { escapeValue: false },
  });
  return instance;
};
