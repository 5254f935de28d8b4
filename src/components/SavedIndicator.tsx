import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StatusAppearance } from "@/src/theme/statusAppearance";

import { Pill } from "./Pill";

export type SaveState = "saving" | "saved" | "failed";

const APPEARANCES: Record<SaveState, StatusAppearance> = {
  saving: { tone: "neutral", icon: "ellipsis-horizontal" },
  saved: { tone: "neutral", icon: "checkmark" },
  failed: { tone: "danger", icon: "alert-circle" },
};

export const SavedIndicator = ({ state }: { state: SaveState }): ReactElement => {
  const { t } = useTranslation();
  return <Pill {...APPEARANCES[state]} label={t(`saveState.${state}`)} />;
};
