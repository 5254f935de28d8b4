import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "@/app/auth/useSignOut";
import type { RootScreenProps } from "@/app/navigation/routes";
import { useLastSyncText } from "@/app/unsent/useLastSyncText";
import { Button } from "@/src/components/Button";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { SectionHeader } from "@/src/components/SectionHeader";
import { useToast } from "@/src/components/useToast";
import { useDependencies, usePreferences } from "@/src/hooks/useRuntime";
import type { Preferences } from "@/src/stores/preferencesStore";

import { AccountCard } from "./AccountCard";
import { NotificationsRow } from "./NotificationsRow";
import { SegmentedControl } from "./SegmentedControl";

export const SettingsScreen = ({ navigation }: RootScreenProps<"Settings">): ReactElement => {
  const { t } = useTranslation("settings");
  const toast = useToast();
  const { system } = useDependencies();
  const { theme, language, updatePreferences } = usePreferences((state) => state);
  const lastSyncText = useLastSyncText();
  const { requestSignOut, isSigningOut } = useSignOut();
  const savePreferences = (change: Partial<Preferences>): Promise<void> =>
    updatePreferences(change).catch(toast.showError);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("title")}
          subtitle={t("version", { version: system.appVersion })}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <AccountCard />

      <SectionHeader title={t("theme.title")} />
      <SegmentedControl
        label={t("theme.title")}
        value={theme}
        onChange={(value) => savePreferences({ theme: value })}
        options={[
          { value: "system", label: t("theme.system"), icon: "phone-portrait-outline" },
          { value: "light", label: t("theme.light"), icon: "sunny-outline" },
          { value: "dark", label: t("theme.dark"), icon: "moon-outline" },
        ]}
      />

      <SectionHeader title={t("language.title")} />
      <SegmentedControl
        label={t("language.title")}
        value={language}
        onChange={(value) => savePreferences({ language: value })}
        options={[
          { value: "system", label: t("language.system") },
          { value: "en", label: t("language.en") },
          { value: "es", label: t("language.es") },
        ]}
      />

      <SectionHeader title={t("device")} />
      <RowGroup>
        <NotificationsRow />
        <ListRow
          leading={<IconSquare icon="map" />}
          title={t("siteMaps.title")}
          subtitle={t("siteMaps.subtitle")}
          chevron="forward"
          onPress={() => navigation.navigate("SiteMaps")}
        />
        <ListRow
          leading={<IconSquare icon="sync" />}
          title={t("sync")}
          subtitle={lastSyncText}
          chevron="forward"
          onPress={() => navigation.navigate("UnsentItems")}
        />
      </RowGroup>

      <Button
        variant="outline"
        icon="log-out-outline"
        label={t("signOut.action")}
        isLoading={isSigningOut}
        onPress={requestSignOut}
      />
    </Screen>
  );
};
