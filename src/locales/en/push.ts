/** Keyed by the sheet's new status. Cloud Functions fill in `jobCode` and `date`. */
export const push = {
  pending_approval: {
    title: "Timesheet to review",
    body: "The {{date}} sheet for job {{jobCode}} is waiting for your approval.",
  },
  sent_back: {
    title: "Timesheet sent back",
    body: "The {{date}} sheet for job {{jobCode}} needs changes. Tap to see why.",
  },
  rejected: {
    title: "Timesheet rejected",
    body: "The {{date}} sheet for job {{jobCode}} was rejected. Tap to see why.",
  },
};
