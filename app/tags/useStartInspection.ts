import { StackActions, useNavigation } from "@react-navigation/native";

import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { startInspection } from "@/src/services/inspectionDrafts";

/** Resolves to true once the form is open, and to false if it did not open it. It shows any refusal itself. */
type StartInspection = (tagId: string, options?: { replace?: boolean }) => Promise<boolean>;

/** Opens the tag's draft if it has one. */
export const useStartInspection = (): StartInspection => {
  const navigation = useNavigation();
  const toast = useToast();
  const startCommand = useCommand(startInspection);

  return async (tagId, options) => {
    const inspectionId = await startCommand.mutateAsync(tagId).catch(toast.showError);
    // After a double tap, the first call has already left this screen.
    if (!inspectionId || !navigation.isFocused()) return false;
    if (options?.replace) navigation.dispatch(StackActions.replace("InspectionForm", { inspectionId }));
    else navigation.navigate("InspectionForm", { inspectionId });
    return true;
  };
};
