import type { Employee } from "./company";
import { matchesSearch } from "./search";
import type { CrewMember } from "./timesheet";
import { createCrewMember } from "./timesheetEditing";

/** `roster` also lists everyone who is already on the sheet. `company` lists all active employees. */
export type CrewScope = "roster" | "company";

export interface CrewCandidate {
  member: CrewMember;
  isSelected: boolean;
  note: "inactive" | "offRoster" | null;
}

interface CandidateQuery {
  employees: Employee[];
  rosterIds: string[];
  crew: CrewMember[];
  scope: CrewScope;
  searchText: string;
}

/** Keeps the order of `employees`, so a row does not move when it is selected. */
export const listCrewCandidates = ({
  employees,
  rosterIds,
  crew,
  scope,
  searchText,
}: CandidateQuery): CrewCandidate[] => {
  const rosterIdSet = new Set(rosterIds);
  const crewIds = new Set(crew.map((member) => member.employeeId));
  const employeeIds = new Set(employees.map((employee) => employee.id));

  const getNote = (employee: Employee): CrewCandidate["note"] => {
    if (!employee.active) return "inactive";
    return rosterIdSet.has(employee.id) ? null : "offRoster";
  };

  const candidates = employees
    .filter(({ id, active }) => crewIds.has(id) || (active && (scope === "company" || rosterIdSet.has(id))))
    .map((employee) => ({
      member: createCrewMember(employee),
      isSelected: crewIds.has(employee.id),
      note: getNote(employee),
    }));
  // The server sends back a sheet that names an unknown person, who then has to be removable.
  const unknownMembers = crew
    .filter((member) => !employeeIds.has(member.employeeId))
    .map((member): CrewCandidate => ({ member, isSelected: true, note: "inactive" }));

  return [...candidates, ...unknownMembers].filter(({ member }) =>
    matchesSearch(searchText, [member.name, member.trade, member.employeeNumber]),
  );
};
