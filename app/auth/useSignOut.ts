import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { useRuntime } from "@/src/hooks/useRuntime";
import { listUnsentItems } from "@/src/services/unsentItems";

interface SignOutControl {
  /** Asks for confirmation, with the count of unsent items, and then signs out. */
  requestSignOut: () => Promise<void>;
  isSigningOut: boolean;
}

export const useSignOut = (): SignOutControl => {
  const { t } = useTranslation("settings");
  const { session } = useRuntime();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const signOut = useMutation({ mutationFn: () => session.signOut(), onError: toast.showError });

  const confirmAndSignOut = async (): Promise<void> => {
    const count = (await listUnsentItems(account)).length;
    const isConfirmed = await confirm({
      icon: count > 0 ? "cloud-offline" : "log-out-outline",
      title: count > 0 ? t("signOut.unsentTitle", { count }) : t("signOut.title"),
      message: count > 0 ? t("signOut.unsentMessage", { count }) : t("signOut.message"),
      confirmLabel: t(count > 0 ? "signOut.confirmAnyway" : "signOut.action"),
      cancelLabel: t("signOut.cancel"),
      isDestructive: count > 0,
    });
    if (isConfirmed) signOut.mutate();
  };

  return {
    requestSignOut: () => confirmAndSignOut().catch(toast.showError),
    isSigningOut: signOut.isPending,
  };
};
