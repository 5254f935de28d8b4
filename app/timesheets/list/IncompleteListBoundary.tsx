import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLastSyncText } from "@/app/unsent/useLastSyncText";
import { useSyncProblem } from "@/app/unsent/useSyncProblem";
import { EmptyState } from "@/src/components/EmptyState";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import { useAccount, useSyncState } from "@/src/hooks/useAccount";
import { spacing } from "@/src/theme/scales";

interface IncompleteListBoundaryProps {
  /** True when other people add to the list, so that it is only known to be empty while syncing works. */
  isShared: boolean;
  children: ReactElement;
}

/** Wraps a list's empty state, so that a download that is running or failing never reads as an empty list. */
export const IncompleteListBoundary = ({ isShared, children }: IncompleteListBoundaryProps): ReactElement => {
  const { t } = useTranslation(["timesheets", "common"]);
  const { sync } = useAccount();
  const problem = useSyncProblem();
  const lastSyncText = useLastSyncText();
  const hasPulled = useSyncState((state) => state.lastPullAt !== null);
  const isPulling = useSyncState((state) => state.isPulling);

  if (problem && (isShared || !hasPulled)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t("incomplete.title")}
        message={`${t(`incomplete.causes.${problem}`)} ${lastSyncText}.`}
        action={{
          label: t("common:actions.retry"),
          icon: "refresh",
          isLoading: isPulling,
          onPress: () => sync.pull(),
        }}
      />
    );
  }
  if (hasPulled) return children;
  return (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );
};

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.md } });
