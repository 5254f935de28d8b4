import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createFirestoreStore } from "@/functions/src/firestoreStore";
import { createS3UrlSigner } from "@/functions/src/media/s3UrlSigner";
import type { MediaUrlSigner } from "@/functions/src/types";

import { getRequiredVariable } from "../environment";
import type { ImportDependencies } from "./types";

const getVariable = (name: string): string => getRequiredVariable(process.env, name, "Uploading a site map");

const getMediaUrlSigner = (): MediaUrlSigner =>
  createS3UrlSigner({
    endpoint: getVariable("MEDIA_ENDPOINT"),
    region: process.env.MEDIA_REGION || "us-east-1",
    bucket: getVariable("MEDIA_BUCKET"),
    accessKeyId: getVariable("MEDIA_ACCESS_KEY_ID"),
    secretAccessKey: getVariable("MEDIA_SECRET_ACCESS_KEY"),
  });

/** Authenticates with Application Default Credentials. */
export const createFirebaseDependencies = (
  projectId: string,
): Omit<ImportDependencies, "reportProgress" | "reportPasswordLink"> => {
  const app = initializeApp({ projectId });
  return {
    store: createFirestoreStore(getFirestore(app)),
    auth: getAuth(app),
    clock: { getTime: () => Date.now() },
    getMediaUrlSigner,
  };
};
