import type { ReviewDecision } from "@/src/domain/review";
import type { StatementPart } from "@/src/domain/timesheet";

import { DEMO_LOGINS } from "./logins";

/** What a sheet holds apart from its crew's usual day. People are given by name. */
export interface SheetVariation {
  hoursByName?: Record<string, number>;
  refusedBy?: string;
  problem?: { name: string; part: StatementPart; note: string };
}

export type SheetStep =
  | { action: "draft" }
  | { action: "submit"; variation?: SheetVariation }
  | { action: ReviewDecision; comment?: string };

export interface CrewPlan {
  foremanName: string;
  jobCode: string;
  taskName: string;
  /** The crew is this range of rows of employees.csv. */
  firstEmployeeIndex: number;
  crewCount: number;
  workdayCount: number;
  /** Each person's hours, repeating by workday. */
  dailyHours: number[];
  /** The latest sheets, newest first. Every earlier one is submitted and approved. */
  recentSheets: SheetStep[][];
}

export const APPROVED_STEPS: SheetStep[] = [{ action: "submit" }, { action: "approved" }];

const PENDING_STEPS: SheetStep[] = [{ action: "submit" }];

export const CREW_PLANS: CrewPlan[] = [
  {
    foremanName: DEMO_LOGINS.foreman.name,
    jobCode: "J-2207",
    taskName: "Erect access at E-204",
    firstEmployeeIndex: 0,
    crewCount: 10,
    workdayCount: 15,
    dailyHours: [10, 10, 10, 9, 8, 10, 11, 9.5],
    recentSheets: [
      PENDING_STEPS,
      [{ action: "submit" }, { action: "sent_back", comment: "Luis left at noon. Please check his hours." }],
      [
        {
          action: "submit",
          variation: {
            hoursByName: { "Amara Okoye": 17 },
            problem: {
              name: "Tom Nowak",
              part: "injury",
              note: "Pinched my left hand on a coupler. Iced at the first aid station.",
            },
          },
        },
      ],
      APPROVED_STEPS,
      [{ action: "draft" }],
      [
        { action: "submit" },
        {
          action: "rejected",
          comment: "The unit was closed for a gas test. These hours go on the standby order.",
        },
      ],
    ],
  },
  {
    foremanName: DEMO_LOGINS.secondForeman.name,
    jobCode: "J-2214",
    taskName: "Shell access for blasting",
    firstEmployeeIndex: 16,
    crewCount: 6,
    workdayCount: 15,
    dailyHours: [8, 9, 8, 8, 10, 8.5],
    recentSheets: [
      PENDING_STEPS,
      [
        { action: "submit" },
        { action: "sent_back", comment: "The gate log has Nate leaving at 1:00. Please correct his hours." },
        { action: "submit", variation: { hoursByName: { "Nate Foley": 6.5 }, refusedBy: "Nate Foley" } },
      ],
    ],
  },
  {
    foremanName: DEMO_LOGINS.supervisor.name,
    jobCode: "J-2231",
    taskName: "Access for tip replacement",
    firstEmployeeIndex: 26,
    crewCount: 8,
    workdayCount: 15,
    dailyHours: [8, 8, 8, 10],
    recentSheets: [PENDING_STEPS, PENDING_STEPS],
  },
  {
    foremanName: DEMO_LOGINS.allRoles.name,
    jobCode: "J-2207",
    taskName: "Modify decks at C-101",
    firstEmployeeIndex: 10,
    crewCount: 4,
    workdayCount: 4,
    dailyHours: [8, 9],
    recentSheets: [PENDING_STEPS],
  },
];
