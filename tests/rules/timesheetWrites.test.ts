import { deleteField, Timestamp } from "firebase/firestore";

import { LIMITS } from "@/src/domain/limits";
import { TIMESHEET_STATUSES, timesheetServerFieldsSchema } from "@/src/domain/timesheet";
import { buildSheetUpload } from "@/tests/support/sheetUploads";

import { type Actor, createRulesEnvironment, type Data, type RulesEnvironment } from "./rulesEnvironment";

const PATH = "timesheets/sheet";
const SERVER_FIELDS = timesheetServerFieldsSchema.parse({});
const SERVER_FIELD_NAMES = Object.keys(SERVER_FIELDS);
const SENT_BACK = { ...SERVER_FIELDS, status: "sent_back", isAccepted: true };

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.close());

const canCreate = async (fields: Data) => {
  await rules.resetDocuments();
  return rules.canWrite("foreman", PATH, { ...buildSheetUpload(), ...fields });
};

/** The stored sheet is a draft at version 1 and the upload is queued at version 2, unless overridden. */
const canUpdate = async (storedFields: Data, uploadFields: Data, actor: Actor = "foreman") => {
  await rules.resetDocuments({ [PATH]: { ...buildSheetUpload({ status: "draft" }), ...storedFields } });
  return rules.canWrite(actor, PATH, { ...buildSheetUpload({ version: 2 }), ...uploadFields });
};

describe("creation", () => {
  test.each<[string, Data]>([
    ["a queued sheet", {}],
    ["a draft", { status: "draft", submittedAt: null }],
    ["a later version after lost uploads", { version: 3 }],
    ["a tombstone on a job without access", { status: "draft", isDeleted: true, jobId: "other-job" }],
  ])("allows %s", async (_, fields) => {
    expect(await canCreate(fields)).toBe(true);
  });

  test.each<[string, Data]>([
    ["another user's sheet", { foremanId: "otherForeman" }],
    ["another foreman name", { foremanName: "Abe Lund" }],
    ["a job without access", { jobId: "other-job" }],
    ["an id that differs from the path", { id: "other" }],
    ["the device's own updatedAt", { updatedAt: Timestamp.fromMillis(1000) }],
    ["version 0", { version: 0 }],
    ["an unknown format version", { formatVersion: 2 }],
    ["a submittedAt that is not a time", { submittedAt: Number.NaN }],
    ["an unknown field", { bonus: 1 }],
    ["a missing field", { taskId: deleteField() }],
    ["a queued tombstone", { isDeleted: true }],
  ])("refuses %s", async (_, fields) => {
    expect(await canCreate(fields)).toBe(false);
  });

  test.each(["pending_approval", "sent_back", "approved", "rejected"])(
    "refuses the status %s",
    async (status) => {
      expect(await canCreate({ status })).toBe(false);
    },
  );

  test.each(Object.entries(SERVER_FIELDS))("refuses the server field %s", async (name, value) => {
    expect(await canCreate({ [name]: value })).toBe(false);
  });

  test.each([
    ["crew", LIMITS.crewCount],
    ["columns", LIMITS.columnCount],
    ["laborLines", LIMITS.laborLineCount],
    ["extras", LIMITS.extraCount],
    ["touchedTags", LIMITS.touchedTagCount],
    ["signatures", LIMITS.crewCount + 1],
  ])("allows %s up to a length of %d", async (name, limit) => {
    expect(await canCreate({ [name]: Array(limit).fill({}) })).toBe(true);
    expect(await canCreate({ [name]: Array(limit + 1).fill({}) })).toBe(false);
  });
});

describe("an update", () => {
  test.each([
    ["draft", ["draft", "queued"]],
    ["queued", []],
    ["pending_approval", []],
    ["sent_back", ["queued"]],
    ["approved", []],
    ["rejected", []],
  ])("moves a %s sheet to exactly %j", async (storedStatus, expectedStatuses) => {
    const allowedStatuses = [];
    for (const status of TIMESHEET_STATUSES) {
      if (await canUpdate({ status: storedStatus }, { status })) allowedStatuses.push(status);
    }

    expect(allowedStatuses).toEqual(expectedStatuses);
  });

  test.each<[string, Data, Data]>([
    ["a resubmission", SENT_BACK, {}],
    ["a draft's new job", {}, { jobId: "second-job" }],
    [
      "a new job on a sheet that validation sent back",
      { status: "sent_back", statusHistory: [] },
      { jobId: "second-job" },
    ],
    [
      "a draft's deletion after the job is lost",
      { jobId: "other-job" },
      { jobId: "other-job", status: "draft", isDeleted: true },
    ],
  ])("allows %s", async (_, storedFields, uploadFields) => {
    expect(await canUpdate(storedFields, uploadFields)).toBe(true);
  });

  test.each<[string, Data, Data]>([
    ["a replayed version", {}, { version: 1 }],
    ["a skipped version", {}, { version: 3 }],
    ["a new owner", {}, { foremanId: "otherForeman" }],
    ["a job without access", {}, { jobId: "other-job" }],
    ["a new job once accepted", SENT_BACK, { jobId: "second-job" }],
    ["the deletion of a sent-back sheet", SENT_BACK, { status: "draft", isDeleted: true }],
    ["the revival of a tombstone", { isDeleted: true }, { status: "draft" }],
    ["a removed field", {}, { taskId: deleteField() }],
    ["removed flags", SENT_BACK, { flags: deleteField() }],
    ["the device's own updatedAt", {}, { updatedAt: Timestamp.fromMillis(1000) }],
  ])("refuses %s", async (_, storedFields, uploadFields) => {
    expect(await canUpdate(storedFields, uploadFields)).toBe(false);
  });

  test.each(SERVER_FIELD_NAMES)("refuses a change to the server field %s", async (name) => {
    expect(await canUpdate(SENT_BACK, { [name]: "changed" })).toBe(false);
  });

  test.each<Actor>(["otherForeman", "supervisor", "approver"])(
    "refuses the %s taking over the sheet",
    async (actor) => {
      expect(await canUpdate({}, { foremanId: actor }, actor)).toBe(false);
    },
  );
});
