import { useTranslation } from "react-i18next";

import { useFormatters } from "@/src/hooks/useFormatters";

import type { TableText } from "./hoursTables";

export const useTableText = (): TableText => {
  const { t } = useTranslation(["reports", "common"]);
  return { ...useFormatters(), t };
};
