import { getFormatters, type Formatters } from "@/src/utils/formatters";

import { useLocale } from "./useLocale";

export const useFormatters = (): Formatters => getFormatters(useLocale());
