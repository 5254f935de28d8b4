import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/src/theme/scales";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
}

export const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
}: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t("actions.back")} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t("actions.close")} onPress={onClose} />}
      <View style={styles.text}>
        <AppText role="heading" variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
