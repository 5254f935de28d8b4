import { outbox } from "@/src/database/schema/outbox";
import { inspections } from "@/src/database/schema/inspections";
import { jobs, tasks } from "@/src/database/schema/reference";
import { serverTags, tagEvents, tags } from "@/src/database/schema/tags";
import { timesheetCopies, timesheetDocuments } from "@/src/database/schema/timesheets";
import type { UserProfile } from "@/src/domain/company";
import type { Inspection } from "@/src/domain/inspection";
import type { Tag, TagEvent } from "@/src/domain/tag";
import { type Timesheet, timesheetSchema, type TimesheetStatus } from "@/src/domain/timesheet";
import { indexById } from "@/src/utils/collections";
import { FOREMAN } from "@/tests/support/fixtures";

import { type Actor, listMarkers, type Simulation, type Submission } from "./simulation";

// These checks restate the promises from the raw records, and do not call the rules that they test.

const NEXT_STATUSES: Record<TimesheetStatus, TimesheetStatus[]> = {
  draft: ["draft", "queued"],
  queued: ["pending_approval", "sent_back"],
  pending_approval: ["approved", "rejected", "sent_back"],
  sent_back: ["queued"],
  approved: [],
  rejected: [],
};

const listRows = ({ account }: Actor, table) => account.database.read((db) => db.select().from(table));

/** Runs after every operation. No operation can move one sheet through two statuses. */
export const checkSheetTransitions = async ({ listData, sheetHistories }: Simulation): Promise<void> => {
  const hoursByPersonAndDate = new Map<string, number>();
  for (const sheet of await listData<Timesheet>("timesheets")) {
    const history = sheetHistories.get(sheet.id) ?? [];
    const previous = history.at(-1);
    if (previous?.version !== sheet.version) sheetHistories.set(sheet.id, [...history, sheet]);
    if (previous && previous.version !== sheet.version) {
      expect(sheet.version).toBeGreaterThan(previous.version);
      expect(NEXT_STATUSES[previous.status]).toContain(sheet.status);
    }
    if (sheet.status !== "pending_approval" && sheet.status !== "approved") continue;
    for (const line of sheet.laborLines) {
      const key = `${line.employeeId} ${sheet.date}`;
      hoursByPersonAndDate.set(
        key,
        (hoursByPersonAndDate.get(key) ?? 0) + line.regular + line.overtime + line.doubleTime,
      );
    }
  }
  expect([...hoursByPersonAndDate].filter(([, hours]) => hours > 24)).toEqual([]);
};

export const checkTagFailures = async ({ listData }: Simulation): Promise<void> => {
  const [serverInspections, events] = [
    await listData<Inspection>("inspections"),
    await listData<TagEvent>("tagEvents"),
  ];
  for (const tag of await listData<Tag>("tags")) {
    const tagInspections = serverInspections.filter(({ tagId }) => tagId === tag.id);
    const markedFailureIds = events
      .filter((event) => event.tagId === tag.id && event.inspectionId === null && event.note !== "")
      .map((event) => event.id.split(":")[1]);
    const failureIds = [
      ...markedFailureIds,
      ...tagInspections.filter(({ result }) => result === "fail").map(({ id }) => id),
    ];
    const clearedIds = tagInspections
      .filter(({ result }) => result === "pass")
      .flatMap((pass) => pass.clearedFailureIds);
    const hasOpenFailure = failureIds.some((id) => !clearedIds.includes(id));
    if (!tag.isReleased) expect([tag.id, tag.status]).toEqual([tag.id, hasOpenFailure ? "failed" : "active"]);
  }
};

const countOnServer = async (
  simulation: Simulation,
  { kind, recordId, marker }: Submission,
): Promise<number> => {
  const history = simulation.sheetHistories.get(recordId) ?? [];
  switch (kind) {
    case "timesheet":
      return history.filter(
        (sheet) => sheet.status === "queued" && listMarkers(sheet.extras).includes(marker),
      ).length;
    case "review":
      return history.at(-1)?.statusHistory.filter((event) => event.comment === marker).length ?? 0;
    case "tagChange":
      return (await simulation.listData<TagEvent>("tagEvents")).filter(
        (event) => event.newValue === marker || event.note === marker,
      ).length;
    default:
      return (await simulation.listData<{ id: string }>(`${kind}s`)).filter(({ id }) => id === recordId)
        .length;
  }
};

/** Call it with the account signed in, after the faults have stopped and its outbox has been sent. */
export const checkSubmissions = async (simulation: Simulation, actor: Actor): Promise<void> => {
  const { userId } = actor.account;
  const entries = await listRows(actor, outbox);
  const copies = await listRows(actor, timesheetCopies);

  const hasReason = (entry): boolean =>
    (entry.state !== "pending" && entry.lastError !== null) ||
    entries.some((other) => {
      const isEarlierEntry =
        other.id < entry.id && other.entity === entry.entity && other.entityId === entry.entityId;
      return (isEarlierEntry || other.id === entry.dependsOnEntryId) && hasReason(other);
    });
  expect(entries.filter((entry) => !hasReason(entry))).toEqual([]);

  // Only the account that uses two devices can conflict with itself.
  const canConflict = userId === FOREMAN.id;
  if (!canConflict) expect(copies).toEqual([]);

  for (const submission of simulation.getSubmissions()) {
    if (submission.actor !== actor || submission.userId !== userId) continue;
    const { kind, marker } = submission;
    const serverCount = await countOnServer(simulation, submission);
    const isUnsent = entries.some(
      (entry) => entry.entityId === marker || listMarkers(entry.payload).includes(marker),
    );
    const isCopied = listMarkers(copies).includes(marker);
    const expectedCount = isCopied ? Math.min(serverCount, 1) : Number(!isUnsent);
    expect({ kind, marker, serverCount }).toEqual({ kind, marker, serverCount: expectedCount });
  }
};

/** The device holds exactly what its user may read, apart from records with unsent work. */
export const checkAgreement = async ({ listData }: Simulation, actor: Actor): Promise<void> => {
  const user = (await listData<UserProfile>("users")).find(({ id }) => id === actor.account.userId);
  const entries = await listRows(actor, outbox);
  const isSent = ({ id }): boolean =>
    !entries.some((entry) => entry.entityId === id && entry.entity !== "review");
  const isOnSite = ({ siteId }): boolean => user.siteIds.includes(siteId);
  const canReadSheet = (sheet: Timesheet): boolean =>
    sheet.foremanId === user.id ||
    (sheet.isAccepted && user.jobIds.includes(sheet.jobId) && user.roles.some((role) => role !== "foreman"));

  // A reopened resubmission shows its edits until it is submitted again, so extras are not compared for it.
  const summarizeSheet = ({ id, status, version, flags, extras }: Timesheet) =>
    status === "sent_back" ? { id, status, version } : { id, status, version, flags, extras };
  const serverSheets = (await listData("timesheets")).map((data) => timesheetSchema.parse(data));
  const localSheets = (await listRows(actor, timesheetDocuments)).map((row) => row.document);
  expect(indexById(localSheets.filter(isSent).map(summarizeSheet))).toEqual(
    indexById(
      serverSheets
        .filter((sheet) => !sheet.isDeleted && canReadSheet(sheet) && isSent(sheet))
        .map(summarizeSheet),
    ),
  );

  const readableTags = (await listData<Tag>("tags")).filter(isOnSite);
  expect(indexById((await listRows(actor, serverTags)).map((row) => row.document))).toEqual(
    indexById(readableTags),
  );
  for (const row of await listRows(actor, tags)) {
    const hasUnsentWork = entries.some((entry) => entry.entityId === row.id || entry.entity === "inspection");
    if (!hasUnsentWork)
      expect([row.id, row.status]).toEqual([row.id, indexById(readableTags).get(row.id)?.status]);
  }
  expect(indexById((await listRows(actor, tagEvents)).map((row) => row.document))).toEqual(
    indexById((await listData<TagEvent>("tagEvents")).filter(isOnSite)),
  );

  const foreignInspections = (await listRows(actor, inspections)).filter(
    (row) => !isOnSite(row) && !row.isOwn,
  );
  const foreignJobs = (await listRows(actor, jobs)).filter(({ id }) => !user.jobIds.includes(id));
  const foreignTasks = (await listRows(actor, tasks)).filter(({ jobId }) => !user.jobIds.includes(jobId));
  expect([...foreignInspections, ...foreignJobs, ...foreignTasks]).toEqual([]);
};
