import type { FileUploader } from "@/src/adapters/mediaUpload";

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** Uploads `blob:` and `data:` URIs, in a browser or in Node. */
export const fetchFileUploader: FileUploader = {
  getByteCount: (localUri) =>
    readBlob(localUri).then(
      ({ size }) => size,
      () => 0,
    ),
  putFile: async ({ localUri, url, contentType, signal }) => {
    const body = await readBlob(localUri);
    const response = await fetch(url, {
      method: "PUT",
      headers: { "content-type": contentType },
      body,
      signal,
    });
    return response.status;
  },
};
