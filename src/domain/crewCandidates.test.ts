import { buildCrewMember, buildEmployee } from "@/tests/support/builders";

import { listCrewCandidates } from "./crewCandidates";

const listNames = (query: Partial<Parameters<typeof listCrewCandidates>[0]>) =>
  listCrewCandidates({
    employees: [
      buildEmployee(1),
      buildEmployee(2, { active: false }),
      buildEmployee(3, { name: "José Muñoz" }),
    ],
    rosterIds: ["employee-1", "employee-2"],
    crew: [],
    scope: "roster",
    searchText: "",
    ...query,
  }).map(({ member, note }) => [member.name, note]);

describe("listCrewCandidates", () => {
  test("lists the roster's active employees", () => {
    expect(listNames({})).toEqual([["Luis Herrera", null]]);
  });

  test("includes inactive, off-roster and unknown people who are on the sheet", () => {
    expect(listNames({ crew: [2, 3, 4].map(buildCrewMember) })).toEqual([
      ["Luis Herrera", null],
      ["Amara Okoye", "inactive"],
      ["José Muñoz", "offRoster"],
      ["Minh Tran", "inactive"],
    ]);
  });

  test("searches the company without regard to case, accents or word order", () => {
    expect(listNames({ scope: "company", searchText: " MUNOZ jose" })).toEqual([["José Muñoz", "offRoster"]]);
  });
});
