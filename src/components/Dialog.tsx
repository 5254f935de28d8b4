import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";

import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import type { IconName } from "@/src/theme/icons";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconSquare } from "./IconSquare";

export interface DialogContent {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a message that needs no decision. */
  cancelLabel?: string | null;
  icon?: IconName;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onAnswer: (isConfirmed: boolean) => void;
}

export const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onAnswer,
}: DialogProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation();
  const cancel = (): void => onAnswer(false);
  useHardwareBack(cancel);

  return (
    <View aria-modal onAccessibilityEscape={cancel} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable aria-hidden onPress={cancel} style={StyleSheet.absoluteFill} />
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {icon && <IconSquare icon={icon} tone={isDestructive ? "danger" : "primary"} />}
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button variant="outline" label={cancelLabel ?? t("actions.cancel")} onPress={cancel} />
            )}
          </View>
        </ScrollView>
      </View>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, floatingShadow }) => ({
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "88%",
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
}));
