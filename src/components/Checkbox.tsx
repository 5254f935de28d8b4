import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The drawing alone, for a row that is itself the checkbox. */
export const CheckboxMark = ({ isChecked }: { isChecked: boolean }): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
    </View>
  );
};

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const Checkbox = ({ label, isChecked, onChange }: CheckboxProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  target: { alignItems: "center", justifyContent: "center" },
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
