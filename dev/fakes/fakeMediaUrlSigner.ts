import type { MediaUrlSigner } from "@/functions/src/types";

import { getFakeMediaUrl } from "./fakeServices";

export const createFakeMediaUrlSigner = (serverUrl: string): MediaUrlSigner => ({
  createUploadUrl: async (key) => getFakeMediaUrl(serverUrl, key),
  createDownloadUrl: async (key) => getFakeMediaUrl(serverUrl, key),
});
