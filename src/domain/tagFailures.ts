import { getInspectionResult, type InspectionUpload } from "./inspection";
import { LIMITS } from "./limits";
import { getTagStatus, type InspectionSummary, type Tag, type TagFailure, type TagPass } from "./tag";
import { getConfigurationKey } from "./tagDue";
import { truncateText } from "./text";

// A tag keeps two sets that only grow: the failures reported and the failures that a pass listed. The open
// failures are their difference, so neither the arrival order nor a repeated delivery changes the status.

// These bound the size of the tag's document. They drop detail or an old pass, and never a failure.
const DETAILED_FAILURE_COUNT = 5;
const DETAILED_ITEM_COUNT = 30;
const OTHER_CONFIGURATION_COUNT = 8;

const compareNewestFirst = (left: { at: number; id: string }, right: { at: number; id: string }): number =>
  right.at - left.at || (left.id < right.id ? 1 : -1);

const setOpenFailures = (tag: Tag, openFailures: TagFailure[]): Tag => ({
  ...tag,
  openFailures,
  status: getTagStatus({ isReleased: tag.isReleased, openFailures }),
});

export const addFailure = (tag: Tag, failure: TagFailure): Tag => {
  const isKnown =
    tag.clearedFailureIds.includes(failure.id) || tag.openFailures.some(({ id }) => id === failure.id);
  if (isKnown) return tag;

  const failures = [...tag.openFailures, failure].sort(compareNewestFirst);
  const undetailed = failures
    .filter(({ failedItems }) => failedItems.length > 0)
    .slice(DETAILED_FAILURE_COUNT);
  return setOpenFailures(
    tag,
    failures.map((item) =>
      undetailed.includes(item) ? { ...item, failedItemIds: [], failedItems: [] } : item,
    ),
  );
};

const clearFailures = (tag: Tag, failureIds: string[]): Tag =>
  setOpenFailures(
    { ...tag, clearedFailureIds: [...new Set([...tag.clearedFailureIds, ...failureIds])].sort() },
    tag.openFailures.filter(({ id }) => !failureIds.includes(id)),
  );

/** A pass of another configuration is kept, because it can arrive before the edit that it followed. */
const addPass = (tag: Tag, pass: TagPass): Tag => {
  const latestPasses = [...tag.passes, pass]
    .sort((left, right) => right.at - left.at)
    .filter(
      ({ configurationKey }, index, passes) =>
        passes.findIndex((other) => other.configurationKey === configurationKey) === index,
    );
  const currentKey = getConfigurationKey(tag);
  return {
    ...tag,
    passes: latestPasses.filter(
      ({ configurationKey }, index) => configurationKey === currentKey || index < OTHER_CONFIGURATION_COUNT,
    ),
  };
};

const addSummary = (tag: Tag, summary: InspectionSummary): Tag =>
  tag.lastInspection && compareNewestFirst(tag.lastInspection, summary) < 0
    ? tag
    : { ...tag, lastInspection: summary };

export const createInspectionFailure = (inspection: InspectionUpload, at: number): TagFailure => {
  const items = inspection.items.filter(({ answer }) => answer === "fail");
  const failedItems = items.slice(0, DETAILED_ITEM_COUNT).map(({ itemId, text, note }) => ({
    itemId,
    text,
    note: truncateText(note, LIMITS.descriptionLength),
  }));
  return {
    id: inspection.id,
    inspectionId: inspection.id,
    at,
    userName: inspection.inspectorName,
    note: failedItems[0]?.note || (failedItems[0]?.text ?? ""),
    failedItemIds: items.map(({ itemId }) => itemId),
    failedItems,
  };
};

/** `receivedAt` caps the device's times, so a fast clock cannot extend a pass. */
export const mergeInspection = (tag: Tag, inspection: InspectionUpload, receivedAt: number): Tag => {
  const result = getInspectionResult(inspection.items);
  const at = Math.min(inspection.submittedAt, receivedAt);
  const summarized = addSummary(tag, {
    id: inspection.id,
    at,
    result,
    inspectorName: inspection.inspectorName,
  });
  if (result === "fail") return addFailure(summarized, createInspectionFailure(inspection, at));

  return addPass(clearFailures(summarized, inspection.clearedFailureIds), {
    configurationKey: getConfigurationKey(inspection),
    at: Math.min(inspection.startedAt, at),
  });
};
