import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { useToast } from "@/src/components/useToast";
import { LIMITS } from "@/src/domain/limits";
import { useAccount } from "@/src/hooks/useAccount";
import { useDependencies } from "@/src/hooks/useRuntime";
import { addDraftPhotos, storePhotoTarget, removeDraftPhoto } from "@/src/services/photos";

import type { FormItem, FormStore } from "./formStore";

type PhotoOrigin = "camera" | "library";

interface ItemPhotos {
  addPhotos: (item: FormItem) => Promise<void>;
  removePhoto: (item: FormItem, photoId: string) => Promise<void>;
  /** The item whose photos are being picked or stored. */
  busyItemId: string | null;
}

export const useItemPhotos = (store: FormStore): ItemPhotos => {
  const { t } = useTranslation(["inspections", "common"]);
  const account = useAccount();
  const { photoSource, system } = useDependencies();
  const pickOption = useOptionPicker();
  const confirm = useConfirm();
  const toast = useToast();
  const [busyItemId, setBusyItemId] = useState<string | null>(null);

  const offerSettings = async (origin: PhotoOrigin): Promise<void> => {
    const shouldOpenSettings = await confirm({
      icon: origin === "camera" ? "camera" : "images",
      title: t(`photos.denied.${origin}`),
      message: t("photos.denied.message"),
      confirmLabel: t("common:actions.openSettings"),
    });
    if (shouldOpenSettings) await system.openSettings();
  };

  const importPhotos = async (item: FormItem, origin: PhotoOrigin): Promise<void> => {
    const target = { inspectionId: store.getState().draft.id, itemId: item.id };
    // Android can kill the app while the camera is open, so all input is committed first.
    await store.flush();
    await storePhotoTarget(account, target);
    const result = await (origin === "camera"
      ? photoSource.takePhoto()
      : photoSource.pickPhotos(LIMITS.photosPerItemCount - item.photoIds.length));
    if (result.status === "permissionDenied") return offerSettings(origin);
    if (result.status === "cancelled") return;
    await addDraftPhotos(account, { ...target, uris: result.uris });
    await store.reloadPhotos(item.id);
  };

  const addPhotos = async (item: FormItem): Promise<void> => {
    const origin = await pickOption<PhotoOrigin>({
      title: t("photos.add"),
      options: [
        { label: t("photos.take"), value: "camera", icon: "camera-outline" },
        { label: t("photos.choose"), value: "library", icon: "images-outline" },
      ],
    });
    if (!origin) return;
    setBusyItemId(item.id);
    await importPhotos(item, origin).catch(toast.showError);
    setBusyItemId(null);
  };

  const removePhoto = async (item: FormItem, photoId: string): Promise<void> => {
    const isConfirmed = await confirm({
      icon: "trash",
      title: t("photos.removeTitle"),
      message: t("photos.removeMessage"),
      confirmLabel: t("common:actions.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDraftPhoto(account, photoId).catch(toast.showError);
    await store.reloadPhotos(item.id).catch(toast.showError);
  };

  return { addPhotos, removePhoto, busyItemId };
};
