import { getInitials } from "./initials";

describe("getInitials", () => {
  test.each([
    ["Luis Herrera", "LH"],
    [" maría de los ángeles ", "MÁ"],
    ["Tran", "T"],
    ["", ""],
  ])("abbreviates %j to %j", (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
