import { uploadPhoto, type FileUploader } from "@/src/adapters/mediaUpload";
import { parseMediaKey } from "@/src/domain/media";
import { ServerError, type MediaStore } from "@/src/types/server";

import { getFakeMediaUrl, type MediaMode } from "./fakeServices";

/** A client of the fake services server. It checks no access, so all dev users share the objects. */
export const createFakeMediaStore = (
  serverUrl: string,
  uploader: FileUploader,
  getMode: () => MediaMode = () => "normal",
): MediaStore => ({
  upload: (localUri, key) =>
    uploadPhoto(uploader, localUri, key, async () => getFakeMediaUrl(serverUrl, key, getMode())),
  url: async (remoteRef) => {
    if (!parseMediaKey(remoteRef)) {
      throw new ServerError("invalid", `remoteRef "${remoteRef}" is not a media key`);
    }
    // The real store makes a request here, so this one must also fail offline.
    await fetch(`${serverUrl}/ping`).catch((cause: unknown) => {
      throw new ServerError("unreachable", `No response from serverUrl "${serverUrl}"`, { cause });
    });
    return getFakeMediaUrl(serverUrl, remoteRef, getMode());
  },
});
