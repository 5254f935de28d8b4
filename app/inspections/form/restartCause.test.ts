import { HOUR_MS } from "@/src/domain/dates";
import { createDraftDetails } from "@/src/domain/inspectionDraft";
import { buildTag, buildTagFailure } from "@/tests/support/scaffoldBuilders";

import { getRestartCause } from "./restartCause";

const OPEN_FAILURES = [buildTagFailure()];
const DRAFT = createDraftDetails("inspection-1", buildTag({ openFailures: OPEN_FAILURES }), 0);

test.each([
  ["a failure that the draft lists", { openFailures: OPEN_FAILURES }, 8, null],
  ["a new description", { description: "East stair" }, 0, null],
  ["a new size", { size: "14 x 7 x 20 ft" }, 0, "changed"],
  ["a later failure", { openFailures: [buildTagFailure({ id: "failure-2" })] }, 0, "newFailure"],
  ["no change", {}, 9, "old"],
  ["a release", { isReleased: true }, 9, null],
])("for a tag with %s (%j) after %d hours, the cause is %s", (_name, fields, hourCount, expectedCause) => {
  expect(getRestartCause(DRAFT, buildTag(fields), hourCount * HOUR_MS)).toBe(expectedCause);
});
