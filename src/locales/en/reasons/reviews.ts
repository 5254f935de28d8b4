export const reviewReasons = {
  notApprover: "Only approvers can review timesheets.",
  noJobAccess: "You no longer have access to this job. Ask the office if you need it.",
  selfApproval: "You filed this sheet, so another approver has to review it.",
  commentRequired: "Add a comment so the foreman knows why.",
  commentTooLong: "Keep the comment to {{limit}} characters or fewer.",
  alreadyReviewed: "{{name}} already reviewed this sheet. Their decision stands.",
  timesheetChanged: "This sheet changed after you opened it. Check it again before you decide.",
  timesheetFlagged: "This sheet now has a flag. Open it and check it before you approve.",
  reviewInvalid: "This decision could not be read. Open the sheet and decide again.",
  sheetUnreadable: "This sheet could not be read. Update the app and submit it again.",
  referenceJobMissing:
    "The job {{name}} is not in your company's records. Pick another job or ask the office.",
  referenceEmployeeMissing:
    "{{name}} is not in your company's records. Take them off the sheet or ask the office.",
  referenceTaskMissing: "The task {{name}} is not part of this job. Pick another task.",
  referenceCostCodeMissing: "The cost code {{name}} is not part of this job. Pick another cost code.",
};
