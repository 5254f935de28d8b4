import fc from "fast-check";

import { OVERTIME_RULES } from "./company";
import { getTotalHours, sumHours, ZERO_HOURS } from "./hoursTotals";
import { NO_KNOWN_HOURS, splitAddedHours, splitColumnHours, splitWeekHours } from "./overtime";
import type { HoursSplit } from "./timesheet";

const formatSplit = ({ regular, overtime, doubleTime }: HoursSplit) => `${regular}/${overtime}/${doubleTime}`;

const ruleArbitrary = fc.constantFrom(...OVERTIME_RULES);
const hoursArbitrary = fc.integer({ min: 0, max: 96 }).map((quarterCount) => quarterCount / 4);

describe("splitWeekHours", () => {
  test.each([
    ["federal", [13], "13/0/0"],
    ["california", [13], "8/4/1"],
    ["daily_8_hours", [13], "8/5/0"],
    ["federal", [10, 10, 10, 10], "40/0/0"],
    ["california", [10, 10, 10, 10], "32/8/0"],
    ["federal", [8, 8, 8, 8, 8, 8, 10], "40/18/0"],
    ["california", [8, 8, 8, 8, 8, 8, 10], "40/16/2"],
    ["daily_8_hours", [8, 8, 8, 8, 8, 8, 10], "40/18/0"],
    ["none", [13, 13, 13, 13], "52/0/0"],
  ] as const)("splits a %s week of %j into %s", (rule, dailyHours, expected) => {
    expect(formatSplit(sumHours(splitWeekHours(rule, [...dailyHours])))).toBe(expected);
  });

  test("puts federal overtime on the day that exceeds 40 hours", () => {
    const splits = splitWeekHours("federal", [10, 10, 10, 10, 10]);

    expect(splits.map(formatSplit)).toEqual(["10/0/0", "10/0/0", "10/0/0", "10/0/0", "0/10/0"]);
  });

  test("does not count California daily overtime toward the 40 regular hours", () => {
    const splits = splitWeekHours("california", [10, 10, 10, 10, 10]);

    expect(splits.map(formatSplit)).toEqual(["8/2/0", "8/2/0", "8/2/0", "8/2/0", "8/2/0"]);
  });

  test.each([
    [[4, 4, 4, 4, 4, 4, 10], "0/8/2"],
    [[4, 4, 0, 4, 4, 4, 10], "8/2/0"],
  ])("splits the last California day of %j into %s", (dailyHours, expected) => {
    expect(splitWeekHours("california", dailyHours).map(formatSplit)[6]).toBe(expected);
  });

  test("returns non-negative parts that sum to each day's input", () => {
    fc.assert(
      fc.property(ruleArbitrary, fc.array(hoursArbitrary, { maxLength: 7 }), (rule, dailyHours) => {
        const splits = splitWeekHours(rule, dailyHours);

        expect(splits.map(getTotalHours)).toEqual(dailyHours);
        expect(splits.flatMap(Object.values).filter((hours) => hours < 0)).toEqual([]);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

describe("splitAddedHours", () => {
  test.each([
    ["federal", "5/0/0"],
    ["california", "2/3/0"],
  ] as const)("splits 5 hours after 6 on another job under %s into %s", (rule, expected) => {
    expect(
      formatSplit(splitAddedHours(rule, { ...NO_KNOWN_HOURS, sameDay: { ...ZERO_HOURS, regular: 6 } }, 5)),
    ).toBe(expected);
  });

  test.each([
    ["already holds the day's overtime", { regular: 2, overtime: 3, doubleTime: 0 }, 6, "6/0/0"],
    [
      "holds more regular hours than the rule allows",
      { regular: 10, overtime: 0, doubleTime: 0 },
      4,
      "0/2/2",
    ],
    ["holds more overtime than the rule gives", { regular: 0, overtime: 5, doubleTime: 0 }, 8, "8/0/0"],
  ])("completes the day's split when another sheet %s", (_, sameDay, hours, expected) => {
    expect(formatSplit(splitAddedHours("california", { ...NO_KNOWN_HOURS, sameDay }, hours))).toBe(expected);
  });

  test("counts the workweek's earlier days and ignores its later days", () => {
    const known = { earlierDailyHours: [12, 12, 12], sameDay: ZERO_HOURS, laterHours: 20 };

    expect(formatSplit(splitAddedHours("federal", known, 10))).toBe("4/6/0");
  });
});

describe("splitColumnHours", () => {
  test("puts overtime on the last columns", () => {
    const splits = splitColumnHours("california", NO_KNOWN_HOURS, [6, 4, 3]);

    expect(splits.map(formatSplit)).toEqual(["6/0/0", "2/2/0", "0/2/1"]);
  });

  test("returns non-negative parts that sum to each column's input", () => {
    const knownArbitrary = fc.record({
      earlierDailyHours: fc.array(hoursArbitrary, { maxLength: 6 }),
      sameDay: fc.record({ regular: hoursArbitrary, overtime: hoursArbitrary, doubleTime: hoursArbitrary }),
      laterHours: hoursArbitrary,
    });

    fc.assert(
      fc.property(ruleArbitrary, knownArbitrary, fc.array(hoursArbitrary), (rule, known, columnHours) => {
        const splits = splitColumnHours(rule, known, columnHours);

        expect(splits.map(getTotalHours)).toEqual(columnHours);
        expect(splits.flatMap(Object.values).filter((hours) => hours < 0)).toEqual([]);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
