export const timesheetReasons = {};
