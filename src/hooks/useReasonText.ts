import { useTranslation } from "react-i18next";

import { getReasonText } from "@/src/utils/reasonText";

import { useLocale } from "./useLocale";

/** Returns a function that turns a `Reason` or a thrown error into a sentence. */
export const useReasonText = (): ((cause: unknown) => string) => {
  const { i18n } = useTranslation();
  const locale = useLocale();
  return (cause) => getReasonText(i18n, locale, cause);
};
