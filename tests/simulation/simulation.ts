import type { DocumentStore } from "@/functions/src/types";
import type { UserProfile } from "@/src/domain/company";
import { type CollectionName, getCollectionPath, getDocumentPath } from "@/src/domain/documents";
import type { Timesheet } from "@/src/domain/timesheet";
import type { Account } from "@/src/sync/account";
import { COMPANY_ID } from "@/tests/support/builders";
import { APPROVER, FOREMAN, SECOND_APPROVER, SECOND_FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { buildChecklistTemplate, buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { createTestDevice, type DeviceBackend, type TestDevice } from "@/tests/support/testDevice";

export interface SimulationBackend extends DeviceBackend {
  store: DocumentStore;
  /** Runs the trigger for a write to `path`. */
  handleWrite(path: string): Promise<void>;
  expireSession(userId: string): void;
}

/** A device and the accounts that take turns on it. One foreman uses two devices. */
export interface Actor {
  device: TestDevice;
  users: UserProfile[];
  account: Account;
}

/** Something that a user submitted. Its `marker` is unique text inside the record. */
export interface Submission {
  kind: "timesheet" | "review" | "tagChange" | "inspection" | "photo";
  actor: Actor;
  userId: string;
  recordId: string;
  marker: string;
}

/** Returns one of `items` by the operation's random numbers, or undefined if there is none. */
export type Choose = <Item>(items: readonly Item[]) => Item;

export type Operation = (simulation: Simulation, actor: Actor, choose: Choose) => Promise<unknown>;

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

const USERS_BY_DEVICE = [
  [FOREMAN, SECOND_FOREMAN],
  [SUPERVISOR, FOREMAN],
  [APPROVER, SECOND_APPROVER],
];

export const createSimulation = async (backend: SimulationBackend) => {
  const putDocument = (collection: CollectionName, data: { id: string }) =>
    backend.store.runTransaction(async (transaction) =>
      transaction.setDocument(getDocumentPath(COMPANY_ID, collection, data.id), data),
    );
  const listData = async <Data>(collection: CollectionName | `timesheets/${string}/revisions`) => {
    const collectionPath = getCollectionPath(COMPANY_ID, collection as CollectionName);
    const documents = await backend.store.queryDocuments({ collectionPath, filters: [], limit: 10_000 });
    return documents.map((document) => document.data as Data);
  };

  const seedWrites = [putDocument("checklistTemplates", buildChecklistTemplate(2))];
  putTag({ putDocument: (collection, data) => seedWrites.push(putDocument(collection, data)) }, buildTag());
  await Promise.all(seedWrites);

  const actors: Actor[] = [];
  for (const users of USERS_BY_DEVICE) {
    const device = createTestDevice(backend);
    actors.push({ device, users, account: await device.signIn(users[0]) });
  }

  let submissions: Submission[] = [];
  let markerCount = 0;
  return {
    backend,
    actors,
    putDocument,
    listData,
    /** Every state in which the server has held each sheet, in order. */
    sheetHistories: new Map<string, Timesheet[]>(),
    createMarker: (): string => `marker-${++markerCount}-end`,
    getSubmissions: (): Submission[] => submissions,
    addSubmission: (actor: Actor, submission: Omit<Submission, "actor" | "userId">): void => {
      submissions.push({ ...submission, actor, userId: actor.account.userId });
    },
    /** Forgets submissions that their user has deliberately discarded or reopened. */
    withdrawSubmissions: (markers: string[]): void => {
      submissions = submissions.filter(({ marker }) => !markers.includes(marker));
    },
  };
};

export const listMarkers = (value: unknown): string[] => JSON.stringify(value).match(/marker-\d+-end/g) ?? [];
