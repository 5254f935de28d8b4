import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { useDependencies } from "@/src/hooks/useRuntime";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { CELL_GAP } from "./gridMetrics";

export interface KeypadAction {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

interface KeypadProps {
  onKey: (key: string) => void;
  onDelete: () => void;
  /** Switches between entering a total and entering one pay type. */
  modeAction: KeypadAction | null;
  mainAction: KeypadAction;
}

const KEY_ROWS = [
  ["1", "2", "3", ".25"],
  ["4", "5", "6", ".5"],
  ["7", "8", "9", ".75"],
];

export const Keypad = ({ onKey, onDelete, modeAction, mainAction }: KeypadProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const { system } = useDependencies();

  const renderKey = (key: string): ReactElement => {
    const isQuarter = key.startsWith(".");
    const pressKey = (): void => {
      system.playHaptic("selection");
      onKey(key);
    };
    return (
      <Touchable
        key={key}
        aria-label={key}
        onPress={pressKey}
        style={[styles.key, isQuarter && styles.tonalKey]}
      >
        <AppText variant="heading" color={isQuarter ? "onPrimaryTint" : "textPrimary"}>
          {key}
        </AppText>
      </Touchable>
    );
  };

  const renderAction = (action: KeypadAction, isMain: boolean): ReactElement => (
    <Touchable
      aria-label={action.accessibilityLabel ?? action.label}
      onPress={action.onPress}
      style={[styles.key, isMain && styles.mainKey]}
    >
      <AppText
        variant="label"
        color={isMain ? "onPrimary" : "primary"}
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keys}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        {modeAction ? renderAction(modeAction, false) : <View style={styles.spacer} />}
        {renderKey("0")}
        <Touchable aria-label={t("keypad.delete")} onPress={onDelete} style={styles.key}>
          <Icon name="backspace-outline" size={26} />
        </Touchable>
        {renderAction(mainAction, true)}
      </View>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, radius }) => ({
  keys: { gap: CELL_GAP },
  row: { flexDirection: "row", gap: CELL_GAP },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.iconSquare,
    backgroundColor: colors.surfaceInset,
  },
  tonalKey: { backgroundColor: colors.primaryTint },
  mainKey: { backgroundColor: colors.primary },
  spacer: { flex: 1 },
}));
