import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AccessChangeNotice } from "@/app/auth/AccessChangeNotice";
import { SyncBanner } from "@/app/unsent/SyncBanner";
import { AppText } from "@/src/components/AppText";
import { IconButton } from "@/src/components/IconButton";
import { spacing } from "@/src/theme/scales";

interface TabHeaderProps {
  title: string;
  subtitle?: string;
}

export const TabHeader = ({ title, subtitle }: TabHeaderProps): ReactElement => {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.text}>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
          <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        </View>
        <IconButton
          icon="settings-outline"
          label={t("title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <SyncBanner />
      <AccessChangeNotice />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
