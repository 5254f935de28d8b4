import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { type App, getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { getRequiredVariable } from "@/admin/environment";
import { SETTINGS_FILE_NAME } from "@/admin/input/settings";
import { REQUIRED_FILE_NAMES } from "@/admin/input/tables";
import { writeDocuments } from "@/admin/server/documents";
import { createFakeMediaUrlSigner } from "@/dev/fakes/fakeMediaUrlSigner";
import { createFirestoreStore } from "@/functions/src/firestoreStore";
import type { MediaUrlSigner } from "@/functions/src/types";
import { getCompanyPath } from "@/src/domain/documents";

import { buildDemoCompany, type HistorySize, readDemoDirectory } from "./buildDemoCompany";
import {
  DEMO_COMPANY_ID,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  type DemoLogin,
  type DemoLoginKey,
  OTHER_COMPANY_ID,
} from "./logins";

const APP_NAME = "demo-loader";

export interface DemoCopy {
  companyId: string;
  logins: Record<Exclude<DemoLoginKey, "otherCompanyForeman">, DemoLogin>;
}

const getVariable = (name: string): string =>
  getRequiredVariable(process.env, name, "Loading the demo company");

const getEmulatorApp = (): App => {
  // Without both addresses, firebase-admin would put the test logins into a real project.
  getVariable("FIRESTORE_EMULATOR_HOST");
  getVariable("FIREBASE_AUTH_EMULATOR_HOST");
  return (
    getApps().find((app) => app.name === APP_NAME) ??
    initializeApp({ projectId: getVariable("GCLOUD_PROJECT") }, APP_NAME)
  );
};

const loadCompany = async (directory: string, historySize: HistorySize): Promise<void> => {
  const app = getEmulatorApp();
  const auth = getAuth(app);
  const store = createFirestoreStore(getFirestore(app));
  const input = readDemoDirectory(directory);
  const { company, users } = input.records;
  const companyPath = getCompanyPath(company.id);
  const [storedCompany] = await store.getDocuments([companyPath]);
  if (storedCompany) return;

  const getMediaUrlSigner = (): MediaUrlSigner => createFakeMediaUrlSigner(getVariable("FAKE_SERVICES_URL"));
  const writes = await buildDemoCompany(input, { auth, getMediaUrlSigner, historySize, now: Date.now() });
  await Promise.all(
    users.map(async ({ id, roles }) => {
      await auth.updateUser(id, { password: DEMO_PASSWORD });
      // updateUserClaims sets the same claims, but a sign-in could come before the trigger has run.
      await auth.setCustomUserClaims(id, { companyId: company.id, roles });
    }),
  );
  // The company's document marks a complete load, so it goes last.
  await writeDocuments(
    store,
    writes.filter((write) => write.path !== companyPath),
  );
  await writeDocuments(store, [{ path: companyPath, data: company }]);
};

/** Loads the demo company and a second one into the emulators. A company that is already there is left alone. */
export const loadDemoCompanies = async (): Promise<void> => {
  await loadCompany(path.join(__dirname, DEMO_COMPANY_ID), "full");
  await loadCompany(path.join(__dirname, OTHER_COMPANY_ID), "none");
};

/**
 * Loads the demo company under another id and other email addresses, for one test. The default history has
 * every status and tag state but omits older routine records, so that fewer triggers run.
 */
export const loadDemoCopy = async (
  uniqueSuffix: string,
  historySize: HistorySize = "recent",
): Promise<DemoCopy> => {
  const companyId = `${DEMO_COMPANY_ID}-${uniqueSuffix.toLowerCase()}`;
  const replaceId = (text: string): string => text.replaceAll(DEMO_COMPANY_ID, companyId);

  const directory = mkdtempSync(path.join(tmpdir(), "putlog-demo-"));
  try {
    cpSync(path.join(__dirname, DEMO_COMPANY_ID), directory, { recursive: true });
    for (const fileName of [SETTINGS_FILE_NAME, REQUIRED_FILE_NAMES.users]) {
      const filePath = path.join(directory, fileName);
      writeFileSync(filePath, replaceId(readFileSync(filePath, "utf8")));
    }
    await loadCompany(directory, historySize);
  } finally {
    rmSync(directory, { recursive: true });
  }

  const copyLogin = (key: DemoLoginKey): DemoLogin => ({
    ...DEMO_LOGINS[key],
    email: replaceId(DEMO_LOGINS[key].email),
  });
  return {
    companyId,
    logins: {
      foreman: copyLogin("foreman"),
      secondForeman: copyLogin("secondForeman"),
      supervisor: copyLogin("supervisor"),
      approver: copyLogin("approver"),
      allRoles: copyLogin("allRoles"),
      newForeman: copyLogin("newForeman"),
    },
  };
};
