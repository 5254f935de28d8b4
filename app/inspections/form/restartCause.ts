import { HOUR_MS } from "@/src/domain/dates";
import type { DraftDetails } from "@/src/domain/inspectionDraft";
import type { Tag } from "@/src/domain/tag";
import { getConfigurationKey } from "@/src/domain/tagDue";

/** About one shift. */
const OLD_DRAFT_AGE_MS = 8 * HOUR_MS;

type RestartCause = "changed" | "newFailure" | "old";

/** Says why a pass of `draft` may not make `tag` active, although a pass of a new draft would. */
export const getRestartCause = (draft: DraftDetails, tag: Tag, now: number): RestartCause | null => {
  if (tag.isReleased) return null;
  if (getConfigurationKey(tag) !== getConfigurationKey(draft)) return "changed";
  const listedIds = new Set(draft.previousFailures.map(({ id }) => id));
  if (tag.openFailures.some(({ id }) => !listedIds.has(id))) return "newFailure";
  return now - draft.startedAt > OLD_DRAFT_AGE_MS ? "old" : null;
};
