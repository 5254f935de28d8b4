import { z } from "zod";

import { idSchema, type Locale } from "./company";
import { LIMITS } from "./limits";

/** The types that have a default checklist. A company's own checklist can add another type. */
export const DEFAULT_SCAFFOLD_TYPES = ["frame", "system", "tube_and_clamp", "mobile", "suspended"] as const;

const localizedTextSchema = z.object({ en: z.string(), es: z.string().optional() });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const getLocalizedText = (text: LocalizedText, locale: Locale): string => text[locale] ?? text.en;

const checklistItemSchema = z.object({
  id: idSchema,
  section: localizedTextSchema,
  text: localizedTextSchema,
  hint: localizedTextSchema,
  /** The regulation, or an empty string. */
  reference: z.string(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** A type has one template, whose id is the type. */
export const checklistTemplateSchema = z.object({
  id: idSchema,
  scaffoldType: idSchema,
  items: z.array(checklistItemSchema).min(1).max(LIMITS.checklistItemCount),
  active: z.boolean(),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;
