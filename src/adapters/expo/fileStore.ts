import { File, Paths } from "expo-file-system";

import type { FileStore } from "@/src/types/storage";

const deleteIfPresent = (file: File): void => {
  if (file.exists) file.delete();
};

/** Android writes straight to the destination, so an interrupted write would leave a truncated file. */
const writeAtomically = async (
  path: string,
  write: (partialFile: File) => Promise<unknown>,
): Promise<File> => {
  const file = new File(Paths.document, path);
  const partialFile = new File(Paths.document, `${path}.partial`);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(partialFile);
  try {
    await write(partialFile);
  } catch (error) {
    deleteIfPresent(partialFile);
    throw error;
  }
  await partialFile.move(file, { overwrite: true });
  return file;
};

export const expoFileStore: FileStore = {
  importFile: async (sourceUri, path) => {
    await writeAtomically(path, (partialFile) => new File(sourceUri).copy(partialFile));
  },
  downloadFile: async (url, path, { signal, onProgress } = {}) => {
    const file = await writeAtomically(path, (partialFile) =>
      File.downloadFileAsync(url, partialFile, {
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(bytesWritten, totalBytes > 0 ? totalBytes : null),
      }),
    );
    return { byteCount: file.size };
  },
  getUri: async (path) => {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
};
