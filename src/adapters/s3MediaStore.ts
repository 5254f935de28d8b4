import { mediaUrlResultSchema, type MediaUrlRequest } from "@/src/domain/media";
import { ServerError, type MediaStore, type ServerGateway } from "@/src/types/server";

import { uploadPhoto, type FileUploader } from "./mediaUpload";

/** Stores media on an S3-compatible server. The app holds no credentials: it asks for presigned URLs. */
export const createS3MediaStore = (
  server: Pick<ServerGateway, "callFunction">,
  uploader: FileUploader,
): MediaStore => {
  const requestUrl = async (request: MediaUrlRequest): Promise<string | null> => {
    const description = `createMediaUrl for ${request.operation} of key "${request.key}"`;
    const { data: result, error } = mediaUrlResultSchema.safeParse(
      await server.callFunction("createMediaUrl", request),
    );
    if (!result) {
      throw new ServerError("unreachable", `${description} returned a malformed result`, { cause: error });
    }
    if (result.success) return result.url;
    const { code } = result.reason;
    throw new ServerError(
      code === "mediaAccessDenied" ? "denied" : "invalid",
      `${description} was refused with code "${code}"`,
    );
  };

  return {
    upload: (localUri, key) =>
      uploadPhoto(uploader, localUri, key, (contentType, byteCount) =>
        requestUrl({ operation: "upload", key, contentType, byteCount }),
      ),
    url: async (remoteRef) => {
      const url = await requestUrl({ operation: "download", key: remoteRef });
      if (url === null) throw new ServerError("invalid", `No URL was returned for remoteRef "${remoteRef}"`);
      return url;
    },
  };
};
