import { formatCsv } from "./csv";

test("starts with a UTF-8 byte-order mark and separates rows with CRLF", () => {
  expect(
    formatCsv([
      ["a", 1],
      ["b", null],
    ]),
  ).toBe("\uFEFFa,1\r\nb,");
});

test.each(["=1+1", "+1", "-2.5", "@SUM(A1)", "\t=1", "  =1+1", "=1+1\nsecond line", "\n=1+1"])(
  "prefixes the formula-like text %j with an apostrophe",
  (text) => {
    expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"`);
  },
);

test("leaves a negative number unquoted", () => {
  expect(formatCsv([[-2.5]])).toBe("\uFEFF-2.5");
});

test("quotes commas and quotation marks and keeps accents", () => {
  expect(formatCsv([['Muñoz, José "Pepe"']])).toBe('\uFEFF"Muñoz, José ""Pepe"""');
});
