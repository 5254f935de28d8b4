import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { PALETTES } from "@/src/theme/palette";
import { useTheme } from "@/src/theme/ThemeProvider";

import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isPadded?: boolean;
}

/** The whole row is the control, because the system's switch is too small for a gloved thumb. */
export const SwitchRow = ({ title, subtitle, isOn, onChange, isPadded }: SwitchRowProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        isPadded={isPadded}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              trackColor={{ false: colors.controlBorder, true: colors.primary }}
              thumbColor={isOn ? colors.surfaceInset : PALETTES.light.surfaceInset}
              ios_backgroundColor={colors.controlBorder}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  indicator: { pointerEvents: "none" },
});
