import { timesheetCopies, timesheets } from "@/src/database/schema/timesheets";
import { addCalendarDays, getUtcDate } from "@/src/domain/dates";
import { createWizardState } from "@/src/domain/wizardState";
import { openTimesheet, saveTimesheet, submitTimesheet } from "@/src/services/timesheetEditor";
import { copyToNewDraft } from "@/src/services/timesheetTemplates";
import { dismissRefusedReview, listUnsentItems, reopenRefusedTimesheet } from "@/src/services/unsentItems";
import { listEntries } from "@/src/sync/outbox";
import { queueReview } from "@/src/sync/reviews";
import { buildColumn, buildContent, buildExtra } from "@/tests/support/builders";
import { deleteDraft } from "@/tests/support/syncSetup";

import { type Actor, type Choose, listMarkers, type Operation, type Simulation } from "./simulation";

const COST_CODE_IDS_BY_JOB = { "job-1": "code-1", "job-2": "code-3" };

const listSheets = async ({ account }: Actor, statuses: string[]) =>
  (await account.database.read((db) => db.select().from(timesheets).orderBy(timesheets.id))).filter((sheet) =>
    statuses.includes(sheet.status),
  );

const listEditableSheets = async (actor: Actor) =>
  (await listSheets(actor, ["draft", "sent_back"])).filter(
    (sheet) => sheet.foremanId === actor.account.userId,
  );

/** Few dates and long shifts make sheets compete for the 24-hour total. */
const createContent = (simulation: Simulation, actor: Actor, choose: Choose, fixedJobId?: string) => {
  const jobId = fixedJobId ?? choose(["job-1", "job-2"]);
  const costCodeId = COST_CODE_IDS_BY_JOB[jobId];
  return buildContent({
    jobId,
    foremanId: actor.account.userId,
    date: addCalendarDays(getUtcDate(simulation.backend.clock.getTime()), -choose([1, 2, 3])),
    crewCount: choose([1, 2]),
    hours: { regular: choose([1, 2, 8, 13]) },
    columns: [buildColumn({ costCodeId })],
    extras: [buildExtra({ costCodeId, description: simulation.createMarker() })],
  });
};

type EditableSheet = Awaited<ReturnType<typeof listEditableSheets>>[number];
/** Returns the sheet to edit, or nothing to start a new one. */
type SelectSheet = (sheets: EditableSheet[], choose: Choose) => EditableSheet | undefined;

const selectAnySheet: SelectSheet = (sheets, choose) => choose([undefined, ...sheets]);
/** Two devices that hold the same sheets select the same one. */
const selectLastSheet: SelectSheet = (sheets) => sheets.at(-1);
const selectSentBackSheet: SelectSheet = (sheets, choose) =>
  choose(sheets.filter((sheet) => sheet.isAccepted));

/** Saves new content into a new sheet or an editable one, as the wizard does. */
const saveSheet = async (
  simulation: Simulation,
  actor: Actor,
  choose: Choose,
  selectSheet = selectAnySheet,
) => {
  const { account } = actor;
  const existing = selectSheet(await listEditableSheets(actor), choose);
  const timesheetId = existing?.id ?? account.dependencies.createId();
  const baseContent = existing ? (await openTimesheet(account, timesheetId)).sheet.content : null;
  const content = createContent(simulation, actor, choose, existing?.isAccepted ? existing.jobId : undefined);
  const edit = { timesheetId, baseContent, content, state: createWizardState("hours") };
  await saveTimesheet(account, edit);
  return { ...edit, baseContent: content };
};

const saveAndSubmitSheet = async (
  simulation: Simulation,
  actor: Actor,
  choose: Choose,
  selectSheet = selectAnySheet,
) => {
  const edit = await saveSheet(simulation, actor, choose, selectSheet);
  expect(await submitTimesheet(actor.account, edit)).toBe("stored");
  const [marker] = listMarkers(edit.content);
  simulation.addSubmission(actor, { kind: "timesheet", recordId: edit.timesheetId, marker });
};

const deleteSheet: Operation = async (_simulation, actor, choose) => {
  const sheet = choose(await listEditableSheets(actor));
  if (sheet) await deleteDraft(actor.account, sheet.id);
};

const reviewSheet: Operation = async (simulation, actor, choose) => {
  const { account } = actor;
  const sheet = choose(await listSheets(actor, ["pending_approval"]));
  if (!sheet) return;
  const listDecisions = () => account.database.read((db) => listEntries(db, "review", sheet.id));
  const earlierMarkers = listMarkers(await listDecisions());
  const decision = choose(["approved", "rejected", "sent_back", "sent_back"] as const);
  const marker = simulation.createMarker();
  const input = {
    timesheetId: sheet.id,
    version: sheet.version,
    decision,
    comment: marker,
    requiresNoFlags: false,
  };
  await account.database.write((db) => queueReview(account, db, input));
  if (!listMarkers(await listDecisions()).includes(marker)) return;
  simulation.withdrawSubmissions(earlierMarkers);
  simulation.addSubmission(actor, { kind: "review", recordId: sheet.id, marker });
};

const handleRefusedItem: Operation = async (simulation, { account }, choose) => {
  const items = await listUnsentItems(account);
  const item = choose(
    items.filter(({ outcome, entity }) => outcome === "refused" && ["timesheet", "review"].includes(entity)),
  );
  if (!item) return;
  const markers = listMarkers(
    await account.database.read((db) => listEntries(db, item.entity, item.entityId)),
  );
  await (item.entity === "review" ? dismissRefusedReview : reopenRefusedTimesheet)(account, item.entityId);
  simulation.withdrawSubmissions(markers);
};

const reuseCopy: Operation = async (_simulation, { account }, choose) => {
  const copy = choose(await account.database.read((db) => db.select().from(timesheetCopies)));
  if (copy) await copyToNewDraft(account, copy.content);
};

export const TIMESHEET_OPERATIONS = {
  saveSheet,
  saveAndSubmitSheet,
  editLastSheet: (simulation, actor, choose) => saveSheet(simulation, actor, choose, selectLastSheet),
  submitLastSheet: (simulation, actor, choose) =>
    saveAndSubmitSheet(simulation, actor, choose, selectLastSheet),
  resubmitSheet: (simulation, actor, choose) =>
    saveAndSubmitSheet(simulation, actor, choose, selectSentBackSheet),
  deleteSheet,
  reviewSheet,
  handleRefusedItem,
  reuseCopy,
} satisfies Record<string, Operation>;
