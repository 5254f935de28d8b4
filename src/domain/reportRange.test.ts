import { getPresetRange, getRangeRefusal } from "./reportRange";

test.each([
  ["today", "2027-01-13", 1, "2027-01-13", "2027-01-13"],
  ["thisWeek", "2027-01-13", 1, "2027-01-11", "2027-01-17"],
  ["thisWeek", "2027-01-13", 4, "2027-01-07", "2027-01-13"],
  ["lastWeek", "2027-01-03", 0, "2026-12-27", "2027-01-02"],
  ["thisMonth", "2028-02-10", 1, "2028-02-01", "2028-02-29"],
  ["thisMonth", "2026-12-31", 1, "2026-12-01", "2026-12-31"],
] as const)("resolves %s on %s with workweek start day %i", (preset, today, startDay, fromDate, toDate) => {
  expect(getPresetRange(preset, today, startDay)).toEqual({ fromDate, toDate });
});

test.each([
  ["2027-07-01", "2027-09-30", null],
  ["2027-07-01", "2027-10-01", { code: "rangeTooLong", params: { limit: 92 } }],
  ["2027-07-02", "2027-07-01", { code: "rangeReversed" }],
])("validates the range from %s to %s", (fromDate, toDate, expected) => {
  expect(getRangeRefusal({ fromDate, toDate })).toEqual(expected);
});
