import { createI18n } from "./createI18n";
import { en } from "./en/namespaces";
import { inspectionReasons } from "./en/reasons/inspections";
import { reportReasons } from "./en/reasons/reports";
import { reviewReasons } from "./en/reasons/reviews";
import { syncReasons } from "./en/reasons/sync";
import { tagReasons } from "./en/reasons/tags";
import { timesheetReasons } from "./en/reasons/timesheets";
import { es } from "./es/namespaces";

const flattenTexts = (tree: object, prefix = ""): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );

const listKeys = (tree: object) =>
  flattenTexts(tree)
    .map(([key]) => key)
    .sort();

/** A singular form may spell out its count, so `count` is not compared there. */
const getPlaceholdersByKey = (tree: object) =>
  Object.fromEntries(
    flattenTexts(tree).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))]
        .filter((name) => !(key.endsWith("_one") && name === "{{count"))
        .sort(),
    ]),
  );

describe("locales", () => {
  test("defines the same keys in English and Spanish", () => {
    expect(listKeys(es)).toEqual(listKeys(en));
  });

  test("uses the same placeholders in English and Spanish", () => {
    expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
  });

  test("defines a plural form for every singular form", () => {
    const keys = listKeys(en);

    const unpairedKeys = keys.filter(
      (key) => key.endsWith("_one") && !keys.includes(key.replace(/_one$/, "_other")),
    );

    expect(unpairedKeys).toEqual([]);
  });

  test("defines each reason code in one file only", () => {
    const codes = [
      inspectionReasons,
      reportReasons,
      reviewReasons,
      syncReasons,
      tagReasons,
      timesheetReasons,
    ].flatMap(Object.keys);

    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });
});

describe("createI18n without Intl.PluralRules, as on Hermes", () => {
  const { PluralRules } = Intl;
  beforeEach(() => Object.assign(Intl, { PluralRules: undefined }));
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ["en", 1, "1 person"],
    ["en", 0, "0 people"],
    ["es", 1, "1 persona"],
    ["es", 10, "10 personas"],
  ] as const)("selects the %s plural form for a count of %d", (locale, count, expectedText) => {
    expect(createI18n(locale).t("units.people", { count })).toBe(expectedText);
  });
});
