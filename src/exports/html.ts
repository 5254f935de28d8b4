/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const serializeValue = (value: HtmlValue): string => {
  if (value === false || value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return typeof value === "object" ? value.markup : escapeText(String(value));
};

/** A template tag that escapes every inserted value, except the result of another `renderHtml` call. */
export const renderHtml = (parts: TemplateStringsArray, ...values: HtmlValue[]): Html => ({
  markup: parts.map((part, index) => part + serializeValue(values[index])).join(""),
});
