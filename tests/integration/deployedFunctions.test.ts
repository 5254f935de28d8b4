import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createFirestoreStore } from "@/functions/src/firestoreStore";
import { createHandlerScenario } from "@/tests/support/handlerScenario";
import { waitUntil } from "@/tests/support/waitUntil";

const GCLOUD_PROJECT = process.env.GCLOUD_PROJECT;
const FUNCTIONS_EMULATOR_HOST = process.env.FUNCTIONS_EMULATOR_HOST;
const FIREBASE_AUTH_EMULATOR_HOST = process.env.FIREBASE_AUTH_EMULATOR_HOST;

const app = initializeApp({ projectId: GCLOUD_PROJECT }, randomUUID());

afterAll(() => deleteApp(app));

const postJson = async (url: string, body: unknown, idToken?: string) => {
  const headers = {
    "content-type": "application/json",
    ...(idToken && { authorization: `Bearer ${idToken}` }),
  };
  return (await fetch(url, { method: "POST", headers, body: JSON.stringify(body) })).json();
};

const callFunction = (name: string, idToken?: string) =>
  postJson(`http://${FUNCTIONS_EMULATOR_HOST}/${GCLOUD_PROJECT}/us-central1/${name}`, { data: {} }, idToken);

const registerAccount = (): Promise<{ idToken: string; localId: string }> =>
  postJson(
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`,
    {
      email: `${randomUUID()}@example.com`,
      password: randomUUID(),
    },
  );

describe.each(["reviewTimesheet", "applyTagChange", "createMediaUrl"])("%s", (name) => {
  test("refuses a request with no token", async () => {
    expect(await callFunction(name)).toMatchObject({ error: { status: "UNAUTHENTICATED" } });
  });

  test("refuses an account with no company claim", async () => {
    const { idToken } = await registerAccount();

    expect(await callFunction(name, idToken)).toMatchObject({ error: { status: "PERMISSION_DENIED" } });
  });
});

describe("triggers", () => {
  const createImportScenario = () =>
    createHandlerScenario(createFirestoreStore(getFirestore(app)), randomUUID());

  test("a new user document gives the account its claims", async () => {
    const [scenario, { localId }] = await Promise.all([createImportScenario(), registerAccount()]);
    const readClaims = async () => (await getAuth(app).getUser(localId)).customClaims;

    await scenario.setDocuments({
      [`users/${localId}`]: { ...(await scenario.readData("users/approver")), id: localId },
    });

    await waitUntil(async () => Boolean(await readClaims()));
    expect(await readClaims()).toEqual({ companyId: scenario.companyId, roles: ["approver"] });
  });

  test("a queued sheet is accepted and its notification is sent", async () => {
    const scenario = await createImportScenario();
    const token = { userId: "approver", token: randomUUID(), platform: "android", locale: "en" };
    await scenario.setDocuments({ "pushTokens/token": token });

    await scenario.uploadSheet({ date: "2024-01-08" });

    await waitUntil(async () => (await scenario.readData("notifications/sheet_2"))?.state === "sent");
    expect((await scenario.readSheet()).status).toBe("pending_approval");
  });
});
