import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { ProgressBar } from "@/src/components/ProgressBar";
import { Screen } from "@/src/components/Screen";
import { useAccount, useSyncState } from "@/src/hooks/useAccount";
import { useReasonText } from "@/src/hooks/useReasonText";

import { useSignOut } from "./useSignOut";

export const FirstDownloadScreen = (): ReactElement => {
  const { t } = useTranslation(["auth", "common", "settings"]);
  const getReasonText = useReasonText();
  const { sync } = useAccount();
  const progress = useSyncState((state) => state.progress);
  const error = useSyncState((state) => (state.isPulling ? null : state.pullError));
  const authProblem = useSyncState((state) => state.authProblem);
  const { requestSignOut, isSigningOut } = useSignOut();

  return (
    <Screen>
      <View style={styles.body}>
        {error ? (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t("download.stoppedTitle")}
            message={
              authProblem ? getReasonText(error) : `${getReasonText(error)} ${t("download.resumeHint")}`
            }
            action={{ label: t("common:actions.retry"), icon: "refresh", onPress: () => sync.pull() }}
          />
        ) : (
          <>
            <EmptyState
              icon="cloud-download-outline"
              title={t("download.title")}
              message={t("download.message")}
              style={styles.message}
            />
            <View style={styles.progress}>
              <ProgressBar label={t("download.progress")} value={progress} max={1} />
            </View>
          </>
        )}
      </View>
      <Button
        variant="text"
        label={t("settings:signOut.action")}
        isLoading={isSigningOut}
        onPress={requestSignOut}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center" },
  message: { flexGrow: 0 },
  progress: { width: 240, alignSelf: "center" },
});
