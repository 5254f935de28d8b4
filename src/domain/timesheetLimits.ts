import { LIMITS } from "./limits";
import type { Reason } from "./reason";
import type { TimesheetContent } from "./timesheet";

/** Leaves 256 KiB of Firestore's 1 MiB document for the fields that the server adds. */
export const MAX_CONTENT_BYTE_COUNT = 768 * 1024;

const MAX_ID_LENGTH = 260;

export const getCountRefusal = (content: TimesheetContent): Reason | null => {
  const checks: [code: string, count: number, limit: number][] = [
    ["tooManyPeople", content.crew.length, LIMITS.crewCount],
    ["tooManyColumns", content.columns.length, LIMITS.columnCount],
    ["tooManyLaborLines", content.laborLines.length, LIMITS.laborLineCount],
    ["tooManyExtras", content.extras.length, LIMITS.extraCount],
    ["tooManyTouchedTags", content.touchedTags.length, LIMITS.touchedTagCount],
  ];
  const failedCheck = checks.find(([, count, limit]) => count > limit);
  return failedCheck ? { code: failedCheck[0], params: { limit: failedCheck[2] } } : null;
};

const listNames = (content: TimesheetContent): (string | null)[] => [
  content.jobCode,
  content.jobName,
  content.taskName,
  content.poNumber,
  content.workOrder,
  ...content.crew.flatMap((member) => [member.employeeNumber, member.name, member.trade]),
  ...content.columns.flatMap((column) => [
    column.costCode,
    column.costCodeName,
    column.unit,
    column.taskName,
    column.poNumber,
    column.workOrder,
  ]),
  ...content.extras.map((extra) => extra.unit),
  ...[...content.signatures, ...content.reportedProblems].map((item) => item.signerName),
  ...content.touchedTags.map((tag) => tag.number),
];

export const getTextRefusal = (content: TimesheetContent): Reason | null => {
  const checks: [texts: (string | null)[], limit: number][] = [
    [listNames(content), LIMITS.nameLength],
    [content.laborLines.map((line) => line.id), MAX_ID_LENGTH],
    [content.extras.map((extra) => extra.description), LIMITS.descriptionLength],
    [content.reportedProblems.map((problem) => problem.note), LIMITS.descriptionLength],
    [content.signatures.map((signature) => signature.statement), LIMITS.commentLength],
  ];
  const failedCheck = checks.find(([texts, limit]) => texts.some((text) => (text?.length ?? 0) > limit));
  return failedCheck ? { code: "sheetTextTooLong", params: { limit: failedCheck[1] } } : null;
};

/** The UTF-8 size of the JSON text, which is at least the size that Firestore counts. */
export const getSizeRefusal = (content: TimesheetContent): Reason | null =>
  new TextEncoder().encode(JSON.stringify(content)).length > MAX_CONTENT_BYTE_COUNT
    ? { code: "sheetTooLarge" }
    : null;
