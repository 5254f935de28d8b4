import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { useDependencies } from "@/src/hooks/useRuntime";
import { attachRecoveredPhotos } from "@/src/services/photos";

/** Reopens the inspection whose camera was open when Android killed the app. Mount it once the navigators are ready. */
export const PhotoRecoveryHandler = (): null => {
  const account = useAccount();
  const { photoSource } = useDependencies();
  const navigation = useNavigation();
  const toast = useToast();

  const recoverPhotos = useEffectEvent((): void => {
    photoSource
      .recoverPendingPhotos()
      .then((uris) => attachRecoveredPhotos(account, uris))
      .then((inspectionId) => {
        if (inspectionId) navigation.navigate("InspectionForm", { inspectionId });
      }, toast.showError);
  });

  useEffect(() => recoverPhotos(), []);
  return null;
};
