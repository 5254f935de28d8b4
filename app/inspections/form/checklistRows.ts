import type { ChecklistItem, LocalizedText } from "@/src/domain/checklist";

export interface SectionRow {
  kind: "section";
  key: string;
  title: LocalizedText;
  itemIds: string[];
}

export type ChecklistRow = SectionRow | { kind: "item"; key: string; itemIndex: number };

/** Puts a section row before each run of items that share a section. */
export const createChecklistRows = (items: ChecklistItem[]): ChecklistRow[] => {
  const rows: ChecklistRow[] = [];
  let section: SectionRow | undefined;
  items.forEach((item, itemIndex) => {
    if (section?.title.en !== item.section.en) {
      section = { kind: "section", key: `section:${item.id}`, title: item.section, itemIds: [] };
      rows.push(section);
    }
    section.itemIds.push(item.id);
    rows.push({ kind: "item", key: `item:${item.id}`, itemIndex });
  });
  return rows;
};

export const findRowIndex = (rows: ChecklistRow[], itemIndex: number): number =>
  rows.findIndex((row) => row.kind === "item" && row.itemIndex === itemIndex);
