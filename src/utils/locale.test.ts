import { resolveLocale } from "./locale";

describe("resolveLocale", () => {
  test.each([
    [["es-MX", "en-US"], "es"],
    [["vi-VN", "es-419"], "es"],
    [["pl-PL"], "en"],
    [[], "en"],
  ])("resolves %j to %s", (languageTags, expectedLocale) => {
    expect(resolveLocale(languageTags)).toBe(expectedLocale);
  });
});
