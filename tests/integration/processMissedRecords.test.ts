import { randomUUID } from "node:crypto";

import { processMissedRecords } from "@/functions/src/processMissedRecords";
import { createHandlerScenario, type HandlerScenario, SCENARIO_TIME } from "@/tests/support/handlerScenario";
import { buildFailedInspection, buildTag } from "@/tests/support/scaffoldBuilders";

import { createIsolatedProject } from "./isolatedProject";

const { store, firestore, close } = createIsolatedProject();
const logger = { reportError: jest.fn() };
let scenario: HandlerScenario;
let companyId: string;

const runAt = (time: number) =>
  processMissedRecords({ store, logger, clock: { getTime: () => time } }, firestore);

const putDocument = (path: string, data: Record<string, unknown>) =>
  store.runTransaction(async (transaction) =>
    transaction.setDocument(`companies/${companyId}/${path}`, data),
  );

beforeEach(async () => {
  companyId = randomUUID();
  scenario = await createHandlerScenario(store, companyId);
});
afterAll(close);

test("accepts a queued sheet that got no trigger", async () => {
  await scenario.uploadSheet();

  await runAt(SCENARIO_TIME);

  expect((await scenario.readSheet()).status).toBe("pending_approval");
});

test("applies a failed inspection that got no trigger", async () => {
  const inspection = buildFailedInspection();
  await putDocument("tags/tag-1", buildTag());
  await putDocument(`inspections/${inspection.id}`, inspection);

  await runAt(Date.now());

  expect(await scenario.readData("tags/tag-1")).toMatchObject({ status: "failed" });
});
