import { useToast } from "@/src/components/useToast";
import type { TagEdit, TagSource } from "@/src/domain/tag";
import { useCommand } from "@/src/hooks/useCommand";
import { useDependencies } from "@/src/hooks/useRuntime";
import { editTag } from "@/src/services/tagCommands";

export interface TagEditor {
  /** Resolves to false after it has shown why the edit was not saved. */
  saveEdit: (tagId: string, fields: TagEdit, successMessage: string) => Promise<boolean>;
}

/** `onChanged` runs only for an edit that changed the tag. */
export const useTagEditor = (source: TagSource, onChanged?: () => void): TagEditor => {
  const { system } = useDependencies();
  const toast = useToast();
  const editCommand = useCommand(editTag);

  return {
    saveEdit: async (tagId, fields, successMessage) => {
      const isChanged = await editCommand.mutateAsync({ tagId, source, fields }).catch(toast.showError);
      if (isChanged) {
        system.playHaptic("success");
        toast.showSuccess(successMessage);
        onChanged?.();
      }
      return isChanged !== undefined;
    },
  };
};
