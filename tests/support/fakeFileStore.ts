import type { FileStore } from "@/src/types/storage";

import { createRequestGate } from "./requestGate";

const DOWNLOAD_BYTE_COUNT = 2_000_000;

export const createFakeFileStore = (getIsOnline: () => boolean) => {
  const gate = createRequestGate();
  /** The URI or URL that each file came from, by path. */
  const files = new Map<string, string>();
  let documentsUri = "file:///documents";

  const fileStore: FileStore = {
    importFile: async (sourceUri, path) => {
      files.set(path, sourceUri);
    },
    downloadFile: async (url, path, { signal, onProgress } = {}) => {
      onProgress?.(DOWNLOAD_BYTE_COUNT / 2, DOWNLOAD_BYTE_COUNT);
      const mode = await gate.waitForMode(signal);
      if (mode === "refusing" || !getIsOnline()) throw new Error(`Download of url "${url}" failed`);
      onProgress?.(DOWNLOAD_BYTE_COUNT, DOWNLOAD_BYTE_COUNT);
      files.set(path, url);
      return { byteCount: DOWNLOAD_BYTE_COUNT };
    },
    getUri: async (path) => (files.has(path) ? `${documentsUri}/${path}` : null),
    deleteFile: async (path) => {
      files.delete(path);
    },
  };

  return {
    ...fileStore,
    files,
    /** `slow` holds each download at 50%. */
    setDownloadMode: gate.setMode,
    setDocumentsUri: (uri: string): void => {
      documentsUri = uri;
    },
  };
};
