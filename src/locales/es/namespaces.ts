import { approvals } from "./approvals";
import { auth } from "./auth";
import { common } from "./common";
import { exportTexts } from "./exports";
import { inspections } from "./inspections";
import { map } from "./map";
import { push } from "./push";
import { reports } from "./reports";
import { settings } from "./settings";
import { signing } from "./signing";
import { sync } from "./sync";
import { timesheets } from "./timesheets";
import { wizard } from "./wizard";
import { inspectionReasons } from "./reasons/inspections";
import { reportReasons } from "./reasons/reports";
import { reviewReasons } from "./reasons/reviews";
import { syncReasons } from "./reasons/sync";
import { tagReasons } from "./reasons/tags";
import { timesheetReasons } from "./reasons/timesheets";

export const es = {
  approvals,
  auth,
  common,
  exports: exportTexts,
  inspections,
  map,
  push,
  reports,
  settings,
  signing,
  sync,
  timesheets,
  wizard,
  reasons: {
    ...inspectionReasons,
    ...reportReasons,
    ...reviewReasons,
    ...syncReasons,
    ...tagReasons,
    ...timesheetReasons,
  },
};
