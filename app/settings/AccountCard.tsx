import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Avatar } from "@/src/components/Avatar";
import { Card } from "@/src/components/Card";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import type { Role } from "@/src/domain/company";
import { useProfile } from "@/src/hooks/useProfile";
import type { IconName } from "@/src/theme/icons";
import { spacing } from "@/src/theme/scales";

const ROLE_ICONS: Record<Role, IconName> = {
  foreman: "people",
  supervisor: "map",
  approver: "checkmark-done-circle",
};

export const AccountCard = (): ReactElement => {
  const { t } = useTranslation();
  const { user, company } = useProfile();
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={user.name} size="large" />
        <View style={styles.text}>
          <AppText variant="heading">{user.name}</AppText>
          <AppText variant="secondary">{user.email}</AppText>
        </View>
      </View>
      <Row isWrapping>
        <Pill tone="neutral" icon="business" label={company.name} />
        {user.roles.map((role) => (
          <Pill key={role} tone="neutral" icon={ROLE_ICONS[role]} label={t(`roles.${role}`)} />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
