import { indexById } from "@/src/utils/collections";

import { getHoursRefusal, MAX_DAY_HOURS } from "./hours";
import { areHoursEqual, getTotalHours, sumHours, sumHoursByEmployee, ZERO_HOURS } from "./hoursTotals";
import { LIMITS } from "./limits";
import type { Reason } from "./reason";
import type {
  HoursSplit,
  LaborColumn,
  LaborLine,
  TimesheetContent,
  TimesheetExtra,
  TimesheetSignature,
} from "./timesheet";
import { getCountRefusal, getSizeRefusal, getTextRefusal } from "./timesheetLimits";

const MAX_EXTRA_QUANTITY = 1_000_000;

export interface SubmissionContext {
  /** The latest calendar date that a sheet may have. */
  latestDate: string;
  foremanId: string;
}

const hasDuplicates = (keys: string[]): boolean => new Set(keys).size !== keys.length;

const isInColumn = (item: LaborLine | TimesheetExtra, column: LaborColumn | undefined): boolean =>
  item.costCodeId === column?.costCodeId &&
  item.poNumber === column.poNumber &&
  item.workOrder === column.workOrder;

/** The wizard's editing rules cannot produce an inconsistent sheet, but another client could. */
const isConsistent = (content: TimesheetContent, foremanId: string): boolean => {
  const { crew, columns, laborLines, extras, signatures, reportedProblems, touchedTags } = content;
  const crewIds = new Set(crew.map((member) => member.employeeId));
  const columnsById = indexById(columns);
  const keyLists = [
    crew.map((member) => member.employeeId),
    columns.map((column) => column.id),
    columns.map((column) => `${column.costCodeId}/${column.fromTaskId ?? ""}`),
    laborLines.map((line) => line.id),
    laborLines.map((line) => `${line.employeeId}/${line.columnId}`),
    extras.map((extra) => extra.id),
    signatures.map((signature) => `${signature.signerRole}/${signature.signerId}`),
    reportedProblems.map((problem) => `${problem.signerId}/${problem.part}`),
    touchedTags.map((tag) => tag.tagId),
  ];
  return (
    !keyLists.some(hasDuplicates) &&
    laborLines.every((line) => {
      const column = columnsById.get(line.columnId);
      return (
        crewIds.has(line.employeeId) && isInColumn(line, column) && line.fromTaskId === column?.fromTaskId
      );
    }) &&
    extras.every((extra) => isInColumn(extra, columnsById.get(extra.columnId))) &&
    signatures.every(({ signerRole, signerId }) =>
      signerRole === "foreman" ? signerId === foremanId : crewIds.has(signerId),
    )
  );
};

/** `otherHoursByEmployeeId` holds each person's hours on the other sheets of the same date. */
export const listDayTotalRefusals = (
  content: Pick<TimesheetContent, "crew" | "laborLines">,
  otherHoursByEmployeeId: Map<string, number>,
): Reason[] => {
  const hoursByEmployeeId = sumHoursByEmployee(content.laborLines);
  return content.crew.flatMap(({ employeeId, name }) => {
    const sheetHours = getTotalHours(hoursByEmployeeId.get(employeeId) ?? ZERO_HOURS);
    const hours = sheetHours + (otherHoursByEmployeeId.get(employeeId) ?? 0);
    return sheetHours > 0 && hours > MAX_DAY_HOURS
      ? [{ code: "dayTotalExceeded", params: { name, hours, limit: MAX_DAY_HOURS } }]
      : [];
  });
};

export const listHoursRefusals = (
  content: TimesheetContent,
  otherHoursByEmployeeId: Map<string, number>,
): Reason[] => {
  const invalidLines = content.laborLines.filter((line) =>
    [line.regular, line.overtime, line.doubleTime].some((hours) => getHoursRefusal(hours) !== null),
  );
  if (invalidLines.length > 0) {
    const employeeIds = new Set(invalidLines.map((line) => line.employeeId));
    return content.crew
      .filter((member) => employeeIds.has(member.employeeId))
      .map(({ name }) => ({ code: "laborHoursInvalid", params: { name } }));
  }
  if (getTotalHours(sumHours(content.laborLines)) === 0) return [{ code: "laborRequired" }];
  return listDayTotalRefusals(content, otherHoursByEmployeeId);
};

export const getQuantityRefusal = (quantity: number): Reason | null =>
  quantity > 0 && quantity <= MAX_EXTRA_QUANTITY ? null : { code: "extraQuantityInvalid" };

/** Production needs no description, since its cost code says what was built. */
export const getDescriptionRefusal = (extra: Pick<TimesheetExtra, "kind" | "description">): Reason | null =>
  extra.kind !== "production" && extra.description.trim() === ""
    ? { code: "extraDescriptionRequired" }
    : null;

const getExtrasRefusal = (extras: TimesheetExtra[]): Reason | null =>
  extras.map((extra) => getQuantityRefusal(extra.quantity) ?? getDescriptionRefusal(extra)).find(Boolean) ??
  null;

const hasInk = (signature: TimesheetSignature): boolean =>
  !signature.refused && signature.imageRef !== "" && signature.imageRef.length <= LIMITS.signaturePathLength;

const isRefusal = (signature: TimesheetSignature): boolean =>
  signature.refused && signature.refusalReason !== null && signature.imageRef === "";

const getCoverageRefusal = (signature: TimesheetSignature, hours: HoursSplit): Reason | null =>
  areHoursEqual(signature.coveredHours, hours)
    ? null
    : { code: "signatureOutdated", params: { name: signature.signerName } };

const listSignatureRefusals = (content: TimesheetContent): (Reason | null)[] => {
  const hoursByEmployeeId = sumHoursByEmployee(content.laborLines);
  const crewRefusals = content.crew.map(({ employeeId, name }) => {
    const signature = content.signatures.find(
      ({ signerRole, signerId }) => signerRole === "crew" && signerId === employeeId,
    );
    return signature && (hasInk(signature) || isRefusal(signature))
      ? getCoverageRefusal(signature, hoursByEmployeeId.get(employeeId) ?? ZERO_HOURS)
      : { code: "crewSignatureRequired", params: { name } };
  });
  const foremanSignature = content.signatures.find(({ signerRole }) => signerRole === "foreman");
  return [
    ...crewRefusals,
    foremanSignature && hasInk(foremanSignature)
      ? getCoverageRefusal(foremanSignature, sumHours(content.laborLines))
      : { code: "foremanSignatureRequired" },
  ];
};

/** Returns every reason why the sheet cannot be submitted. Other sheets and references are not checked. */
export const validateSubmission = (content: TimesheetContent, context: SubmissionContext): Reason[] => {
  const limitRefusal = getCountRefusal(content) ?? getTextRefusal(content) ?? getSizeRefusal(content);
  if (limitRefusal) return [limitRefusal];
  if (!isConsistent(content, context.foremanId)) return [{ code: "sheetInconsistent" }];

  const reasons: (Reason | null)[] = [
    content.date > context.latestDate ? { code: "dateTooLate" } : null,
    content.crew.length === 0 ? { code: "crewRequired" } : null,
    ...listHoursRefusals(content, new Map()),
    getExtrasRefusal(content.extras),
    ...listSignatureRefusals(content),
  ];
  return reasons.filter((reason) => reason !== null);
};
