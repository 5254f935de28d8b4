import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { CloudFunction, CloudEvent, GlobalOptions } from "firebase-functions";
import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";
import { type CallableFunction, type CallableRequest, HttpsError, onCall } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { idSchema } from "@/src/domain/company";

import { createFirestoreStore } from "./firestoreStore";
import { applyInspection } from "./inspections/applyInspection";
import { createMediaUrl } from "./media/createMediaUrl";
import { MISSED_RECORD_INTERVAL_MINUTES, processMissedRecords } from "./processMissedRecords";
import { sendNotification } from "./push/sendNotification";
import { applyTagChange } from "./tags/applyTagChange";
import { acceptTimesheet } from "./timesheets/acceptTimesheet";
import { reviewTimesheet } from "./timesheets/reviewTimesheet";
import type { Caller, FunctionDependencies, HandlerContext } from "./types";
import { updateUserClaims } from "./users/updateUserClaims";

/** The secrets that each dependency reads. Only the function that uses the dependency gets them. */
type DependencySecrets = Partial<Record<keyof FunctionDependencies, GlobalOptions["secrets"]>>;

type DeployableFunction =
  CallableFunction<unknown, unknown> | CloudFunction<CloudEvent<unknown>> | ScheduleFunction;

const getCaller = ({ auth }: CallableRequest<unknown>): Caller => {
  if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token");
  const companyId = idSchema.safeParse(auth.token.companyId).data;
  if (!companyId) throw new HttpsError("permission-denied", "The ID token has no companyId claim");
  return { userId: auth.uid, companyId };
};

/** Every trigger is retried after a failure, which is safe because every handler is idempotent. */
export const createFunctions = (
  { pushSender, mediaUrlSigner }: FunctionDependencies,
  secrets: DependencySecrets = {},
): Record<string, DeployableFunction> => {
  const app = initializeApp();
  const context: HandlerContext = {
    store: createFirestoreStore(getFirestore(app)),
    clock: { getTime: () => Date.now() },
    logger: { reportError: logError },
  };

  return {
    updateUserClaims: onDocumentWritten(
      { document: "companies/{companyId}/users/{id}", retry: true },
      ({ params }) => updateUserClaims({ ...context, auth: getAuth(app) }, params.companyId, params.id),
    ),
    acceptTimesheet: onDocumentWritten(
      // A sheet can be 1 MiB, and an instance handles many events at once.
      { document: "companies/{companyId}/timesheets/{id}", retry: true, memory: "1GiB" },
      async ({ data, params }) => {
        // Drafts and the server's own writes also fire this trigger, and they need no read.
        if (data?.after.get("status") === "queued")
          await acceptTimesheet(context, params.companyId, params.id);
      },
    ),
    applyInspection: onDocumentCreated(
      { document: "companies/{companyId}/inspections/{id}", retry: true, memory: "1GiB" },
      ({ params }) => applyInspection(context, params.companyId, params.id),
    ),
    sendNotification: onDocumentCreated(
      {
        document: "companies/{companyId}/notifications/{id}",
        retry: true,
        secrets: secrets.pushSender ?? [],
      },
      ({ params }) => sendNotification({ ...context, pushSender }, params.companyId, params.id),
    ),
    processMissedRecords: onSchedule(
      { schedule: `every ${MISSED_RECORD_INTERVAL_MINUTES} minutes`, memory: "1GiB", timeoutSeconds: 540 },
      () => processMissedRecords(context, getFirestore(app)),
    ),
    reviewTimesheet: onCall<unknown>({ memory: "1GiB" }, (request) =>
      reviewTimesheet(context, getCaller(request), request.data),
    ),
    applyTagChange: onCall<unknown>((request) => applyTagChange(context, getCaller(request), request.data)),
    createMediaUrl: onCall<unknown>({ secrets: secrets.mediaUrlSigner ?? [] }, (request) =>
      createMediaUrl({ ...context, mediaUrlSigner }, getCaller(request), request.data),
    ),
  };
};
