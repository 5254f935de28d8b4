import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { loadDemoCopy } from "@/dev/demo/loadDemoCompanies";
import { applyInspection } from "@/functions/src/inspections/applyInspection";
import { applyTagChange } from "@/functions/src/tags/applyTagChange";
import { tagSchema } from "@/src/domain/tag";
import { getInspectionDraft, startInspection } from "@/src/services/inspectionDrafts";
import { fetchInspection, fetchTagInspections, listTagInspections } from "@/src/services/inspections";
import { addDraftPhotos, getPhotoView } from "@/src/services/photos";
import { editTag } from "@/src/services/tagCommands";
import { getTagProblem } from "@/src/services/tagConflicts";
import { findTagsByNumber } from "@/src/services/tags";
import { listUnsentItems } from "@/src/services/unsentItems";
import { createEmulatorBackend } from "@/tests/support/emulatorBackend";
import { createHandlerScenario } from "@/tests/support/handlerScenario";
import {
  buildFailedInspection,
  buildInspection,
  buildTag,
  buildTagChangeRequest,
} from "@/tests/support/scaffoldBuilders";
import { finishInspection, readTagDetail } from "@/tests/support/scaffoldScenario";
import { createTestDevice } from "@/tests/support/testDevice";

import { createIsolatedProject } from "./isolatedProject";

describe("concurrent handlers on Firestore", () => {
  const project = createIsolatedProject();
  afterAll(() => project.close());

  test("one of three creations of a number succeeds", async () => {
    const { context, companyId } = await createHandlerScenario(project.store, randomUUID());
    const createTag = (id: string) =>
      applyTagChange(
        context,
        { companyId, userId: "foreman" },
        buildTagChangeRequest({ tagId: id, mutationId: id, authorId: "foreman", siteId: "site" }),
      );

    const responses = await Promise.all(["a", "b", "c"].map(createTag));

    expect(responses.map(({ refusal }) => refusal?.code ?? "accepted").sort()).toEqual([
      "accepted",
      "tagNumberTaken",
      "tagNumberTaken",
    ]);
  });

  test("a concurrent pass and a redelivered failure leave the failure open once", async () => {
    const { context, companyId, setDocuments, readData } = await createHandlerScenario(
      project.store,
      randomUUID(),
    );
    await setDocuments({
      "tags/tag-1": buildTag(),
      "inspections/pass": buildInspection({ id: "pass" }),
      "inspections/fail": buildFailedInspection({ id: "fail" }),
    });

    await Promise.all(["fail", "pass", "fail"].map((id) => applyInspection(context, companyId, id)));

    expect(tagSchema.parse(await readData("tags/tag-1"))).toMatchObject({
      status: "failed",
      revision: 3,
      openFailures: [{ id: "fail" }],
    });
  });
});

describe("two devices with the deployed rules and functions", () => {
  const connectDevices = async () => {
    const { logins } = await loadDemoCopy(randomUUID().slice(0, 8));
    const backend = createEmulatorBackend();
    const device = createTestDevice(backend);
    const foreman = await device.signIn(logins.foreman, logins.foreman.password);
    const supervisor = await createTestDevice(backend).signIn(logins.supervisor, logins.supervisor.password);
    const [tag] = await findTagsByNumber(foreman, { number: "SC-0101", now: Date.now() });
    return { device, foreman, supervisor, tagId: tag?.id ?? "" };
  };

  test("a failed inspection and its photo reach the other device although a reply is lost", async () => {
    const { device, foreman, supervisor, tagId } = await connectDevices();
    const inspectionId = await startInspection(foreman, tagId);
    const readFirstItem = async () => (await getInspectionDraft(foreman, inspectionId))?.items[0];
    await addDraftPhotos(foreman, {
      inspectionId,
      itemId: (await readFirstItem())?.id ?? "",
      uris: ["file:///cache/1.jpg"],
    });
    const photoId = (await readFirstItem())?.photoIds[0] ?? "";
    await finishInspection(foreman, inspectionId, "fail");
    device.faults.nextWrites.push("dropReply");

    await foreman.sync.sendNow();
    await foreman.sync.sendNow();
    // Jest's test timeout bounds the wait for the trigger.
    while ((await readTagDetail(supervisor, tagId))?.state !== "failed") {
      await sleep(100, undefined, { ref: false });
      await supervisor.sync.pull();
    }
    await fetchTagInspections(supervisor, tagId);
    await fetchInspection(supervisor, inspectionId);

    expect(await listUnsentItems(foreman)).toEqual([]);
    expect(await listTagInspections(supervisor, { tagId, limit: 1 })).toMatchObject([
      { id: inspectionId, result: "fail" },
    ]);
    expect(await getPhotoView(supervisor, photoId)).toMatchObject({ status: "remote" });
  });

  test("the second of two edits gets both versions", async () => {
    const { foreman, supervisor, tagId } = await connectDevices();
    await editTag(supervisor, { tagId, source: "map", fields: { size: "40 ft" } });
    await editTag(foreman, { tagId, source: "timesheet", fields: { size: "50 ft" } });

    await supervisor.sync.sendNow();
    await foreman.sync.sendNow();

    expect(await getTagProblem(foreman, tagId)).toMatchObject({
      kind: "stale",
      mine: { size: "50 ft" },
      theirs: { size: "40 ft" },
    });
  });
});
