import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";
import { text as readText } from "node:stream/consumers";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";

import { getJobId, getUserId } from "@/admin/input/keys";
import { getFakeMediaUrl } from "@/dev/fakes/fakeServices";
import { readTimesheet } from "@/src/database/timesheets";
import { getLocalDate } from "@/src/domain/dates";
import { getDocumentPath } from "@/src/domain/documents";
import { createColumn } from "@/src/domain/timesheetColumns";
import { listCostCodes, listEmployees, listSites } from "@/src/services/reference";
import type { Account } from "@/src/sync/account";
import { queueReview } from "@/src/sync/reviews";
import { queueSubmission } from "@/src/sync/timesheets/commands";
import { buildContent } from "@/tests/support/builders";
import { createEmulatorBackend } from "@/tests/support/emulatorBackend";
import { createImportDirectory, EXAMPLE_DIRECTORY } from "@/tests/support/importDirectory";
import { createTestDevice } from "@/tests/support/testDevice";
import { waitUntil } from "@/tests/support/waitUntil";

const FAKE_SERVICES_URL = process.env.FAKE_SERVICES_URL ?? "";
const FIREBASE_AUTH_EMULATOR_HOST = process.env.FIREBASE_AUTH_EMULATOR_HOST;
const GCLOUD_PROJECT = process.env.GCLOUD_PROJECT;
const PASSWORD = "chosen-by-the-user";
const SHEET_ID = "first-sheet";

const app = initializeApp({ projectId: GCLOUD_PROJECT }, randomUUID());

afterAll(() => deleteApp(app));

/** The fake media server stores what the real S3 signer addresses to a bucket named "media". */
const runCommand = async (...args: string[]) => {
  const command = spawn("npm", ["run", "--silent", "import-company", "--", ...args], {
    env: {
      ...process.env,
      MEDIA_ENDPOINT: FAKE_SERVICES_URL,
      MEDIA_BUCKET: "media",
      MEDIA_ACCESS_KEY_ID: "key",
      MEDIA_SECRET_ACCESS_KEY: "secret",
    },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(command.stdout),
    readText(command.stderr),
    once(command, "close"),
  ]);
  return { stdout, stderr, exitCode };
};

const postAccountRequest = async (method: string, body: object) => {
  const url = `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`;
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`accounts:${method} failed: ${await response.text()}`);
};

/** The example under a company id and an email domain that the emulators have not seen. */
const createCompany = () => {
  const companyId = `import-${randomUUID()}`;
  const getEmail = (name: string) => `${name}@${companyId}.test`;

  const importExample = (editUsers = (text: string) => text) =>
    runCommand(
      createImportDirectory({
        "company.json": (text) => text.replace("example-scaffolding", companyId),
        "users.csv": (text) => editUsers(text.replaceAll("example.com", `${companyId}.test`)),
      }),
    );

  const setPasswordAndSignIn = async (name: string, output: string) => {
    const email = getEmail(name);
    const link =
      output
        .split("\n")
        .find((line) => line.includes(`${email}:`))
        ?.split(" ")
        .at(-1) ?? "";
    await postAccountRequest("resetPassword", {
      oobCode: new URL(link).searchParams.get("oobCode"),
      newPassword: PASSWORD,
    });
    await waitUntil(async () => Boolean((await getAuth(app).getUserByEmail(email)).customClaims));
    return createTestDevice(createEmulatorBackend()).signIn({ email }, PASSWORD);
  };

  return { companyId, getEmail, importExample, setPasswordAndSignIn };
};

const submitSheet = async (foreman: Account) => {
  const jobId = getJobId("J-100");
  const employees = await listEmployees(foreman);
  const costCodes = await listCostCodes(foreman, jobId);
  const content = buildContent({
    jobId,
    date: getLocalDate(Date.now()),
    foremanId: foreman.userId,
    foremanName: "María López",
    crew: employees
      .filter(({ name }) => name === "José Muñoz")
      .map(({ id, employeeNumber, name, trade }) => ({ employeeId: id, employeeNumber, name, trade })),
    columns: costCodes.slice(0, 1).map((costCode) => createColumn("column-1", costCode, null)),
  });
  await foreman.database.write((db) => queueSubmission(foreman, db, SHEET_ID, content));
  await foreman.sync.sendNow();
};

const pullSheet = async (account: Account) => {
  await account.sync.pull();
  return account.database.read((db) => readTimesheet(db, SHEET_ID));
};

test("an imported foreman files a sheet that an imported approver approves", async () => {
  const company = createCompany();
  const { stdout } = await company.importExample();
  const foreman = await company.setPasswordAndSignIn("maria.lopez", stdout);
  const approver = await company.setPasswordAndSignIn("ruth.clark", stdout);

  await submitSheet(foreman);
  await waitUntil(async () => Boolean(await pullSheet(approver)));
  const version = (await pullSheet(approver))?.version ?? 0;
  await approver.database.write((db) =>
    queueReview(approver, db, {
      timesheetId: SHEET_ID,
      version,
      decision: "approved",
      comment: "",
      requiresNoFlags: true,
    }),
  );
  await approver.sync.sendNow();

  expect(await pullSheet(foreman)).toMatchObject({
    status: "approved",
    jobName: "Boiler Outage",
    reviewerName: "Ruth Clark",
    crew: [{ employeeNumber: "00101" }],
  });
});

test("uploads the site map under the key that the site names", async () => {
  const company = createCompany();
  const foreman = await company.setPasswordAndSignIn("maria.lopez", (await company.importExample()).stdout);
  const [site] = await listSites(foreman);

  const response = await fetch(getFakeMediaUrl(FAKE_SERVICES_URL, site?.siteMapImageUrl ?? ""));

  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    readFileSync(path.join(EXAMPLE_DIRECTORY, "maps/mill.png")),
  );
});

test("a deactivated user loses access while their token is still valid", async () => {
  const company = createCompany();
  const foreman = await company.setPasswordAndSignIn("maria.lopez", (await company.importExample()).stdout);

  await company.importExample((text) => text.replace("J-100,yes", "J-100,no"));

  const jobPath = getDocumentPath(company.companyId, "jobs", getJobId("J-100"));
  await expect(foreman.dependencies.server.getDocument(jobPath)).rejects.toMatchObject({ kind: "denied" });
});

test("gives a self-registered account no access and exits with 1", async () => {
  const company = createCompany();
  const email = company.getEmail("ruth.clark");
  await postAccountRequest("signUp", { email, password: PASSWORD });

  const result = await company.importExample();

  await company.setPasswordAndSignIn("maria.lopez", result.stdout);
  const account = await getAuth(app).getUserByEmail(email);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("did not issue") });
  expect(account.uid).not.toBe(getUserId(company.companyId, email));
  expect(account.customClaims).toBeUndefined();
});

test("a dry run prints only JSON", async () => {
  const { stdout } = await runCommand(EXAMPLE_DIRECTORY, "--dry-run");

  expect(JSON.parse(stdout).company.name).toBe("Example Scaffolding");
});
