import { useActionSheet } from "@expo/react-native-action-sheet";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "@/src/theme/icons";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { Icon } from "./Icon";

export interface PickerOption<Value> {
  label: string;
  value: Value;
  icon?: IconName;
  isDestructive?: boolean;
}

interface PickerRequest<Value> {
  title: string;
  message?: string;
  options: PickerOption<Value>[];
  /** Marks the option with this value as the current choice. */
  selectedValue?: Value;
}

/** Resolves to the chosen option's value, or to undefined if the user cancels. */
type PickOption = <Value>(request: PickerRequest<Value>) => Promise<Value | undefined>;

/** The library sets no limit, and its options scroll only within one. */
const MAX_HEIGHT_FRACTION = 0.85;

export const useOptionPicker = (): PickOption => {
  const { showActionSheetWithOptions } = useActionSheet();
  const styles = useStyles(getStyles);
  const { colors, spacing } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return ({ title, message, options, selectedValue }) => {
    const icons = options.map((option, index) => {
      if (selectedValue === undefined) {
        return (
          option.icon && (
            <Icon key={index} name={option.icon} color={option.isDestructive ? "danger" : "primary"} />
          )
        );
      }
      return option.value === selectedValue ? (
        <Icon key={index} name="radio-button-on" color="primary" />
      ) : (
        <Icon key={index} name="radio-button-off" color="controlBorder" />
      );
    });
    const cancelIcon = icons.some(Boolean) && <Icon name="close" color="textSecondary" />;

    Keyboard.dismiss();
    return new Promise((resolve) => {
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [...options.map((option) => option.label), t("actions.cancel")],
          icons: [...icons, cancelIcon],
          cancelButtonIndex: options.length,
          cancelButtonTintColor: colors.textSecondary,
          destructiveButtonIndex: options.flatMap((option, index) => (option.isDestructive ? [index] : [])),
          destructiveColor: colors.danger,
          containerStyle: {
            ...styles.container,
            maxHeight: height * MAX_HEIGHT_FRACTION,
            paddingBottom: insets.bottom + spacing.sm,
          },
          titleTextStyle: styles.title,
          messageTextStyle: styles.message,
          textStyle: styles.option,
        },
        (index) => resolve(index === undefined ? undefined : options[index]?.value),
      );
    });
  };
};

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes, typography }) => ({
  container: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  title: { ...typography.heading, color: colors.textPrimary },
  message: { ...typography.secondary, marginTop: spacing.xs, color: colors.textSecondary },
  option: { ...typography.bodyStrong, flexShrink: 1, color: colors.textPrimary },
}));
