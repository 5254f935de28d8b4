import { addHours, areHoursEqual, sumHoursByEmployee, ZERO_HOURS } from "./hoursTotals";
import type { HoursSplit, TimesheetContent, TimesheetSignature } from "./timesheet";

const sumHoursByEmployeeAndCostCode = (content: TimesheetContent): Map<string, HoursSplit> => {
  const hoursByKey = new Map<string, HoursSplit>();
  for (const line of content.laborLines) {
    const key = `${line.employeeId}/${line.costCodeId}`;
    hoursByKey.set(key, addHours(hoursByKey.get(key) ?? ZERO_HOURS, line));
  }
  return hoursByKey;
};

const isLaborEqual = (before: TimesheetContent, after: TimesheetContent): boolean => {
  const hoursBefore = sumHoursByEmployeeAndCostCode(before);
  const hoursAfter = sumHoursByEmployeeAndCostCode(after);
  return [...hoursBefore.keys(), ...hoursAfter.keys()].every((key) =>
    areHoursEqual(hoursBefore.get(key) ?? ZERO_HOURS, hoursAfter.get(key) ?? ZERO_HOURS),
  );
};

const serializeReportedParts = (content: TimesheetContent, signerId: string): string =>
  content.reportedProblems
    .filter((problem) => problem.signerId === signerId)
    .map((problem) => problem.part)
    .join();

export interface SignatureReconciliation {
  content: TimesheetContent;
  /** The signatures that this change cleared. */
  clearedSignatures: TimesheetSignature[];
  suspendedSignatures: TimesheetSignature[];
}

/**
 * Clears the signatures that no longer cover `after`. A crew signature covers the job, the date and that
 * person's totals; the foreman's also covers the hours under each cost code.
 *
 * Moving hours between cost codes takes two entries, and the totals differ in between. A crew signature that
 * was cleared for its hours is therefore suspended, and it is restored if the totals return to those signed,
 * unless the person has changed their report since.
 */
export const reconcileSignatures = (
  before: TimesheetContent,
  after: TimesheetContent,
  suspendedSignatures: TimesheetSignature[],
): SignatureReconciliation => {
  if (before.jobId !== after.jobId || before.date !== after.date) {
    return {
      content: { ...after, signatures: [] },
      clearedSignatures: after.signatures,
      suspendedSignatures: [],
    };
  }
  if (after.signatures.length === 0 && suspendedSignatures.length === 0) {
    return { content: after, clearedSignatures: [], suspendedSignatures };
  }

  const hoursByEmployeeId = sumHoursByEmployee(after.laborLines);
  const isCovering = (signature: TimesheetSignature): boolean =>
    signature.signerRole === "foreman"
      ? isLaborEqual(before, after)
      : areHoursEqual(signature.coveredHours, hoursByEmployeeId.get(signature.signerId) ?? ZERO_HOURS);
  const isAwaitingSignature = ({ signerId }: TimesheetSignature): boolean =>
    after.crew.some((member) => member.employeeId === signerId) &&
    !after.signatures.some((signature) => signature.signerRole === "crew" && signature.signerId === signerId);

  const isStatementCurrent = ({ signerId }: TimesheetSignature): boolean =>
    serializeReportedParts(before, signerId) === serializeReportedParts(after, signerId);

  const restorableSignatures = suspendedSignatures.filter(isAwaitingSignature).filter(isStatementCurrent);
  const candidates = [...after.signatures, ...restorableSignatures];
  const signatures = candidates.filter(isCovering);
  return {
    content: { ...after, signatures },
    clearedSignatures: after.signatures.filter((signature) => !signatures.includes(signature)),
    suspendedSignatures: candidates.filter(
      (signature) => signature.signerRole === "crew" && !signatures.includes(signature),
    ),
  };
};
