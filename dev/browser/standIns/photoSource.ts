import { PHOTO_MAX_EDGE_PX } from "@/src/domain/media";
import type { PermissionService, PhotoSource } from "@/src/types/device";

import { createScaffoldPictureUrl } from "./scaffoldPicture";

const createDataUrl = async (uri: string, maxEdgePx: number): Promise<string> => {
  const image = new Image();
  image.crossOrigin = "anonymous";
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", 0.7);
};

const selectFiles = (isMultiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.multiple = isMultiple;
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });

/** The camera returns a drawn scaffold, and the library is a file input. */
export const createBrowserPhotoSource = (cameraPermission: PermissionService): PhotoSource => {
  let photoCount = 0;
  return {
    takePhoto: async () => {
      if ((await cameraPermission.requestPermission()) !== "granted") return { status: "permissionDenied" };
      const uri = await createDataUrl(createScaffoldPictureUrl(photoCount++), PHOTO_MAX_EDGE_PX);
      return { status: "picked", uris: [uri] };
    },
    pickPhotos: async (maxCount) => {
      const files = (await selectFiles(maxCount > 1)).slice(0, maxCount);
      if (files.length === 0) return { status: "cancelled" };
      const uris = files.map((file) => createDataUrl(URL.createObjectURL(file), PHOTO_MAX_EDGE_PX));
      return { status: "picked", uris: await Promise.all(uris) };
    },
    // A browser never ends the page while the picker is open.
    recoverPendingPhotos: async () => [],
    createDataUrl,
  };
};
