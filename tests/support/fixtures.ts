import type { CollectionName } from "@/src/domain/documents";

import { buildCostCode, buildEmployee, buildJob, buildSite, buildTask, buildUser } from "./builders";

export const FOREMAN = buildUser();
export const SECOND_FOREMAN = buildUser({ id: "foreman-2", name: "Jo Becker" });
export const SUPERVISOR = buildUser({ id: "supervisor-1", name: "Priya Nair", roles: ["supervisor"] });
export const APPROVER = buildUser({ id: "approver-1", name: "Dana Whitlock", roles: ["approver"] });
export const SECOND_APPROVER = buildUser({ id: "approver-2", name: "Lee Marsh", roles: ["approver"] });
export const TEST_USERS = [FOREMAN, SECOND_FOREMAN, SUPERVISOR, APPROVER, SECOND_APPROVER];
export const TEST_PASSWORD = "correct-password";

/** Two jobs on one site. Employees 1 to 10 are on both rosters, and 11 and 12 are on neither. */
export const REFERENCE_DOCUMENTS: [CollectionName, { id: string }[]][] = [
  ["users", TEST_USERS],
  ["sites", [buildSite()]],
  ["jobs", [buildJob(), buildJob({ id: "job-2", code: "J-2214", name: "Tank 14 Recoat" })]],
  ["employees", Array.from({ length: 12 }, (_, index) => buildEmployee(index + 1))],
  [
    "tasks",
    [
      buildTask(),
      buildTask({ id: "task-2", name: "Modify deck at V-101", poNumber: "PO-4480", workOrder: "WO-88240" }),
    ],
  ],
  [
    "costCodes",
    [
      buildCostCode(),
      buildCostCode({ id: "code-2", code: "03-120", name: "Modify", unit: "ea" }),
      buildCostCode({ id: "code-3", jobId: "job-2" }),
    ],
  ],
];
