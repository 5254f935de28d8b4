import type { Inspection } from "@/src/domain/inspection";
import type { PrintedPhoto } from "@/src/exports/inspectionPdf";
import { fetchInspection } from "@/src/services/inspections";
import { getPhotoView } from "@/src/services/photos";
import type { Account } from "@/src/sync/account";
import { getAccountDirectory } from "@/src/sync/context";
import type { PhotoSource } from "@/src/types/device";

/** The print view holds every photo in memory. At about 80 KB each, a PDF also stays small enough to email. */
export const PRINTED_PHOTO_MAX_COUNT = 60;
const PRINTED_PHOTO_MAX_EDGE_PX = 800;
const DOWNLOAD_TIMEOUT_MS = 20_000;

const downloadPhoto = async (account: Account, remoteRef: string, path: string): Promise<string | null> => {
  const { fileStore, mediaStore } = account.dependencies;
  const url = await mediaStore.url(remoteRef);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    await fileStore.downloadFile(url, path, { signal: controller.signal });
    return await fileStore.getUri(path);
  } finally {
    clearTimeout(timer);
  }
};

/** A photo that cannot be loaded is marked as absent and never fails the document. */
export const loadPrintedPhotos = async (
  account: Account,
  photoSource: PhotoSource,
  inspection: Inspection,
): Promise<Map<string, PrintedPhoto>> => {
  const { fileStore, network, createId } = account.dependencies;
  const temporaryPath = `${getAccountDirectory(account)}/printing/${createId()}.jpg`;
  // After one network failure the remaining downloads are skipped, because each would wait for its timeout.
  let canDownload = await network.checkIsOnline();
  const stopDownloads = (): null => {
    canDownload = false;
    return null;
  };

  const loadPhoto = async (photoId: string): Promise<PrintedPhoto> => {
    const view = await getPhotoView(account, photoId);
    let uri = view.status === "local" ? view.uri : null;
    if (view.status === "remote" && canDownload) {
      uri = await downloadPhoto(account, view.remoteRef, temporaryPath).catch(stopDownloads);
    }
    const dataUrl =
      uri && (await photoSource.createDataUrl(uri, PRINTED_PHOTO_MAX_EDGE_PX).catch(() => null));
    return dataUrl ? { dataUrl } : { absence: "unavailable" };
  };

  if (canDownload) await fetchInspection(account, inspection.id).catch(stopDownloads);
  const failedItemsFirst = [
    ...inspection.items.filter((item) => item.answer === "fail"),
    ...inspection.items.filter((item) => item.answer !== "fail"),
  ];
  const photosById = new Map<string, PrintedPhoto>();
  for (const photoId of failedItemsFirst.flatMap((item) => item.photoIds)) {
    const isOverLimit = photosById.size >= PRINTED_PHOTO_MAX_COUNT;
    photosById.set(photoId, isOverLimit ? { absence: "overLimit" } : await loadPhoto(photoId));
  }
  await fileStore.deleteFile(temporaryPath);
  return photosById;
};
