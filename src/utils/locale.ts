import { LOCALES, type Locale } from "@/src/domain/company";

/** Returns the first supported language among BCP 47 `languageTags`, or English if there is none. */
export const resolveLocale = (languageTags: string[]): Locale => {
  const languages = languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return languages.flatMap((language) => LOCALES.filter((locale) => locale === language))[0] ?? "en";
};
