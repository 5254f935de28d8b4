import { MEDIA_CONTENT_TYPES, parseMediaKey, PHOTO_MAX_BYTE_COUNT } from "@/src/domain/media";
import { ServerError, type ServerErrorKind } from "@/src/types/server";

/** Enough for a 500 KB photo at 35 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface FileUploadRequest {
  localUri: string;
  url: string;
  contentType: string;
  signal: AbortSignal;
}

export interface FileUploader {
  /** Returns 0 if the file is missing. */
  getByteCount(localUri: string): Promise<number>;
  /** Sends the file as the body of a PUT request and returns the HTTP status. */
  putFile(request: FileUploadRequest): Promise<number>;
}

/** Returns null if the object is already stored. */
type CreateUploadUrl = (contentType: string, byteCount: number) => Promise<string | null>;

const getHttpErrorKind = (status: number): ServerErrorKind => {
  if (status === 401 || status === 403) return "denied";
  if (status === 408 || status === 429 || status >= 500) return "unreachable";
  return "invalid";
};

const putWithTimeout = async (
  uploader: FileUploader,
  request: Omit<FileUploadRequest, "signal">,
): Promise<number> => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  try {
    return await uploader.putFile({ ...request, signal: controller.signal });
  } catch (cause) {
    const kind = controller.signal.aborted ? "timeout" : "unreachable";
    throw new ServerError(kind, `Upload of localUri "${request.localUri}" got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
};

/** Uploads a photo and returns its `remoteRef`. Rejects with `ServerError`. */
export const uploadPhoto = async (
  uploader: FileUploader,
  localUri: string,
  key: string,
  createUploadUrl: CreateUploadUrl,
): Promise<string> => {
  if (parseMediaKey(key)?.kind !== "photo") {
    throw new ServerError("invalid", `key "${key}" is not a photo key`);
  }
  const byteCount = await uploader.getByteCount(localUri);
  if (byteCount === 0 || byteCount > PHOTO_MAX_BYTE_COUNT) {
    throw new ServerError(
      "invalid",
      `localUri "${localUri}" has ${byteCount} bytes, expected 1 to ${PHOTO_MAX_BYTE_COUNT}`,
    );
  }

  const contentType = MEDIA_CONTENT_TYPES.jpg;
  const url = await createUploadUrl(contentType, byteCount);
  if (url === null) return key;

  const status = await putWithTimeout(uploader, { localUri, url, contentType });
  if (status < 200 || status >= 300) {
    throw new ServerError(getHttpErrorKind(status), `Upload of key "${key}" returned HTTP status ${status}`);
  }
  return key;
};
