import type { UserProfile } from "@/src/domain/company";
import type { Answer } from "@/src/domain/inspection";
import type { Tag } from "@/src/domain/tag";
import {
  getInspectionDraft,
  saveDraftDetails,
  saveDraftItem,
  saveDraftSignature,
  startInspection,
  submitInspection,
} from "@/src/services/inspectionDrafts";
import { getTagDetail, listTagPins } from "@/src/services/tags";
import type { Account } from "@/src/sync/account";

import { buildChecklistTemplate, buildTag, putTag, TAG_FIELDS } from "./scaffoldBuilders";
import { addDevice } from "./syncSetup";
import { createTestServer } from "./testServer";

const GPS_LOCATION = {
  lat: TAG_FIELDS.lat,
  lng: TAG_FIELDS.lng,
  accuracyM: 8,
  locationSource: "gps",
} as const;

/** A server with `tags` and a frame checklist, whose triggers wait for `runTriggers` or `syncAccounts`. */
export const createScaffoldScenario = (tags: Tag[] = [buildTag()], itemCount = 3) => {
  const server = createTestServer({ hasManualTriggers: true });
  server.putDocument("checklistTemplates", buildChecklistTemplate(itemCount));
  tags.forEach((tag) => putTag(server, tag));

  const signIn = (user: UserProfile) => addDevice(server, user);

  /** Each account sends in turn, and then all of them pull. */
  const syncAccounts = async (...accounts: Account[]) => {
    for (const account of accounts) {
      await account.sync.sendNow();
      await server.runTriggers();
    }
    for (const account of accounts) await account.sync.pull();
  };

  return { server, signIn, syncAccounts };
};

const getAccountTime = (account: Account) => account.dependencies.clock.getTime();

export const readTagDetail = (account: Account, tagId = "tag-1") =>
  getTagDetail(account, { tagId, now: getAccountTime(account) });

export const readPins = (account: Account) =>
  listTagPins(account, { siteId: "site-1", now: getAccountTime(account) });

export const readPinState = async (account: Account, tagId = "tag-1") =>
  (await readPins(account)).find(({ id }) => id === tagId)?.state;

/** Gives the first item `firstAnswer` and passes the others, then pins and signs. */
export const completeDraft = async (account: Account, inspectionId: string, firstAnswer: Answer = "pass") => {
  const items = (await getInspectionDraft(account, inspectionId))?.items ?? [];
  for (const [index, { id: itemId }] of items.entries()) {
    const answer = index === 0 ? firstAnswer : "pass";
    await saveDraftItem(account, {
      inspectionId,
      itemId,
      answer,
      note: answer === "fail" ? "Midrail missing" : "",
    });
  }
  await saveDraftDetails(account, { inspectionId, location: GPS_LOCATION });
  await saveDraftSignature(account, { inspectionId, signerRole: "inspector", imageRef: "M0 0L40 20" });
};

export const finishInspection = async (
  account: Account,
  inspectionId: string,
  firstAnswer: Answer = "pass",
) => {
  await completeDraft(account, inspectionId, firstAnswer);
  await submitInspection(account, { inspectionId, locale: "en" });
  return inspectionId;
};

export const inspectTag = async (account: Account, firstAnswer: Answer, tagId = "tag-1") =>
  finishInspection(account, await startInspection(account, tagId), firstAnswer);
