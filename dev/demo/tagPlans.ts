import type { TagChange, TagEdit, TagSource } from "@/src/domain/tag";

import { DEMO_LOGINS } from "./logins";

export interface InspectionStep {
  kind: "inspect";
  /** Notes by the id of each failed checklist item. A pass has none. */
  failures?: Record<string, string>;
  /** The failed item's photos, as file names in photos/ without ".jpg". */
  photoIds?: string[];
  actionTaken?: string;
  furtherAction?: string;
}

export type ChangeStep =
  | { kind: "edit"; source: TagSource; fields: TagEdit }
  | { kind: "move"; source: TagSource; northM: number }
  | (Extract<TagChange, { kind: "fail" }> & { source: TagSource });

/** `daysAgo` counts back from the site's current inspection period, so 0 is within it. */
export type TagStep = (InspectionStep | ChangeStep) & { daysAgo: number; userName: string };

const foreman = DEMO_LOGINS.foreman.name;
const secondForeman = DEMO_LOGINS.secondForeman.name;
const supervisor = DEMO_LOGINS.supervisor.name;

const createPass = (daysAgo: number, userName: string): TagStep => ({ kind: "inspect", daysAgo, userName });

const RELEASE_STEPS: TagStep[] = [
  createPass(12, supervisor),
  { kind: "edit", daysAgo: 9, userName: supervisor, source: "map", fields: { isReleased: true } },
];

/** The tags with a history of their own, by number, oldest step first. Every other tag has routine passes. */
export const TAG_PLANS: Record<string, TagStep[]> = {
  "SC-0142": [
    { kind: "move", daysAgo: 8, userName: supervisor, source: "map", northM: -3 },
    createPass(4, foreman),
    createPass(1, secondForeman),
    {
      kind: "inspect",
      daysAgo: 0,
      userName: foreman,
      failures: { guardrails: "Midrail missing on north side, lift 3." },
      photoIds: ["missing-midrail", "open-coupler"],
      actionTaken: "Closed the ladder and hung the red tag.",
      furtherAction: "Replace the midrail and inspect again.",
    },
  ],
  "SC-0129": [
    createPass(3, foreman),
    {
      kind: "fail",
      daysAgo: 1,
      userName: secondForeman,
      source: "map",
      note: "A forklift struck the southwest leg.",
    },
  ],
  "SC-0206": [
    createPass(9, supervisor),
    {
      kind: "inspect",
      daysAgo: 2,
      userName: supervisor,
      failures: { footing: "Mud sill undercut by runoff.", plumb: "Leaning toward the slough." },
      actionTaken: "Barricaded the base.",
      furtherAction: "Rebuild the footing on compacted gravel.",
    },
  ],
  "SC-0101": [
    {
      kind: "inspect",
      daysAgo: 5,
      userName: foreman,
      failures: { toeboards: "Toeboard missing at the top deck." },
      furtherAction: "Fit a toeboard.",
    },
    { kind: "inspect", daysAgo: 4, userName: foreman, actionTaken: "Fitted a new toeboard." },
    createPass(0, foreman),
  ],
  "SC-0104": [
    createPass(2, foreman),
    {
      kind: "edit",
      daysAgo: 1,
      userName: foreman,
      source: "timesheet",
      fields: { size: "14 × 7 × 46 ft", description: "Crude unit, east stair, raised one lift" },
    },
  ],
  "SC-0098": [createPass(6, foreman), createPass(3, foreman)],
  "SC-0117": [createPass(3, foreman)],
  "SC-0120": [createPass(1, secondForeman)],
  "SC-0138": [createPass(2, supervisor)],
  "SC-0213": [createPass(10, secondForeman)],
  "SC-0151": [],
  "SC-0152": [],
  "SC-0220": [],
  "SC-0084": RELEASE_STEPS,
  "SC-0087": RELEASE_STEPS,
  "SC-0091": RELEASE_STEPS,
  "SC-0195": RELEASE_STEPS,
};

export const listRoutineSteps = (inspectorName: string): TagStep[] => [
  createPass(3, supervisor),
  createPass(0, inspectorName),
];
