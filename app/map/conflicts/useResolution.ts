import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import type { Account } from "@/src/sync/account";

/** Returns a press handler that runs a resolution command and shows its error. */
export const useResolution = (
  command: (account: Account, tagId: string) => Promise<unknown>,
  tagId: string,
): (() => void) => {
  const toast = useToast();
  const mutation = useCommand(command);
  return () => {
    if (!mutation.isPending) mutation.mutate(tagId, { onError: toast.showError });
  };
};
