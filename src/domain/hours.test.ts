import fc from "fast-check";

import { parseHours } from "./hours";

describe("parseHours", () => {
  test.each([
    ["7,5", 7.5],
    ["7.5", 7.5],
    ["7:30", 7.5],
    [" 8 ", 8],
    ["7:45", 7.75],
    [".25", 0.25],
    ["8.", 8],
    ["24", 24],
    ["0", 0],
    ["", 0],
  ])("parses %j as %d", (text, hours) => {
    expect(parseHours(text)).toEqual({ success: true, hours });
  });

  test.each([
    ["7.3", "hoursNotQuarter"],
    ["7:20", "hoursNotQuarter"],
    ["-1", "hoursNegative"],
    ["25", "hoursAboveLimit"],
    ["24.25", "hoursAboveLimit"],
    ["1e1", "hoursNotNumber"],
    ["0x8", "hoursNotNumber"],
    ["7:60", "hoursNotNumber"],
    ["1.5.5", "hoursNotNumber"],
    [".", "hoursNotNumber"],
    ["8.00000000000000000001", "hoursNotNumber"],
  ])("rejects %j with %s", (text, code) => {
    expect(parseHours(text)).toMatchObject({ success: false, reason: { code } });
  });

  test("returns only quarter hours from 0 to 24 for arbitrary text", () => {
    const validHours = Array.from({ length: 97 }, (_, index) => index / 4);
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,:- e"), maxLength: 5 });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseHours(text);
        return !result.success || validHours.includes(result.hours);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
