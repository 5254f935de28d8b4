import { getInspectionResult, type InspectionUpload } from "./inspection";
import {
  type Coordinates,
  createTag,
  getTagStatus,
  type Tag,
  type TagChangeRequest,
  type TagEdit,
  type TagEvent,
  type TagEventField,
} from "./tag";
import { addFailure, createInspectionFailure, mergeInspection } from "./tagFailures";

// The server calls these functions to change a tag, and the device calls them to show its unsent changes.

export interface TagUpdate {
  tag: Tag;
  events: TagEvent[];
}

type EventOrigin = Pick<TagEvent, "userId" | "userName" | "at" | "source" | "inspectionId"> & {
  originId: string;
};
type FieldChange = Pick<TagEvent, "field" | "oldValue" | "newValue" | "note">;

const EDITABLE_TAG_FIELDS = ["scaffoldType", "size", "description", "location", "status"] as const;
export type EditableTagField = (typeof EDITABLE_TAG_FIELDS)[number];

/** Six decimals resolve about 0.1 m. */
export const formatCoordinates = ({ lat, lng }: Coordinates): string =>
  `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

export const formatTagField = (tag: Tag, field: EditableTagField): string =>
  field === "location" ? formatCoordinates(tag) : tag[field];

export const listChangedFields = (before: Tag, after: Tag): EditableTagField[] =>
  EDITABLE_TAG_FIELDS.filter((field) => formatTagField(before, field) !== formatTagField(after, field));

/** Trims text and drops the fields whose value equals the tag's. */
export const reduceEdit = (tag: Tag, edit: TagEdit): TagEdit => {
  const { scaffoldType = tag.scaffoldType, location = tag, isReleased = tag.isReleased } = edit;
  const size = edit.size?.trim() ?? tag.size;
  const description = edit.description?.trim() ?? tag.description;
  const isMoved = formatCoordinates(location) !== formatCoordinates(tag);
  return {
    ...(scaffoldType !== tag.scaffoldType && { scaffoldType }),
    ...(size !== tag.size && { size }),
    ...(description !== tag.description && { description }),
    ...(isMoved && { location: { lat: location.lat, lng: location.lng } }),
    ...(isReleased !== tag.isReleased && { isReleased }),
  };
};

const createUpdate = (tag: Tag, { originId, ...origin }: EventOrigin, changes: FieldChange[]): TagUpdate => ({
  tag,
  events: changes.map((change) => ({
    // Whether a failure changes the status depends on arrival order, and its event's id must not.
    id: `${originId}:${change.field === "failure" ? "status" : change.field}`,
    tagId: tag.id,
    siteId: tag.siteId,
    tagRevision: tag.revision,
    ...origin,
    ...change,
  })),
});

const incrementRevision = (tag: Tag): Tag => ({ ...tag, revision: tag.revision + 1 });

const applyEdit = (tag: Tag, edit: TagEdit, mutationId: string): Tag => {
  const { location, ...fields } = reduceEdit(tag, edit);
  const edited = { ...tag, ...fields, ...location };
  const needsInspection =
    fields.size !== undefined || fields.scaffoldType !== undefined || fields.isReleased === false;
  return {
    ...edited,
    status: getTagStatus(edited),
    configurationId: needsInspection ? mutationId : tag.configurationId,
  };
};

/** `tag` is null only for a creation. The caller has checked permissions, values and the version. */
export const applyChangeToTag = (tag: Tag | null, request: TagChangeRequest, userName: string): TagUpdate => {
  const { change, mutationId, at, source } = request;
  // The author's id is part of each event's id, so no request can overwrite another user's event.
  const originId = `${request.authorId}:${mutationId}`;
  const origin = { originId, userId: request.authorId, userName, at, source, inspectionId: null };
  const isEditedInField = source !== "import" || (tag?.isEditedInField ?? false);
  const authorship = { editedAt: at, editedByName: userName, isEditedInField };

  if (change.kind === "create") {
    const created = createTag({ ...change.fields, id: request.tagId, siteId: request.siteId, createdAt: at });
    return createUpdate({ ...created, ...authorship }, origin, [
      { field: "created", oldValue: "", newValue: created.number, note: "" },
    ]);
  }
  if (!tag)
    throw new Error(`A change of kind "${change.kind}" needs tag "${request.tagId}", but tag is null`);

  if (change.kind === "edit") {
    const edited = {
      ...applyEdit(tag, change.fields, mutationId),
      ...authorship,
      version: change.version + 1,
    };
    const changes = listChangedFields(tag, edited).map((field) => ({
      field,
      oldValue: formatTagField(tag, field),
      newValue: formatTagField(edited, field),
      note: "",
    }));
    return createUpdate(incrementRevision(edited), origin, changes);
  }

  const note = change.note.trim();
  const failure = {
    id: mutationId,
    inspectionId: null,
    at,
    userName,
    note,
    failedItemIds: [],
    failedItems: [],
  };
  const failed = addFailure(tag, failure);
  const field: TagEventField = failed.status === tag.status ? "failure" : "status";
  return createUpdate(incrementRevision(failed), origin, [
    { field, oldValue: tag.status, newValue: failed.status, note },
  ]);
};

/** Writes an event only if the status changes. */
export const applyInspectionToTag = (
  tag: Tag,
  inspection: InspectionUpload,
  receivedAt: number,
): TagUpdate => {
  const inspected = mergeInspection(tag, inspection, receivedAt);
  const at = Math.min(inspection.submittedAt, receivedAt);
  const isFailed = getInspectionResult(inspection.items) === "fail";
  const note = isFailed ? createInspectionFailure(inspection, at).note : "";
  return createUpdate(
    incrementRevision(inspected),
    {
      originId: inspection.id,
      userId: inspection.inspectorId,
      userName: inspection.inspectorName,
      at,
      source: "inspection",
      inspectionId: inspection.id,
    },
    inspected.status === tag.status
      ? []
      : [{ field: "status", oldValue: tag.status, newValue: inspected.status, note }],
  );
};
