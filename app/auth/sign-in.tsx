import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { Logo } from "@/src/components/Logo";
import { Screen } from "@/src/components/Screen";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { SignInForm } from "./SignInForm";

export const SignInScreen = (): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation(["auth", "common"]);
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        <Logo size={80} />
        <AppText role="heading" variant="display">
          {t("common:appName")}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.tagline}>
          {t("tagline")}
        </AppText>
      </View>
      <Card style={styles.card}>
        <AppText role="heading" variant="heading">
          {t("signIn")}
        </AppText>
        <SignInForm />
      </Card>
      <AppText variant="secondary" align="center">
        {t("noAccount")}
      </AppText>
    </Screen>
  );
};

const getStyles = createStyleFactory(({ spacing, radius }) => ({
  content: {
    maxWidth: 460,
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  brand: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.lg },
  tagline: { maxWidth: 300, marginTop: -spacing.xs },
  card: { padding: spacing.xl, paddingBottom: spacing.md, borderRadius: radius.sheet },
}));
