import type { StatusEvent, Timesheet } from "./timesheet";

/**
 * Lists a sheet's events, newest first. It adds the foreman's last step while the server has not recorded it, and
 * omits an acceptance that a decision has followed.
 */
export const listTimelineEvents = (timesheet: Timesheet): StatusEvent[] => {
  const { status, foremanId, foremanName, submittedAt, createdAt } = timesheet;
  const events = [...timesheet.statusHistory];
  if (status === "draft" || status === "queued") {
    events.push({
      status,
      at: submittedAt ?? createdAt,
      actorId: foremanId,
      actorName: foremanName,
      comment: null,
      reasons: [],
    });
  }
  return events.reverse().filter((event, index) => event.status !== "pending_approval" || index === 0);
};
