import { checklistTemplateSchema } from "./checklist";
import { DEFAULT_CHECKLIST_TEMPLATES } from "./defaultChecklists";

describe.each(DEFAULT_CHECKLIST_TEMPLATES)("default $scaffoldType checklist", (template) => {
  test("satisfies the template schema", () => {
    expect(checklistTemplateSchema.safeParse(template).error).toBeUndefined();
  });

  test("has unique item ids", () => {
    expect(new Set(template.items.map((item) => item.id)).size).toBe(template.items.length);
  });

  test("keeps the items of each section contiguous", () => {
    const sections = template.items.map((item) => item.section.en);

    const sectionStarts = sections.filter((section, index) => section !== sections[index - 1]);

    expect(sectionStarts).toEqual([...new Set(sections)]);
  });

  test("has Spanish text for every item", () => {
    expect(template.items.filter((item) => !item.section.es || !item.text.es || !item.hint.es)).toEqual([]);
  });
});
