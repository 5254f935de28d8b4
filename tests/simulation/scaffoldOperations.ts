import { tags } from "@/src/database/schema/tags";
import {
  getInspectionDraft,
  saveDraftDetails,
  saveDraftItem,
  saveDraftSignature,
  startInspection,
  submitInspection,
} from "@/src/services/inspectionDrafts";
import { addDraftPhotos } from "@/src/services/photos";
import { addTag, editTag, markTagFailed } from "@/src/services/tagCommands";
import {
  discardRefusedTagChange,
  getTagProblem,
  keepMyTagVersion,
  keepServerTagVersion,
  mergeIntoExistingTag,
  renumberTag,
} from "@/src/services/tagConflicts";
import { listEntries } from "@/src/sync/outbox";
import { TAG_FIELDS } from "@/tests/support/scaffoldBuilders";

import { type Actor, listMarkers, type Operation } from "./simulation";

/** So few numbers that two devices often create the same one. */
const TAG_NUMBERS = ["SC-0001", "SC-0002", "SC-0003", "SC-0004", "SC-0005", "SC-0006"];
const LOCATION = { lat: TAG_FIELDS.lat, lng: TAG_FIELDS.lng, accuracyM: 8, locationSource: "gps" } as const;

const listTagRows = ({ account }: Actor) =>
  account.database.read((db) => db.select().from(tags).orderBy(tags.id));

const expectTagIsNotActive = async (actor: Actor, tagId: string) =>
  expect((await listTagRows(actor)).find((tag) => tag.id === tagId)?.status).not.toBe("active");

const createNewTag: Operation = async (_simulation, { account }, choose) =>
  addTag(account, {
    siteId: "site-1",
    source: "map",
    fields: { ...TAG_FIELDS, number: choose(TAG_NUMBERS) },
  });

const changeTag: Operation = async (simulation, actor, choose) => {
  const tag = choose(await listTagRows(actor));
  if (!tag) return;
  const marker = simulation.createMarker();
  const otherFields = choose([
    {},
    {},
    { size: choose(["10 ft", "20 ft"]) },
    { location: { lat: tag.lat + 0.0001, lng: tag.lng } },
    { isReleased: tag.status !== "released" },
  ]);
  await editTag(actor.account, {
    tagId: tag.id,
    source: "map",
    fields: { description: marker, ...otherFields },
  });
  simulation.addSubmission(actor, { kind: "tagChange", recordId: tag.id, marker });
};

const failTag: Operation = async (simulation, actor, choose) => {
  const tag = choose(await listTagRows(actor));
  if (!tag) return;
  const marker = simulation.createMarker();
  await markTagFailed(actor.account, { tagId: tag.id, source: "map", note: marker });
  simulation.addSubmission(actor, { kind: "tagChange", recordId: tag.id, marker });
  await expectTagIsNotActive(actor, tag.id);
};

const beginInspection: Operation = async (_simulation, actor, choose) => {
  const tag = choose(await listTagRows(actor));
  if (tag) await startInspection(actor.account, tag.id);
};

/** Resumes the tag's draft if there is one, which may have been started before later failures. */
const inspectTag: Operation = async (simulation, actor, choose) => {
  const { account } = actor;
  const tag = choose(await listTagRows(actor));
  if (!tag) return;
  const inspectionId = await startInspection(account, tag.id);
  const answer = choose(["pass", "pass", "fail"] as const);
  await saveDraftItem(account, { inspectionId, itemId: "item-1", answer: "pass" });
  await saveDraftItem(account, { inspectionId, itemId: "item-2", answer });
  const uris = choose([[], [`file:///cache/${simulation.createMarker()}.jpg`]]);
  await addDraftPhotos(account, { inspectionId, itemId: "item-2", uris });
  await saveDraftDetails(account, { inspectionId, location: LOCATION });
  await saveDraftSignature(account, { inspectionId, signerRole: "inspector", imageRef: "M0 0L40 20L80 0" });
  const photoIds = (await getInspectionDraft(account, inspectionId)).items.flatMap((item) => item.photoIds);
  await submitInspection(account, { inspectionId, locale: "en" });

  simulation.addSubmission(actor, { kind: "inspection", recordId: inspectionId, marker: inspectionId });
  photoIds.forEach((id) => simulation.addSubmission(actor, { kind: "photo", recordId: id, marker: id }));
  if (answer === "fail") await expectTagIsNotActive(actor, tag.id);
};

const resolveTagProblem: Operation = async (simulation, actor, choose) => {
  const { account } = actor;
  const listUnsentMarkers = async () =>
    listMarkers([
      await account.database.read((db) => listEntries(db, "tag")),
      await account.database.read((db) => listEntries(db, "tagFailure")),
    ]);

  for (const { id: tagId } of await listTagRows(actor)) {
    const problem = await getTagProblem(account, tagId);
    if (!problem) continue;
    const markersBefore = await listUnsentMarkers();
    const number = `SC-${simulation.createMarker().replace(/\D/g, "")}-B`;
    const resolutions = {
      stale: [keepMyTagVersion, keepServerTagVersion],
      duplicate: [mergeIntoExistingTag, () => renumberTag(account, { tagId, number })],
      refused: [discardRefusedTagChange],
    };
    await choose(resolutions[problem.kind])(account, tagId);
    const markersAfter = await listUnsentMarkers();
    simulation.withdrawSubmissions(markersBefore.filter((marker) => !markersAfter.includes(marker)));
  }
};

export const SCAFFOLD_OPERATIONS = {
  createNewTag,
  changeTag,
  failTag,
  beginInspection,
  inspectTag,
  resolveTagProblem,
} satisfies Record<string, Operation>;
