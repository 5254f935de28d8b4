import { useTranslation } from "react-i18next";

import type { Locale } from "@/src/domain/company";
import { resolveLocale } from "@/src/utils/locale";

export const useLocale = (): Locale => resolveLocale([useTranslation().i18n.language]);
