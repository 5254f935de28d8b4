import fc from "fast-check";

import { TEST_TIME } from "@/tests/support/builders";
import {
  buildFailedInspection,
  buildInspection,
  buildInspectionItem,
  buildTag,
  buildTagFailure,
} from "@/tests/support/scaffoldBuilders";

import { HOUR_MS } from "./dates";
import type { Inspection } from "./inspection";
import type { Tag } from "./tag";
import { getPassAt } from "./tagDue";
import { mergeInspection } from "./tagFailures";

const RECEIVED_AT = TEST_TIME + 9 * HOUR_MS;

const mergeInspections = (inspections: Inspection[], initialTag: Tag = buildTag()) =>
  inspections.reduce((tag, inspection) => mergeInspection(tag, inspection, RECEIVED_AT), initialTag);

const listOpenIds = (tag: Tag) => tag.openFailures.map(({ id }) => id).sort();

test("a failed item opens a failure that carries its wording and note", () => {
  expect(mergeInspections([buildFailedInspection()]).openFailures).toEqual([
    {
      id: "inspection-1",
      inspectionId: "inspection-1",
      at: TEST_TIME,
      userName: "Sam Ortega",
      note: "Midrail missing",
      failedItemIds: ["item-1"],
      failedItems: [{ itemId: "item-1", text: "Check 1", note: "Midrail missing" }],
    },
  ]);
});

test("a pass with a later timestamp leaves an unlisted failure open", () => {
  const pass = buildInspection({ id: "pass", startedAt: TEST_TIME + HOUR_MS });

  expect(mergeInspections([buildFailedInspection(), pass]).status).toBe("failed");
});

test("a pass clears a listed failure that arrives after it", () => {
  const pass = buildInspection({ id: "pass", clearedFailureIds: ["inspection-1"] });

  expect(mergeInspections([pass, buildFailedInspection()]).status).toBe("active");
});

test("an inspection with a failed item clears nothing, whatever result it claims", () => {
  const inspection = buildFailedInspection({ result: "pass", clearedFailureIds: ["failure-1"] });

  const tag = mergeInspections([inspection], buildTag({ openFailures: [buildTagFailure()] }));

  expect(listOpenIds(tag)).toEqual(["failure-1", "inspection-1"]);
});

test("a pass leaves a released tag released", () => {
  expect(mergeInspections([buildInspection()], buildTag({ isReleased: true })).status).toBe("released");
});

test("a pass counts from no later than its receipt", () => {
  expect(getPassAt(mergeInspections([buildInspection({ startedAt: RECEIVED_AT + 3 * HOUR_MS })]))).toBe(
    RECEIVED_AT,
  );
});

test("300 failures of the largest checklist all stay open in a document under 1 MiB", () => {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildInspectionItem({
      itemId: String(index).padEnd(128, "x"),
      answer: "fail",
      text: "語".repeat(120),
      note: "語".repeat(1000),
    }),
  );

  const tag = mergeInspections(
    Array.from({ length: 300 }, (_, index) => buildFailedInspection({ id: `fail-${index}`, items })),
  );

  expect(tag.openFailures).toHaveLength(300);
  expect(Buffer.byteLength(JSON.stringify(tag))).toBeLessThan(1024 * 1024);
});

describe("for any arrival order, clock skew and redelivery", () => {
  const historyArbitrary = fc
    .array(
      fc.record({
        isFailed: fc.boolean(),
        hourOffset: fc.integer({ min: -12, max: 12 }),
        listedIndexes: fc.uniqueArray(fc.nat(9)),
      }),
      { minLength: 1, maxLength: 10 },
    )
    .map((steps) =>
      steps.map(({ isFailed, hourOffset, listedIndexes }, index) =>
        (isFailed ? buildFailedInspection : buildInspection)({
          id: `inspection-${index}`,
          startedAt: TEST_TIME + hourOffset * HOUR_MS,
          clearedFailureIds: listedIndexes.map((listedIndex) => `inspection-${listedIndex}`),
        }),
      ),
    );
  const deliveryArbitrary = historyArbitrary.chain((history) =>
    fc.tuple(
      fc.constant(history),
      fc.shuffledSubarray([...history, ...history], { minLength: history.length * 2 }),
    ),
  );
  const parameters = { seed: 451, numRuns: 300 };

  test("the open failures are exactly those that no pass lists", () => {
    fc.assert(
      fc.property(deliveryArbitrary, ([history, deliveries]) => {
        const listedIds = history
          .filter(({ result }) => result === "pass")
          .flatMap((pass) => pass.clearedFailureIds);
        const expectedIds = history
          .filter(({ id, result }) => result === "fail" && !listedIds.includes(id))
          .map(({ id }) => id);

        const tag = mergeInspections(deliveries);

        expect(listOpenIds(tag)).toEqual(expectedIds);
        expect(tag.status).toBe(expectedIds.length > 0 ? "failed" : "active");
      }),
      parameters,
    );
  });

  test("the pass time and the last inspection are the same", () => {
    fc.assert(
      fc.property(deliveryArbitrary, ([history, deliveries]) => {
        const { passes, lastInspection } = mergeInspections(history);

        expect(mergeInspections(deliveries)).toMatchObject({ passes, lastInspection });
      }),
      parameters,
    );
  });
});
