import { collection, doc, getDoc, getDocs, limit, orderBy, query, where } from "firebase/firestore";

import type { CollectionName } from "@/src/domain/documents";
import { buildSheetUpload } from "@/tests/support/sheetUploads";

import {
  type Actor,
  ACTORS,
  createRulesEnvironment,
  type Data,
  getPath,
  INSPECTION,
  isAllowed,
  PHOTO,
  PUSH_TOKEN,
  type RulesEnvironment,
} from "./rulesEnvironment";

const ASSIGNED: Actor[] = ["foreman", "otherForeman", "supervisor", "approver"];
const MEMBERS: Actor[] = [...ASSIGNED, "unassigned"];
const SHEET_READERS: Actor[] = ["foreman", "supervisor", "approver"];

interface AccessCase {
  path: string;
  data: Data;
  readers: Actor[];
}

const COLLECTION_CASES: Record<CollectionName, AccessCase> = {
  users: { path: "users/foreman", data: {}, readers: ["foreman"] },
  employees: { path: "employees/ana", data: {}, readers: MEMBERS },
  checklistTemplates: { path: "checklistTemplates/frame", data: {}, readers: MEMBERS },
  jobs: { path: "jobs/job", data: {}, readers: ASSIGNED },
  sites: { path: "sites/site", data: {}, readers: ASSIGNED },
  tasks: { path: "tasks/boiler", data: { jobId: "job" }, readers: ASSIGNED },
  costCodes: { path: "costCodes/erect", data: { jobId: "job" }, readers: ASSIGNED },
  timesheets: {
    path: "timesheets/sheet",
    data: { ...buildSheetUpload({ status: "pending_approval" }), isAccepted: true },
    readers: SHEET_READERS,
  },
  inspections: { path: "inspections/inspection", data: INSPECTION, readers: ASSIGNED },
  photos: { path: "photos/photo", data: PHOTO, readers: ASSIGNED },
  tags: { path: "tags/tag", data: { siteId: "site" }, readers: ASSIGNED },
  tagEvents: { path: "tagEvents/event", data: { siteId: "site" }, readers: ASSIGNED },
  pushTokens: { path: "pushTokens/token", data: PUSH_TOKEN, readers: [] },
  employeeDayTotals: { path: "employeeDayTotals/total", data: {}, readers: [] },
  tagNumberIndex: { path: "tagNumberIndex/number", data: { siteId: "site" }, readers: [] },
  processedMutations: { path: "processedMutations/mutation", data: { userId: "foreman" }, readers: [] },
  notifications: { path: "notifications/notification", data: {}, readers: [] },
};

const CASES: AccessCase[] = [
  ...Object.values(COLLECTION_CASES),
  { path: "", data: { plan: "standard" }, readers: MEMBERS },
  { path: "timesheets/sheet/revisions/1", data: {}, readers: SHEET_READERS },
  { path: "timesheets/unaccepted", data: buildSheetUpload({ id: "unaccepted" }), readers: ["foreman"] },
];

// The environment seeds the users itself.
const DOCUMENTS = Object.fromEntries(
  CASES.filter(({ path }) => !path.startsWith("users/")).map(({ path, data }) => [path, data]),
);

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.resetDocuments(DOCUMENTS);
});
afterAll(() => rules.close());

const listAllowedActors = async (isActorAllowed: (actor: Actor) => Promise<boolean>) => {
  const results = await Promise.all(ACTORS.map(isActorAllowed));
  return ACTORS.filter((_, index) => results[index]);
};

const canGet = (actor: Actor, path: string) => isAllowed(getDoc(doc(rules.databases[actor], getPath(path))));

const canQuery = (actor: Actor, path: string, filters: Data) => {
  const constraints = Object.entries(filters).map(([field, value]) =>
    where(field, Array.isArray(value) ? "in" : "==", value),
  );
  const reference = collection(rules.databases[actor], getPath(path));
  return isAllowed(getDocs(query(reference, ...constraints, orderBy("updatedAt"), limit(10))));
};

describe("reads", () => {
  test.each(CASES)("allows get of '$path' to exactly $readers", async ({ path, readers }) => {
    expect(await listAllowedActors((actor) => canGet(actor, path))).toEqual(readers);
  });

  test.each(["timesheets", "inspections", "photos", "tags"])(
    "allows members to get a missing document of %s",
    async (name) => {
      expect(await listAllowedActors((actor) => canGet(actor, `${name}/missing`))).toEqual(MEMBERS);
    },
  );

  test.each(Object.keys(COLLECTION_CASES))(
    "allows an unfiltered query of %s only for company-wide data",
    async (name) => {
      const expectedActors = name === "employees" || name === "checklistTemplates" ? MEMBERS : [];

      expect(await listAllowedActors((actor) => canQuery(actor, name, {}))).toEqual(expectedActors);
    },
  );

  test.each<[string, Data, Actor[]]>([
    ["tasks", { jobId: "job" }, ASSIGNED],
    ["costCodes", { jobId: "job" }, ASSIGNED],
    ["timesheets", { foremanId: "foreman" }, ["foreman"]],
    ["timesheets", { foremanId: "foreman", status: ["draft", "sent_back"] }, ["foreman"]],
    ["timesheets", { jobId: "job" }, []],
    ["timesheets", { jobId: "job", isAccepted: true }, ["supervisor", "approver"]],
    [
      "timesheets",
      { jobId: "job", isAccepted: true, date: ["2027-01-11", "2027-01-12"] },
      ["supervisor", "approver"],
    ],
    ["timesheets/sheet/revisions", {}, SHEET_READERS],
    ["tags", { siteId: "site" }, ASSIGNED],
    ["tagEvents", { siteId: "site" }, ASSIGNED],
    ["inspections", { siteId: "site", inspectorId: "foreman" }, ASSIGNED],
    ["inspections", { siteId: "site", tagId: "tag" }, ASSIGNED],
    ["photos", { siteId: "site", inspectionId: "inspection" }, ASSIGNED],
    ["pushTokens", { userId: "foreman" }, []],
  ])("allows a query of %s with %j to exactly %j", async (path, filters, expectedActors) => {
    expect(await listAllowedActors((actor) => canQuery(actor, path, filters))).toEqual(expectedActors);
  });
});

describe("writes", () => {
  const LOCKED_CASES = CASES.filter(({ path }) => !path.startsWith("pushTokens/"));

  test.each(LOCKED_CASES)("refuses every update of '$path'", async ({ path, data }) => {
    expect(await listAllowedActors((actor) => rules.canWrite(actor, path, { ...data, version: 2 }))).toEqual(
      [],
    );
  });

  test.each(LOCKED_CASES)("refuses every deletion of '$path'", async ({ path }) => {
    expect(await listAllowedActors((actor) => rules.canDelete(actor, path))).toEqual([]);
  });

  const getActorId = (actor: Actor) => (actor === "otherCompany" || actor === "noClaim" ? "foreman" : actor);
  const CREATORS: Partial<Record<string, Actor[]>> = {
    timesheets: ["foreman", "otherForeman", "supervisor"],
    inspections: ["foreman", "otherForeman", "supervisor"],
    pushTokens: MEMBERS,
  };
  const OWNER_FIELDS: Partial<Record<string, string>> = {
    timesheets: "foremanId",
    inspections: "inspectorId",
    pushTokens: "userId",
  };

  test.each(Object.entries(COLLECTION_CASES))(
    "limits who can create a document of their own in %s",
    async (name, { data }) => {
      const upload = name === "timesheets" ? buildSheetUpload() : data;
      const canCreate = (actor: Actor) =>
        rules.canWrite(actor, `${name}/new-${actor}`, {
          ...upload,
          id: `new-${actor}`,
          [OWNER_FIELDS[name] ?? "userId"]: getActorId(actor),
        });

      expect(await listAllowedActors(canCreate)).toEqual(CREATORS[name] ?? []);
    },
  );

  test.each<[string, string, Data]>([
    ["a self-granted role", "users/foreman", { roles: ["foreman", "approver"] }],
    ["a self-granted job", "users/foreman", { jobIds: ["other-job"] }],
    ["reactivation", "users/deactivated", { active: true }],
    ["a new user document", "users/noUserDocument", { active: true, roles: ["approver"] }],
    ["a changed plan", "", { plan: "enterprise" }],
    ["changed company settings", "", { allowSelfApproval: true, overtimeRule: "none" }],
    ["a new revision", "timesheets/sheet/revisions/2", {}],
  ])("refuses %s from everyone", async (_, path, data) => {
    expect(await listAllowedActors((actor) => rules.canWrite(actor, path, data))).toEqual([]);
  });
});

describe("an owner", () => {
  const OWN_PATHS = ["timesheets/sheet", "inspections/inspection", "photos/photo"];

  afterEach(() => rules.updateUser("foreman", {}));

  test.each(OWN_PATHS)("can get %s after losing the job, site and role", async (path) => {
    await rules.updateUser("foreman", { jobIds: [], siteIds: [], roles: [] });

    expect(await canGet("foreman", path)).toBe(true);
  });

  test("can get their user document once deactivated", async () => {
    await rules.updateUser("foreman", { active: false });

    expect(await canGet("foreman", "users/foreman")).toBe(true);
  });

  test.each(OWN_PATHS)("cannot get %s once deactivated", async (path) => {
    await rules.updateUser("foreman", { active: false });

    expect(await canGet("foreman", path)).toBe(false);
  });
});
