import type { Company, UserProfile } from "./company";
import type { Reason } from "./reason";
import type { Timesheet } from "./timesheet";

/** Field users file timesheets, inspect scaffolds, and create and edit tags. */
export const isFieldUser = (user: UserProfile): boolean =>
  user.roles.includes("foreman") || user.roles.includes("supervisor");

export const isSupervisor = (user: UserProfile): boolean => user.roles.includes("supervisor");

export const isApprover = (user: UserProfile): boolean => user.roles.includes("approver");

export const canReadOthersTimesheets = (user: UserProfile): boolean => isSupervisor(user) || isApprover(user);

export const hasJobAccess = (user: UserProfile, jobId: string): boolean =>
  user.active && user.jobIds.includes(jobId);

export const hasSiteAccess = (user: UserProfile, siteId: string): boolean =>
  user.active && user.siteIds.includes(siteId);

/** Mirrors the read rule for timesheets in firestore.rules. */
export const canReadTimesheet = (user: UserProfile, timesheet: Timesheet): boolean =>
  timesheet.foremanId === user.id ||
  (timesheet.isAccepted && canReadOthersTimesheets(user) && hasJobAccess(user, timesheet.jobId));

/** Returns why `user` may not review the sheet, or null if they may. */
export const getReviewRefusal = (
  user: UserProfile,
  company: Pick<Company, "allowSelfApproval">,
  timesheet: Pick<Timesheet, "jobId" | "foremanId">,
): Reason | null => {
  if (!isApprover(user)) return { code: "notApprover" };
  if (!hasJobAccess(user, timesheet.jobId)) return { code: "noJobAccess" };
  if (timesheet.foremanId === user.id && !company.allowSelfApproval) return { code: "selfApproval" };
  return null;
};
