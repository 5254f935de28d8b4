import { ReasonError } from "@/src/domain/reason";
import { createI18n } from "@/src/locales/createI18n";
import { ServerError } from "@/src/types/server";

import { getReasonText } from "./reasonText";

const GENERAL_MESSAGE = "Something went wrong. Nothing you entered was lost. Try again.";

const translateWithTemplate = (template: string, params: Record<string, string | number>) => {
  const instance = createI18n("en");
  instance.addResource("en", "reasons", "example", template);
  return getReasonText(instance, "en", new ReasonError({ code: "example", params }));
};

describe("getReasonText", () => {
  const instance = createI18n("en");

  test("translates a ServerError by its kind", () => {
    const text = getReasonText(instance, "es", new ServerError("timeout", "No response after 20000 ms"));

    expect(text).toBe("El servidor no respondió a tiempo. Intente de nuevo.");
  });

  test("recognizes a full disk in an error's cause", () => {
    const error = new Error("Failed query", { cause: new Error("database or disk is full") });

    expect(getReasonText(instance, "en", error)).toBe(
      "This device is out of space. Free some space and try again.",
    );
  });

  test.each([{ code: "codeFromNewerServer" }, new TypeError("x is undefined"), null])(
    "returns the general message for %p",
    (cause) => {
      expect(getReasonText(instance, "en", cause)).toBe(GENERAL_MESSAGE);
    },
  );

  test("formats a date parameter", () => {
    expect(translateWithTemplate("On {{date}}", { date: "2027-01-15" })).toBe("On Fri, Jan 15");
  });

  test("inserts markup and i18next syntax in a parameter literally", () => {
    expect(translateWithTemplate("{{name}} left", { name: "<b>$t(timeout)" })).toBe("<b>$t(timeout) left");
  });
});
