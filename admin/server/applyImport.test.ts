import {
  COMPANY_ID,
  createImportedScenario,
  createImportScenario,
  FOREMAN_EMAIL,
} from "@/tests/support/importScenario";

import { getUserId } from "../input/keys";

const removeRows = (pattern: RegExp) => (text: string) =>
  text
    .split("\n")
    .filter((row) => !pattern.test(row))
    .join("\n");

let fetchSpy: jest.SpyInstance;

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
});

afterEach(() => jest.restoreAllMocks());

describe("repeated runs", () => {
  test("writes, uploads and links nothing when the files are unchanged", async () => {
    const { runImport } = await createImportedScenario();
    fetchSpy.mockClear();

    expect(await runImport()).toMatchObject({ writtenCollections: [], linkedEmails: [] });
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test("writes only the record that differs", async () => {
    const { runImport } = await createImportedScenario();

    const result = await runImport({ "employees.csv": (text) => text.replace("Apprentice", "Scaffolder") });

    expect(result).toMatchObject({
      writtenCollections: ["employees"],
      summary: { employees: { updated: 1, unchanged: 4 } },
    });
  });

  test("compares collections larger than one page", async () => {
    const { runImport } = createImportScenario();
    const rows = Array.from({ length: 1200 }, (_, index) => `${2000 + index},Person ${index},,yes\n`);
    const overrides = { "employees.csv": (text: string) => text + rows.join("") };
    await runImport(overrides);

    expect((await runImport(overrides)).summary?.employees).toMatchObject({ created: 0, unchanged: 1205 });
  });

  test.each([1, 4, 7, 8])(
    "completes a run that was interrupted at transaction %i",
    async (transactionNumber) => {
      const { store, runImport } = createImportScenario();
      const { runTransaction } = store;
      let transactionCount = 0;
      jest.spyOn(store, "runTransaction").mockImplementation((work) => {
        transactionCount += 1;
        return transactionCount === transactionNumber
          ? Promise.reject(new Error("Connection lost"))
          : runTransaction(work);
      });
      await expect(runImport()).rejects.toThrow("Connection lost");

      const { errors, linkedEmails } = await runImport();

      const listEntries = (documents: typeof store.documents) =>
        [...documents].map(([path, { data }]) => [path, data]);
      expect(listEntries(store.documents)).toEqual(
        listEntries((await createImportedScenario()).store.documents),
      );
      expect([errors, linkedEmails.length]).toEqual([[], 3]);
    },
  );

  test("writes nothing when the media server refuses a site map", async () => {
    const { store, runImport } = createImportScenario();
    fetchSpy.mockResolvedValue(new Response(null, { status: 403 }));

    await expect(runImport()).rejects.toThrow("HTTP 403");

    expect(store.documents.size).toBe(0);
  });
});

describe("deactivation", () => {
  const truncatedFiles = { "employees.csv": removeRows(/0010[234]/), "rosters.csv": removeRows(/0010[234]/) };

  test("deactivates a user whose row is gone", async () => {
    const { runImport, findData } = await createImportedScenario();

    await runImport({ "users.csv": removeRows(/maria/) });

    expect(findData("users", "email", FOREMAN_EMAIL)).toMatchObject({ name: "María López", active: false });
  });

  test("reactivates a user whose row returns", async () => {
    const { runImport, findData } = await createImportedScenario();
    await runImport({ "users.csv": removeRows(/maria/) });

    await runImport();

    expect(findData("users", "email", FOREMAN_EMAIL)?.active).toBe(true);
  });

  test("refuses files that lack many active records", async () => {
    const { runImport } = await createImportedScenario();

    expect(await runImport(truncatedFiles)).toMatchObject({
      writtenCollections: [],
      errors: [
        expect.stringContaining("employees.csv: 3 of the 4 active"),
        expect.stringContaining("rosters.csv: 3 of the 4 active"),
      ],
    });
  });

  test("accepts those files with allowsMassDeactivation", async () => {
    const { runImport } = await createImportedScenario();

    const { summary } = await runImport(truncatedFiles, { allowsMassDeactivation: true });

    expect(summary?.employees?.deactivated).toBe(3);
  });

  test("accepts any number of rows that are marked inactive", async () => {
    const { runImport } = await createImportedScenario();

    const { summary } = await runImport({ "employees.csv": (text) => text.replaceAll(",yes", ",no") });

    expect(summary?.employees?.deactivated).toBe(4);
  });
});

describe("accounts", () => {
  test.each([
    ["a self-registered account", "random-uid"],
    ["another company's account", getUserId("other-company", FOREMAN_EMAIL)],
  ])("gives %s no access and imports the other users", async (_name, uid) => {
    const { runImport, listData } = createImportScenario([{ uid, email: FOREMAN_EMAIL }]);

    const { errors, linkedEmails } = await runImport();

    expect(errors).toEqual([
      expect.stringContaining(`"${FOREMAN_EMAIL}" has an account that this company did not issue`),
    ]);
    expect(listData("users").map(({ email }) => email)).toEqual([
      "ken.adams@example.com",
      "ruth.clark@example.com",
    ]);
    expect(linkedEmails).not.toContain(FOREMAN_EMAIL);
  });

  test("issues no account to an inactive user", async () => {
    const { auth, runImport } = createImportScenario();

    await runImport({ "users.csv": (text) => text.replace("J-100,yes", "J-100,no") });

    expect(auth.accounts.map(({ email }) => email)).toEqual([
      "ken.adams@example.com",
      "ruth.clark@example.com",
    ]);
  });

  test("recreates a deleted account and rewrites its document", async () => {
    const { auth, runImport } = await createImportedScenario();
    auth.accounts.shift();

    expect(await runImport()).toMatchObject({ linkedEmails: [FOREMAN_EMAIL], writtenCollections: ["users"] });
  });

  test("reports no link when the user has changed the account's email", async () => {
    const { runImport } = createImportScenario([
      { uid: getUserId(COMPANY_ID, FOREMAN_EMAIL), email: "maria@example.org" },
    ]);

    expect((await runImport()).linkedEmails).toEqual(["ken.adams@example.com", "ruth.clark@example.com"]);
  });
});

describe("checklists", () => {
  const ownFrameChecklist = {
    "checklists.csv": (text: string) => `${text}frame,braces,Frames,Braces on,,,,,\n`,
  };

  test("adds the five default templates to the company's own", async () => {
    const { listData } = await createImportedScenario();

    expect(listData("checklistTemplates").map(({ id }) => id)).toEqual([
      "frame",
      "system",
      "tube_and_clamp",
      "mobile",
      "suspended",
      "stair_tower",
    ]);
  });

  test("replaces the default template of a listed type", async () => {
    const { runImport, findData } = createImportScenario();

    await runImport(ownFrameChecklist);

    expect(findData("checklistTemplates", "id", "frame")?.items).toMatchObject([
      { id: "braces", text: { en: "Braces on" } },
    ]);
  });

  test("keeps the stored templates when the file is absent", async () => {
    const { runImport } = createImportScenario();
    await runImport(ownFrameChecklist);

    expect((await runImport({ "checklists.csv": null, "tags.csv": null })).writtenCollections).toEqual([]);
  });
});
