import { File } from "expo-file-system";

import type { FileUploader } from "../mediaUpload";

export const expoFileUploader: FileUploader = {
  getByteCount: async (localUri) => {
    const file = new File(localUri);
    return file.exists ? file.size : 0;
  },
  putFile: async ({ localUri, url, contentType, signal }) => {
    const { status } = await new File(localUri).upload(url, {
      httpMethod: "PUT",
      headers: { "Content-Type": contentType },
      // An iOS background session waits for a connection, by which time the URL has expired.
      sessionType: "foreground",
      signal,
    });
    return status;
  },
};
