import { idSchema, type UserProfile } from "./company";
import { LIMITS } from "./limits";
import { hasSiteAccess, isFieldUser, isSupervisor } from "./permissions";
import type { Reason } from "./reason";
import type { Coordinates, TagChange, TagEdit } from "./tag";
import { isValidTagNumber, normalizeTagNumber, TAG_NUMBER_MAX_LENGTH } from "./tagNumber";

// Each function returns why its input is refused, or null if the input is accepted.

export const getLengthRefusal = (text: string, limit: number, code: string): Reason | null =>
  text.length > limit ? { code, params: { limit } } : null;

export const getTagNumberRefusal = (text: string): Reason | null => {
  const number = normalizeTagNumber(text);
  if (number === "") return { code: "tagNumberRequired" };
  if (isValidTagNumber(number)) return null;
  return getLengthRefusal(number, TAG_NUMBER_MAX_LENGTH, "tagNumberTooLong") ?? { code: "tagNumberInvalid" };
};

export const getScaffoldTypeRefusal = (scaffoldType: string): Reason | null =>
  idSchema.safeParse(scaffoldType).success ? null : { code: "tagTypeRequired" };

export const getTagSizeRefusal = (size: string): Reason | null =>
  getLengthRefusal(size.trim(), LIMITS.nameLength, "tagSizeTooLong");

export const getTagDescriptionRefusal = (description: string): Reason | null =>
  getLengthRefusal(description.trim(), LIMITS.descriptionLength, "tagDescriptionTooLong");

/** NaN fails both comparisons, so it is refused too. */
const getCoordinatesRefusal = ({ lat, lng }: Coordinates): Reason | null =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? null : { code: "coordinatesInvalid" };

export const getFailureNoteRefusal = (note: string): Reason | null =>
  note.trim() === ""
    ? { code: "tagFailureNoteRequired" }
    : getLengthRefusal(note.trim(), LIMITS.descriptionLength, "tagFailureNoteTooLong");

const getEditRefusal = ({ scaffoldType, size = "", description = "", location }: TagEdit): Reason | null =>
  (scaffoldType === undefined ? null : getScaffoldTypeRefusal(scaffoldType)) ??
  getTagSizeRefusal(size) ??
  getTagDescriptionRefusal(description) ??
  (location === undefined ? null : getCoordinatesRefusal(location));

/** Checks values only. Number uniqueness needs the site's other tags. */
export const getTagValuesRefusal = (change: TagChange): Reason | null => {
  switch (change.kind) {
    case "create":
      return (
        getTagNumberRefusal(change.fields.number) ??
        getEditRefusal({ ...change.fields, location: change.fields })
      );
    case "edit":
      return getEditRefusal(change.fields);
    case "fail":
      return getFailureNoteRefusal(change.note);
  }
};

/** Covers creating, editing, failing and inspecting a tag. */
export const getSiteWorkRefusal = (user: UserProfile, siteId: string): Reason | null => {
  if (!hasSiteAccess(user, siteId)) return { code: "noSiteAccess" };
  return isFieldUser(user) ? null : { code: "tagRoleRequired" };
};

const getRoleRefusal = (user: UserProfile, change: TagChange): Reason | null => {
  if (change.kind !== "edit" || isSupervisor(user)) return null;
  if (change.fields.location !== undefined) return { code: "tagMoveNeedsSupervisor" };
  return change.fields.isReleased === undefined ? null : { code: "tagReleaseNeedsSupervisor" };
};

export const getTagChangeRefusal = (user: UserProfile, siteId: string, change: TagChange): Reason | null =>
  getSiteWorkRefusal(user, siteId) ?? getRoleRefusal(user, change) ?? getTagValuesRefusal(change);
