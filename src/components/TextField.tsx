import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { IconName } from "@/src/theme/icons";
import { useTheme } from "@/src/theme/ThemeProvider";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useSheetKeyboardTarget } from "./useSheetKeyboardTarget";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  /** `quiet` is the 48-point field with a hairline border that search uses. */
  variant?: "default" | "quiet";
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  hasCounter = false,
  variant = "default",
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const sheetKeyboardTarget = useSheetKeyboardTarget();
  useAnnouncement(error || null);

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          variant === "quiet" && styles.quietBox,
          inputProps.editable === false && styles.readOnlyBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            sheetKeyboardTarget.attach(event.nativeEvent.target);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, icon && styles.inputAfterIcon, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      {error || hint || hasCounter ? (
        <View style={styles.footer}>
          {error ? <Icon name="alert-circle" size={18} color="danger" /> : null}
          <AppText
            role={error ? "alert" : undefined}
            variant={error ? "label" : "secondary"}
            color={error ? "danger" : "textSecondary"}
            style={styles.message}
          >
            {error || hint}
          </AppText>
          {hasCounter && (
            <AppText variant="secondary" isTabular>
              {`${inputProps.value?.length ?? 0}/${inputProps.maxLength}`}
            </AppText>
          )}
        </View>
      ) : null}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes, typography }) => ({
  container: { gap: 6 },
  box: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  quietBox: { minHeight: sizes.target, borderColor: colors.divider },
  readOnlyBox: { borderColor: colors.divider, backgroundColor: colors.surfaceInset },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The box shows focus, so the input draws no outline of its own.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: 10 },
  multilineInput: {
    minHeight: 84,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: "top",
  },
  footer: { flexDirection: "row", gap: spacing.xs },
  message: { flex: 1 },
}));
