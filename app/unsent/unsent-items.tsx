import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { RenewSessionSheet } from "@/app/auth/RenewSessionSheet";
import type { RootScreenProps } from "@/app/navigation/routes";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useToast } from "@/src/components/useToast";
import { useAccount, useSyncState } from "@/src/hooks/useAccount";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { listUnsentCopies, listUnsentItems } from "@/src/services/unsentItems";
import { spacing } from "@/src/theme/scales";

import { UnsentList } from "./UnsentList";
import { useLastSyncText } from "./useLastSyncText";
import { isAuthProblem, SYNC_PROBLEM_APPEARANCES, useSyncProblem, type SyncProblem } from "./useSyncProblem";

const ProblemNotice = ({ problem }: { problem: SyncProblem }): ReactElement => {
  const { t } = useTranslation("sync");
  const getReasonText = useReasonText();
  const pullError = useSyncState((state) => state.pullError);
  return (
    <Notice
      {...SYNC_PROBLEM_APPEARANCES[problem]}
      title={t(`problems.${problem}.title`)}
      message={problem === "pullFailed" ? getReasonText(pullError) : t(`problems.${problem}.message`)}
    />
  );
};

export const UnsentItemsScreen = ({ navigation }: RootScreenProps<"UnsentItems">): ReactElement => {
  const { t } = useTranslation(["sync", "auth"]);
  const toast = useToast();
  const { sync } = useAccount();
  const problem = useSyncProblem();
  const lastSyncText = useLastSyncText();
  const itemsQuery = useLocalQuery(listUnsentItems);
  const copiesQuery = useLocalQuery(listUnsentCopies);
  const [isRenewingSession, setIsRenewingSession] = useState(problem === "sessionExpired");

  const syncNow = useMutation({
    mutationFn: () => Promise.all([sync.sendNow(), sync.pull()]),
    onSuccess: () => {
      // Without a toast, a sync that fails at once would look like a tap that did nothing.
      const { pullError } = sync.store.getState();
      if (pullError) toast.showError(pullError);
    },
    onError: toast.showError,
  });

  const notice = problem && <ProblemNotice problem={problem} />;
  const footer = isAuthProblem(problem) ? (
    <Button icon="key-outline" label={t("auth:again.title")} onPress={() => setIsRenewingSession(true)} />
  ) : (
    <Button
      icon="sync"
      label={t(itemsQuery.data?.length === 0 ? "syncNow" : "sendNow")}
      isLoading={syncNow.isPending}
      onPress={() => syncNow.mutate()}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("title")} subtitle={t("subtitle")} onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      <QueryBoundary query={itemsQuery} skeletonRowCount={3} skeletonStyle={styles.gutter}>
        {(items) => (
          <QueryBoundary query={copiesQuery} skeletonRowCount={3} skeletonStyle={styles.gutter}>
            {(copies) =>
              items.length + copies.length > 0 ? (
                <UnsentList items={items} copies={copies} notice={notice} />
              ) : (
                <ScrollView contentContainerStyle={[styles.gutter, styles.emptyContent]}>
                  {notice}
                  <EmptyState
                    icon="cloud-done-outline"
                    tone="success"
                    title={t("allSent")}
                    message={lastSyncText}
                  />
                </ScrollView>
              )
            }
          </QueryBoundary>
        )}
      </QueryBoundary>
      {isRenewingSession && <RenewSessionSheet onClose={() => setIsRenewingSession(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
