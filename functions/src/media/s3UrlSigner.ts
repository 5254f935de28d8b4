import { AwsV4Signer } from "aws4fetch";

import type { MediaUrlSigner } from "../types";

const URL_LIFETIME_SECONDS = 300;

export interface S3Settings {
  /** The address at which phones reach the server. Objects are addressed as `endpoint/bucket/key`. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export const createS3UrlSigner = ({ endpoint, bucket, ...credentials }: S3Settings): MediaUrlSigner => {
  const signUrl = async (method: string, key: string, headers: Record<string, string>): Promise<string> => {
    const path = [bucket, ...key.split("/")].map(encodeURIComponent).join("/");
    const signer = new AwsV4Signer({
      ...credentials,
      service: "s3",
      method,
      url: `${endpoint.replace(/\/+$/, "")}/${path}?X-Amz-Expires=${URL_LIFETIME_SECONDS}`,
      headers,
      signQuery: true,
      // By default aws4fetch leaves Content-Type and Content-Length out of the signature.
      allHeaders: true,
    });
    return (await signer.sign()).url.toString();
  };

  return {
    createUploadUrl: (key, contentType, byteCount) =>
      signUrl("PUT", key, { "content-type": contentType, "content-length": String(byteCount) }),
    createDownloadUrl: (key) => signUrl("GET", key, {}),
  };
};
