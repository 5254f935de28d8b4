import { type ChecklistItem, type ChecklistTemplate, DEFAULT_SCAFFOLD_TYPES } from "./checklist";
import {
  ACCESS_ITEM,
  FOOTING_ITEM,
  LADDER_ITEM,
  PARTS_ITEMS,
  PLATFORM_ITEMS,
  PLUMB_ITEM,
  SURROUNDINGS_ITEMS,
  TIES_ITEM,
} from "./defaultChecklistItems";
import {
  FALL_ARREST_ITEMS,
  FRAME_ITEMS,
  MOBILE_ITEMS,
  SUSPENSION_ITEMS,
  SYSTEM_ITEMS,
  TUBE_AND_CLAMP_ITEMS,
} from "./defaultChecklistTypeItems";

const listSupportedScaffoldItems = (typeItems: ChecklistItem[]): ChecklistItem[] => [
  FOOTING_ITEM,
  PLUMB_ITEM,
  ...typeItems,
  TIES_ITEM,
  ...PARTS_ITEMS,
  ...PLATFORM_ITEMS,
  ACCESS_ITEM,
  LADDER_ITEM,
  ...SURROUNDINGS_ITEMS,
];

const ITEMS_BY_TYPE: Record<(typeof DEFAULT_SCAFFOLD_TYPES)[number], ChecklistItem[]> = {
  frame: listSupportedScaffoldItems(FRAME_ITEMS),
  system: listSupportedScaffoldItems(SYSTEM_ITEMS),
  tube_and_clamp: listSupportedScaffoldItems(TUBE_AND_CLAMP_ITEMS),
  mobile: listSupportedScaffoldItems(MOBILE_ITEMS),
  suspended: [
    ...SUSPENSION_ITEMS,
    ...PARTS_ITEMS,
    ...PLATFORM_ITEMS,
    ...FALL_ARREST_ITEMS,
    ACCESS_ITEM,
    ...SURROUNDINGS_ITEMS,
  ],
};

/** The templates that a company starts with. Its competent person approves or replaces them. */
export const DEFAULT_CHECKLIST_TEMPLATES: ChecklistTemplate[] = DEFAULT_SCAFFOLD_TYPES.map(
  (scaffoldType) => ({
    id: scaffoldType,
    scaffoldType,
    items: ITEMS_BY_TYPE[scaffoldType],
    active: true,
  }),
);
