import { fetchInspection, fetchTagInspections } from "@/src/services/inspections";
import { downloadDates } from "@/src/services/timesheetHistory";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { DECLARED_INDEXES, findQueryIndex } from "@/tests/support/queryIndexes";
import { buildInspection, buildInspectionItem, buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { addDevice, submitSheet } from "@/tests/support/syncSetup";
import { createTestServer } from "@/tests/support/testServer";

// The test server refuses an unindexed query in every test. This file runs each kind of query once.

test("the app and the functions use exactly the declared composite indexes", async () => {
  const server = createTestServer();
  const usedIndexes = new Set();
  server.store.onQuery = (query) => usedIndexes.add(findQueryIndex(query));
  putTag(server, buildTag());
  server.putDocument(
    "inspections",
    buildInspection({ items: [buildInspectionItem({ photoIds: ["photo-1"] })] }),
  );

  for (const user of [FOREMAN, SUPERVISOR]) {
    const { account } = await addDevice(server, user);
    await submitSheet(account, {}, `sheet-of-${user.id}`);
    await account.sync.sendNow();
    await downloadDates(account, { jobId: null, fromDate: "2026-06-01", toDate: "2026-06-02" });
    await fetchTagInspections(account, "tag-1");
    await fetchInspection(account, "inspection-1");
  }
  await server.runTriggers();

  expect([...usedIndexes].filter(Boolean).sort()).toEqual([...DECLARED_INDEXES].sort());
});

test("refuses a query whose index is not declared", () => {
  const filters = [{ field: "name", operator: "==", value: "Luis" }];

  expect(() => findQueryIndex({ collectionPath: "companies/a/employees", filters, limit: 1 })).toThrow(
    "lacks the index employees(name, updatedAt ASCENDING)",
  );
});
