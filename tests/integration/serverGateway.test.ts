import { getCollectionPath, getDocumentPath } from "@/src/domain/documents";
import { timesheetUploadSchema } from "@/src/domain/timesheet";
import { buildTimesheet, COMPANY_ID } from "@/tests/support/builders";
import { createFakeDevice } from "@/tests/support/fakeDevice";
import { FOREMAN, SECOND_FOREMAN, TEST_PASSWORD } from "@/tests/support/fixtures";
import { createRulesBackend } from "@/tests/support/rulesBackend";
import { createTestServer } from "@/tests/support/testServer";

const SHEET_PATH = getDocumentPath(COMPANY_ID, "timesheets", "timesheet-1");
const EMPLOYEES_QUERY = { collectionPath: getCollectionPath(COMPANY_ID, "employees"), filters: [], limit: 3 };

const buildUpload = (fields = {}) =>
  timesheetUploadSchema.parse(buildTimesheet({ status: "draft", ...fields }));

describe.each([
  ["the in-memory gateway", async () => createTestServer({ hasManualTriggers: true })],
  ["the Firebase gateway", createRulesBackend],
])("%s", (_name, createBackend) => {
  let backend;
  let gateway;

  const connectUser = async (user) => {
    const { auth, server } = backend.connectClient(createFakeDevice().secureStore, () => true);
    await auth.signIn(user.email, TEST_PASSWORD);
    return server;
  };

  beforeEach(async () => {
    backend = await createBackend();
    gateway = await connectUser(FOREMAN);
  });
  afterEach(() => backend.close?.());

  test("returns null for a missing document", async () => {
    expect(await gateway.getDocument(SHEET_PATH)).toBeNull();
  });

  test("returns written data unchanged", async () => {
    await gateway.writeVersionedDocument(SHEET_PATH, buildUpload({ hours: { regular: 7.25 } }));

    expect((await gateway.getDocument(SHEET_PATH)).data).toEqual(buildUpload({ hours: { regular: 7.25 } }));
  });

  test("writes the next version", async () => {
    await gateway.writeVersionedDocument(SHEET_PATH, buildUpload());

    expect(await gateway.writeVersionedDocument(SHEET_PATH, buildUpload({ version: 2 }))).toEqual({
      isWritten: true,
    });
  });

  test("returns the current document for a stale version", async () => {
    await gateway.writeVersionedDocument(SHEET_PATH, buildUpload({ mutationId: "first" }));

    const result = await gateway.writeVersionedDocument(SHEET_PATH, buildUpload({ mutationId: "second" }));

    expect(result).toMatchObject({ isWritten: false, current: { data: { mutationId: "first" } } });
  });

  test("rejects a write for a job without access as denied", async () => {
    const result = gateway.writeVersionedDocument(SHEET_PATH, buildUpload({ jobId: "job-9" }));

    await expect(result).rejects.toMatchObject({ kind: "denied" });
  });

  test("rejects a read of another foreman's draft as denied", async () => {
    await gateway.writeVersionedDocument(SHEET_PATH, buildUpload());

    await expect((await connectUser(SECOND_FOREMAN)).getDocument(SHEET_PATH)).rejects.toMatchObject({
      kind: "denied",
    });
  });

  test("continues after a cursor among documents with one timestamp", async () => {
    const { updatedAtMicros, id } = (await gateway.queryDocuments(EMPLOYEES_QUERY))[2];

    const page = await gateway.queryDocuments({ ...EMPLOYEES_QUERY, startAfter: { updatedAtMicros, id } });

    expect(page.map((document) => document.id)).toEqual(["employee-12", "employee-2", "employee-3"]);
  });

  test("includes the cursor's timestamp when its id is empty", async () => {
    const [{ updatedAtMicros }] = await gateway.queryDocuments(EMPLOYEES_QUERY);

    const page = await gateway.queryDocuments({
      ...EMPLOYEES_QUERY,
      startAfter: { updatedAtMicros, id: "" },
    });

    expect(page[0].id).toBe("employee-1");
  });
});
