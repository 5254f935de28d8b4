import type { DownloadOptions, FileStore, KeyValueStore } from "@/src/types/storage";

const SECURE_STORE_PREFIX = "putlog.secureStore.";
const CACHE_NAME = "putlog.documents";

export const browserSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
};

const getCacheKey = (path: string): string => `/documents/${encodeURIComponent(path)}`;

const fetchBlob = async (url: string, { signal, onProgress }: DownloadOptions = {}): Promise<Blob> => {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) {
    throw new Error(`Download of url "${url}" returned HTTP status ${response.status}`);
  }
  const totalByteCount = Number(response.headers.get("content-length")) || null;
  let receivedByteCount = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      receivedByteCount += chunk.byteLength;
      onProgress?.(receivedByteCount, totalByteCount);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream), { headers: response.headers }).blob();
};

/** Keeps files in Cache Storage, so they survive a reload, and hands them out as `blob:` URLs. */
export const createBrowserFileStore = (): FileStore => {
  const objectUrls = new Map<string, string>();

  const writeFile = async (path: string, blob: Blob): Promise<void> => {
    await (await caches.open(CACHE_NAME)).put(getCacheKey(path), new Response(blob));
    objectUrls.delete(path);
  };

  return {
    importFile: async (sourceUri, path) => writeFile(path, await fetchBlob(sourceUri)),
    downloadFile: async (url, path, options) => {
      const blob = await fetchBlob(url, options);
      await writeFile(path, blob);
      return { byteCount: blob.size };
    },
    getUri: async (path) => {
      const response = await (await caches.open(CACHE_NAME)).match(getCacheKey(path));
      if (!response) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    deleteFile: async (path) => {
      await (await caches.open(CACHE_NAME)).delete(getCacheKey(path));
      objectUrls.delete(path);
    },
  };
};
