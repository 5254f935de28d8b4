import { useSyncState } from "@/src/hooks/useAccount";
import { useProfile } from "@/src/hooks/useProfile";
import type { SyncState } from "@/src/stores/syncStore";
import type { StatusAppearance } from "@/src/theme/statusAppearance";

export type SyncProblem = "accountDisabled" | "sessionExpired" | "offline" | "unreachable" | "pullFailed";

export const SYNC_PROBLEM_APPEARANCES: Record<SyncProblem, StatusAppearance> = {
  accountDisabled: { tone: "danger", icon: "lock-closed" },
  sessionExpired: { tone: "danger", icon: "key" },
  offline: { tone: "warning", icon: "cloud-offline" },
  unreachable: { tone: "warning", icon: "cloud-offline" },
  pullFailed: { tone: "warning", icon: "warning" },
};

const selectSyncProblem = ({
  authProblem,
  isOnline,
  isServerReachable,
  pullError,
}: SyncState): SyncProblem | null => {
  if (authProblem) return authProblem;
  if (!isOnline) return "offline";
  if (!isServerReachable) return "unreachable";
  return pullError ? "pullFailed" : null;
};

/** The most important obstacle to syncing, or null if there is none. */
export const useSyncProblem = (): SyncProblem | null => {
  const problem = useSyncState(selectSyncProblem);
  const { user } = useProfile();
  // After a relaunch, only the stored profile knows that the account is disabled.
  return problem !== null && !user.active ? "accountDisabled" : problem;
};

export const isAuthProblem = (problem: SyncProblem | null): boolean =>
  problem === "accountDisabled" || problem === "sessionExpired";
