import { defineSecret, defineString } from "firebase-functions/params";

import { createFunctions } from "./createFunctions";
import { createS3UrlSigner } from "./media/s3UrlSigner";
import { createGorushPushSender } from "./push/gorushPushSender";
import type { MediaUrlSigner, PushSender } from "./types";

const pushGatewayUrl = defineString("PUSH_GATEWAY_URL", { description: "The gorush gateway's base address" });
const iosBundleId = defineString("IOS_BUNDLE_ID", { description: "The iOS app's bundle identifier" });
const pushGatewayAuthorization = defineSecret("PUSH_GATEWAY_AUTHORIZATION");

const mediaEndpoint = defineString("MEDIA_ENDPOINT", { description: "The S3-compatible server's address" });
const mediaRegion = defineString("MEDIA_REGION", { default: "us-east-1" });
const mediaBucket = defineString("MEDIA_BUCKET", { description: "The bucket for photos and site maps" });
const mediaAccessKeyId = defineSecret("MEDIA_ACCESS_KEY_ID");
const mediaSecretAccessKey = defineSecret("MEDIA_SECRET_ACCESS_KEY");

// Parameters have no value while the Firebase CLI loads this module, so each call reads them.
const getPushSender = (): PushSender =>
  createGorushPushSender({
    url: pushGatewayUrl.value(),
    iosBundleId: iosBundleId.value(),
    authorization: pushGatewayAuthorization.value(),
  });

const getMediaUrlSigner = (): MediaUrlSigner =>
  createS3UrlSigner({
    endpoint: mediaEndpoint.value(),
    region: mediaRegion.value(),
    bucket: mediaBucket.value(),
    accessKeyId: mediaAccessKeyId.value(),
    secretAccessKey: mediaSecretAccessKey.value(),
  });

export const {
  updateUserClaims,
  acceptTimesheet,
  applyInspection,
  sendNotification,
  processMissedRecords,
  reviewTimesheet,
  applyTagChange,
  createMediaUrl,
} = createFunctions(
  {
    pushSender: { sendMessages: (messages) => getPushSender().sendMessages(messages) },
    mediaUrlSigner: {
      createUploadUrl: (key, contentType, byteCount) =>
        getMediaUrlSigner().createUploadUrl(key, contentType, byteCount),
      createDownloadUrl: (key) => getMediaUrlSigner().createDownloadUrl(key),
    },
  },
  { pushSender: [pushGatewayAuthorization], mediaUrlSigner: [mediaAccessKeyId, mediaSecretAccessKey] },
);
