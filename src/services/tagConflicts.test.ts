import { readTimesheet } from "@/src/database/timesheets";
import { storeDraft } from "@/src/sync/timesheets/commands";
import { buildContent, buildUser } from "@/tests/support/builders";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { TAG_FIELDS } from "@/tests/support/scaffoldBuilders";
import { createScaffoldScenario, inspectTag, readPins, readPinState } from "@/tests/support/scaffoldScenario";

import { getInspectionDraft, startInspection } from "./inspectionDrafts";
import { addTag, editTag, markTagFailed } from "./tagCommands";
import {
  discardRefusedTagChange,
  getTagProblem,
  keepMyTagVersion,
  keepServerTagVersion,
  mergeIntoExistingTag,
  renumberTag,
} from "./tagConflicts";
import { listUnsentItems } from "./unsentItems";

const TARGET = { tagId: "tag-1", source: "map" } as const;
const NEW_TAG = { siteId: "site-1", source: "map", fields: TAG_FIELDS } as const;
const SECOND_SUPERVISOR = buildUser({ roles: ["supervisor"] });

describe("two devices move one tag", () => {
  const createStaleMove = async () => {
    const scenario = createScaffoldScenario();
    scenario.server.putDocument("users", SECOND_SUPERVISOR);
    const [first, { account }] = [
      await scenario.signIn(SUPERVISOR),
      await scenario.signIn(SECOND_SUPERVISOR),
    ];
    await editTag(first.account, {
      ...TARGET,
      fields: { location: { lat: 29.701, lng: -95.001 }, size: "40 ft" },
    });
    await editTag(account, { ...TARGET, fields: { location: { lat: 29.702, lng: -95.002 } } });
    await editTag(account, { ...TARGET, fields: { description: "North face" } });
    await scenario.syncAccounts(first.account, account);
    return { ...scenario, account };
  };

  test("the second device gets both versions", async () => {
    const { account } = await createStaleMove();

    expect(await getTagProblem(account, "tag-1")).toMatchObject({
      kind: "stale",
      mine: { lat: 29.702 },
      theirs: { lat: 29.701, editedByName: "Priya Nair" },
      fields: ["description", "location"],
    });
  });

  test("keeping mine sends every edit and leaves the other fields", async () => {
    const { server, account } = await createStaleMove();

    await keepMyTagVersion(account, "tag-1");
    await account.sync.sendNow();

    expect(server.getData("tags", "tag-1")).toMatchObject({
      lat: 29.702,
      description: "North face",
      size: "40 ft",
    });
    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("keeping theirs drops the edits and keeps an unsent failure", async () => {
    const { account } = await createStaleMove();
    await markTagFailed(account, { ...TARGET, note: "Loose tie" });

    await keepServerTagVersion(account, "tag-1");

    expect(await readPins(account)).toMatchObject([{ lat: 29.701, state: "failed" }]);
    expect(await listUnsentItems(account)).toMatchObject([{ entity: "tagFailure" }]);
  });

  test("the conflict delays neither a failure nor an inspection", async () => {
    const { server, account, syncAccounts } = await createStaleMove();
    await markTagFailed(account, { ...TARGET, note: "Loose tie" });
    await inspectTag(account, "fail");

    await syncAccounts(account);

    expect(server.getData("tags", "tag-1")?.openFailures).toHaveLength(2);
  });
});

describe("two devices create one number", () => {
  const createDuplicate = async (size = TAG_FIELDS.size, answer: "pass" | "fail" = "fail") => {
    const scenario = createScaffoldScenario([]);
    const [first, { account }] = [await scenario.signIn(SUPERVISOR), await scenario.signIn(FOREMAN)];
    const existingId = await addTag(first.account, NEW_TAG);
    const tagId = await addTag(account, { ...NEW_TAG, fields: { ...TAG_FIELDS, size } });
    await markTagFailed(account, { tagId, source: "inspection", note: "Loose tie" });
    const inspectionId = await inspectTag(account, answer, tagId);
    const content = buildContent({ touchedTags: [{ tagId, number: "SC-0042" }] });
    await account.database.write((db) => storeDraft(account, db, "sheet", content));
    await scenario.syncAccounts(first.account, account);
    return { ...scenario, account, existingId, tagId, inspectionId };
  };

  test("the second device gets both tags and holds back its inspection", async () => {
    const { server, account, existingId, tagId } = await createDuplicate();

    expect(await getTagProblem(account, tagId)).toMatchObject({
      kind: "duplicate",
      mine: { id: tagId },
      existing: { id: existingId },
    });
    expect(server.listData("inspections")).toEqual([]);
  });

  test("using the existing tag moves the failures to it at once", async () => {
    const { account, existingId, tagId } = await createDuplicate();

    await mergeIntoExistingTag(account, tagId);

    expect(await readPins(account)).toMatchObject([{ id: existingId, state: "failed" }]);
  });

  test("using the existing tag sends the failure, the inspection and the sheet for it", async () => {
    const { server, syncAccounts, account, existingId, tagId, inspectionId } = await createDuplicate();

    await mergeIntoExistingTag(account, tagId);
    await syncAccounts(account);

    expect(server.getData("tags", existingId)?.openFailures).toHaveLength(2);
    expect(server.getData("inspections", inspectionId)?.tagId).toBe(existingId);
    expect(server.getData("timesheets", "sheet")?.touchedTags).toEqual([
      { tagId: existingId, number: "SC-0042" },
    ]);
    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("a draft follows to the existing tag", async () => {
    const { account, existingId, tagId } = await createDuplicate();
    const draftId = await startInspection(account, tagId);

    await mergeIntoExistingTag(account, tagId);

    expect((await getInspectionDraft(account, draftId))?.tagId).toBe(existingId);
  });

  test.each([
    [TAG_FIELDS.size, "active"],
    ["6 ft", "due"],
  ])("a pass at size %j leaves the existing tag %s", async (size, expectedState) => {
    const { syncAccounts, account, existingId, tagId } = await createDuplicate(size, "pass");

    await mergeIntoExistingTag(account, tagId);
    await syncAccounts(account);

    expect(await readPinState(account, existingId)).toBe(expectedState);
  });

  test("renumbering creates the tag and renames its records", async () => {
    const { server, syncAccounts, account, tagId, inspectionId } = await createDuplicate();

    await renumberTag(account, { tagId, number: "sc-43" });
    await syncAccounts(account);

    expect(server.getData("tags", tagId)).toMatchObject({ number: "SC-43", status: "failed" });
    expect(server.getData("inspections", inspectionId)).toMatchObject({ tagId, tagNumber: "SC-43" });
    expect((await account.database.read((db) => readTimesheet(db, "sheet")))?.touchedTags).toEqual([
      { tagId, number: "SC-43" },
    ]);
  });

  test("renumbering refuses the number that is taken", async () => {
    const { account, tagId } = await createDuplicate();

    await expect(renumberTag(account, { tagId, number: "sc-0042" })).rejects.toMatchObject({
      reason: { code: "tagNumberTaken" },
    });
  });
});

describe("a refused change", () => {
  test("discarding a refused move restores the pin and sends the next edit", async () => {
    const { server, signIn } = createScaffoldScenario();
    const { account } = await signIn(SUPERVISOR);
    await editTag(account, { ...TARGET, fields: { location: { lat: 29.702, lng: -95.002 } } });
    await editTag(account, { ...TARGET, fields: { size: "40 ft" } });
    server.putDocument("users", buildUser({ ...SUPERVISOR, roles: ["foreman"] }));
    await account.sync.sendNow();

    await discardRefusedTagChange(account, "tag-1");
    await account.sync.sendNow();

    expect(await readPins(account)).toMatchObject([{ lat: 29.705 }]);
    expect(server.getData("tags", "tag-1")).toMatchObject({ lat: 29.705, size: "40 ft" });
  });

  const createRefusedCreation = async () => {
    const { server, signIn } = createScaffoldScenario([]);
    const { account } = await signIn(FOREMAN);
    const tagId = await addTag(account, NEW_TAG);
    server.putDocument("users", buildUser({ siteIds: [] }));
    await account.sync.sendNow();
    return { account, tagId };
  };

  test("discarding a refused creation removes the tag", async () => {
    const { account, tagId } = await createRefusedCreation();

    await discardRefusedTagChange(account, tagId);

    expect(await readPins(account)).toEqual([]);
    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("a refused creation with a signed inspection cannot be discarded", async () => {
    const { account, tagId } = await createRefusedCreation();
    await inspectTag(account, "fail", tagId);

    await expect(discardRefusedTagChange(account, tagId)).rejects.toMatchObject({
      reason: { code: "tagHasUnsentInspections" },
    });
    expect(await getTagProblem(account, tagId)).toMatchObject({
      kind: "refused",
      reason: { code: "noSiteAccess" },
    });
  });
});
