import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Row } from "@/src/components/Row";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface CalendarModalProps {
  title: string;
  onCancel: () => void;
  /** Adds a Done button, for a calendar on which a tap does not finish the choice. */
  onConfirm?: () => void;
  children: ReactNode;
}

export const CalendarModal = ({ title, onCancel, onConfirm, children }: CalendarModalProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <View onAccessibilityEscape={onCancel} style={styles.overlay}>
        <Pressable aria-hidden onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading" style={styles.inset}>
              {title}
            </AppText>
            {children}
            <Row style={styles.inset}>
              <Button
                variant="outline"
                label={t("actions.cancel")}
                onPress={onCancel}
                style={styles.action}
              />
              {onConfirm && <Button label={t("actions.done")} onPress={onConfirm} style={styles.action} />}
            </Row>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, floatingShadow }) => ({
  // The iOS calendar is at least 320 points wide, so the dialog has no side margin on a small phone.
  overlay: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
  dialog: {
    width: "100%",
    maxWidth: 352,
    maxHeight: "88%",
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.xl },
  inset: { paddingHorizontal: spacing.xl },
  action: { flex: 1 },
}));
