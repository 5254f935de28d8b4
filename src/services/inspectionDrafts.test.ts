import type { Account } from "@/src/sync/account";
import { APPROVER, FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { buildChecklistTemplate, buildTag } from "@/tests/support/scaffoldBuilders";
import { completeDraft, createScaffoldScenario, inspectTag } from "@/tests/support/scaffoldScenario";

import {
  getInspectionDraft,
  listInspectionDrafts,
  passRemainingItems,
  saveDraftDetails,
  saveDraftItem,
  saveDraftSignature,
  startInspection,
  submitInspection,
} from "./inspectionDrafts";
import { getInspection } from "./inspections";
import { listUnsentItems } from "./unsentItems";

const ITEM_IDS = ["item-1", "item-2", "item-3"];

const startDraft = async () => {
  const scenario = createScaffoldScenario();
  const { device, account } = await scenario.signIn(FOREMAN);
  return { ...scenario, device, account, inspectionId: await startInspection(account, "tag-1") };
};

test.each([
  ["a released tag", buildTag({ isReleased: true }), FOREMAN, "tagReleased"],
  ["a type with no checklist", buildTag({ scaffoldType: "mobile" }), FOREMAN, "checklistMissing"],
  ["an approver", buildTag(), APPROVER, "tagRoleRequired"],
])("refuses to start for %s", async (_, tag, user, code) => {
  const { account } = await createScaffoldScenario([tag]).signIn(user);

  await expect(startInspection(account, "tag-1")).rejects.toMatchObject({ reason: { code } });
});

test("five concurrent starts give one draft", async () => {
  const { account } = await createScaffoldScenario().signIn(FOREMAN);

  await Promise.all(Array.from({ length: 5 }, () => startInspection(account, "tag-1")));

  expect(await listInspectionDrafts(account)).toMatchObject([
    { tagNumber: "SC-0042", answeredCount: 0, itemCount: 3 },
  ]);
});

test("answers and notes survive a kill", async () => {
  const { device, account, inspectionId } = await startDraft();
  await saveDraftItem(account, { inspectionId, itemId: "item-2", answer: "fail" });
  await saveDraftItem(account, { inspectionId, itemId: "item-2", note: "Bent brace" });

  const draft = await getInspectionDraft(await device.relaunch(), inspectionId);

  expect(draft?.items).toMatchObject([
    { answer: null },
    { answer: "fail", note: "Bent brace" },
    { answer: null },
  ]);
});

test("the next inspector sees the failed items offline, and a bulk pass skips them", async () => {
  const { signIn, syncAccounts } = createScaffoldScenario();
  const [first, { device, account }] = [await signIn(SUPERVISOR), await signIn(FOREMAN)];
  await inspectTag(first.account, "fail");
  await syncAccounts(first.account, account);
  device.network.setIsOnline(false);
  const inspectionId = await startInspection(account, "tag-1");
  await saveDraftItem(account, { inspectionId, itemId: "item-2", answer: "na" });

  await passRemainingItems(account, { inspectionId, itemIds: ITEM_IDS });

  expect(await getInspectionDraft(account, inspectionId)).toMatchObject({
    previousFailures: [
      { userName: "Priya Nair", failedItems: [{ text: "Check 1", note: "Midrail missing" }] },
    ],
    items: [
      { answer: null, hasFailedBefore: true },
      { answer: "na", isBulkPass: false },
      { answer: "pass", isBulkPass: true },
    ],
  });
});

test.each<[string, (account: Account, inspectionId: string) => Promise<void>]>([
  [
    "inspectionItemsUnanswered",
    (account, inspectionId) => saveDraftItem(account, { inspectionId, itemId: "item-2", answer: null }),
  ],
  [
    "inspectionLocationRequired",
    (account, inspectionId) => saveDraftDetails(account, { inspectionId, location: null }),
  ],
  [
    "inspectionSignatureRequired",
    (account, inspectionId) => saveDraftItem(account, { inspectionId, itemId: "item-2", answer: "na" }),
  ],
])("refuses an incomplete draft with %s", async (code, changeDraft) => {
  const { account, inspectionId } = await startDraft();
  await completeDraft(account, inspectionId);

  await changeDraft(account, inspectionId);

  await expect(submitInspection(account, { inspectionId, locale: "en" })).rejects.toMatchObject({
    reason: { code },
  });
});

test("refuses a note of 1,001 characters", async () => {
  const { account, inspectionId } = await startDraft();

  await expect(
    saveDraftItem(account, { inspectionId, itemId: "item-1", note: "x".repeat(1001) }),
  ).rejects.toMatchObject({
    reason: { code: "inspectionNoteTooLong" },
  });
});

test("refuses a second signature with no name", async () => {
  const { account, inspectionId } = await startDraft();

  await expect(
    saveDraftSignature(account, { inspectionId, signerRole: "second", imageRef: "M0 0L9 9" }),
  ).rejects.toMatchObject({
    reason: { code: "inspectionSignerNameRequired" },
  });
});

test("a double submit queues one inspection and removes the draft", async () => {
  const { account, inspectionId } = await startDraft();
  await completeDraft(account, inspectionId);
  const input = { inspectionId, locale: "en" } as const;

  await Promise.all([submitInspection(account, input), submitInspection(account, input)]);

  expect(await listUnsentItems(account)).toMatchObject([{ entity: "inspection", label: "SC-0042" }]);
  expect(await listInspectionDrafts(account)).toEqual([]);
});

test("the record keeps the wording that was answered, in the inspector's language", async () => {
  const { server, account, inspectionId } = await startDraft();
  await completeDraft(account, inspectionId);
  server.putDocument("checklistTemplates", buildChecklistTemplate(1));
  await account.sync.pull();

  await submitInspection(account, { inspectionId, locale: "es" });

  const items = (await getInspection(account, inspectionId))?.inspection.items;
  expect(items?.map(({ text }) => text)).toEqual(["Punto 1", "Punto 2", "Punto 3"]);
});
