import type { UserProfile } from "@/src/domain/company";
import type { Reason } from "@/src/domain/reason";
import type { Coordinates } from "@/src/domain/tag";
import { getSiteWorkRefusal, getTagChangeRefusal } from "@/src/domain/tagValidation";

export const canEditTags = (user: UserProfile, siteId: string): boolean =>
  getSiteWorkRefusal(user, siteId) === null;

export const getMoveRefusal = (user: UserProfile, siteId: string, location: Coordinates): Reason | null =>
  getTagChangeRefusal(user, siteId, { kind: "edit", version: 0, fields: { location } });
