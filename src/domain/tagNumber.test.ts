import { getTagNumberIndexId, parseTagNumber } from "./tagNumber";

describe("parseTagNumber", () => {
  test.each([
    [" sc-0042\n", "SC-0042"],
    ["https://example.com/t/SC-0042", "SC-0042"],
    ["HTTP://example.com/t/sc-0042/?source=qr#top", "SC-0042"],
    ["https://example.com/t/A%2F17", "A/17"],
    ["baño 3", "BAÑO 3"],
  ])("parses %j as %j", (text, expected) => {
    expect(parseTagNumber(text)).toBe(expected);
  });

  test.each([
    "",
    " \n",
    "WIFI:S:Site office;T:WPA;P:secret1;;",
    "https://example.com",
    "https://example.com/menu",
    "https://example.com/t/%E0%A4%A1%",
    "mailto:office@example.com",
    "SC-1\nSC-2",
    "=1+1",
    "1".repeat(41),
  ])("returns null for %j", (text) => {
    expect(parseTagNumber(text)).toBeNull();
  });
});

test("getTagNumberIndexId normalizes the number and encodes path separators", () => {
  expect(getTagNumberIndexId("site-1", " a/17 ")).toBe("site-1:A%2F17");
});
