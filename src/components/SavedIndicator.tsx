import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StatusAppearance } from "@/src/theme/statusAppearance";
import { TONE_COLORS } from "@/src/theme/theme";

import { Icon } from "./Icon";
import { Pill } from "./Pill";

export type SaveState = "saving" | "saved" | "failed";

const APPEARANCES: Record<SaveState, StatusAppearance> = {
  saving: { tone: "neutral", icon: "ellipsis-horizontal" },
  saved: { tone: "neutral", icon: "checkmark" },
  failed: { tone: "danger", icon: "alert-circle" },
};

interface SavedIndicatorProps {
  state: SaveState;
  /** Shows only the icon, which leaves a narrow header's width to its title. */
  isCompact?: boolean;
}

export const SavedIndicator = ({ state, isCompact = false }: SavedIndicatorProps): ReactElement => {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCES[state];
  const label = t(`saveState.${state}`);
  if (!isCompact) return <Pill icon={icon} tone={tone} label={label} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={18} color={TONE_COLORS[tone].foreground} />
    </View>
  );
};
