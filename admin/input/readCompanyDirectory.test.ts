import { readFileSync, truncateSync } from "node:fs";
import path from "node:path";

import {
  createImportDirectory,
  EXAMPLE_DIRECTORY,
  type FileOverrides,
} from "@/tests/support/importDirectory";

import { formatProblem } from "./problems";
import { readCompanyDirectory } from "./readCompanyDirectory";

const readRecords = (overrides?: FileOverrides, encoding?: string) => {
  const { input, errors } = readCompanyDirectory(createImportDirectory(overrides), { encoding });
  if (!input) throw new Error(errors.map(formatProblem).join("\n"));
  return input.records;
};

const listErrors = (overrides: FileOverrides) =>
  readCompanyDirectory(createImportDirectory(overrides)).errors.map(formatProblem);

const appendRow = (row: string) => (text: string) => `${text}${row}\n`;
const replaceText = (search: string | RegExp, replacement: string) => (text: string) =>
  text.replace(search, replacement);

const windows1252Employees = Buffer.from(
  readFileSync(path.join(EXAMPLE_DIRECTORY, "employees.csv"), "utf8").replace("’", "\x92"),
  "latin1",
);

describe("records", () => {
  test("keeps accents, quoted commas and leading zeros", () => {
    expect(readRecords().employees.slice(0, 3)).toMatchObject([
      { employeeNumber: "00101", name: "José Muñoz" },
      { employeeNumber: "00102", name: "Anna O’Neill" },
      { employeeNumber: "00103", name: "Carl Webb, Jr." },
    ]);
  });

  test("derives the same ids in every release", () => {
    const { employees, users } = readRecords();

    expect([employees[0]?.id, users[0]?.id]).toEqual(["d71e1e588e49b6ac4e9e", "b53e719389b652f50873"]);
  });

  test("gives the same cost code different ids on two jobs", () => {
    expect(new Set(readRecords().costCodes.map(({ id }) => id)).size).toBe(3);
  });

  test("derives a user's sites from their jobs", () => {
    const { users, sites } = readRecords();

    expect(users[0]?.siteIds).toEqual([sites.find(({ name }) => name === "Riverside Mill")?.id]);
  });

  test("expands * to every job", () => {
    const { users, jobs } = readRecords();

    expect(users[2]?.jobIds).toEqual(jobs.map(({ id }) => id).sort());
  });

  test.each([
    ["6:00 PM; 6:00 am,", { kind: "shifts", shiftStartTimes: ["06:00", "18:00"] }],
    ["12:30:00 AM,", { kind: "shifts", shiftStartTimes: ["00:30"] }],
    [",", { kind: "shifts", shiftStartTimes: ["06:00"] }],
    [",14", { kind: "interval", dayCount: 14 }],
  ])("reads the schedule cells %j", (cells, expectedSchedule) => {
    const { sites } = readRecords({ "sites.csv": replaceText("06:00; 18:00,", cells) });

    expect(sites[0]?.inspectionSchedule).toEqual(expectedSchedule);
  });

  test("accepts a directory without the optional files", () => {
    expect(readRecords({ "tags.csv": null, "checklists.csv": null })).toMatchObject({
      tags: [],
      checklistTemplates: null,
    });
  });
});

describe("files as offices save them", () => {
  test.each<[string, FileOverrides]>([
    ["semicolons", { "jobs.csv": replaceText(/,/g, ";") }],
    ["tabs", { "jobs.csv": replaceText(/,/g, "\t") }],
    ["a byte-order mark", { "employees.csv": (text) => `\ufeff${text}` }],
    ["mixed line endings", { "employees.csv": replaceText(/yes\n/g, "yes\r\n") }],
    [
      "header case and spacing",
      { "rosters.csv": replaceText("job_code,employee_number", " JOB CODE ,Employee Number") },
    ],
    ["an extra column", { "rosters.csv": replaceText(/\n/g, ",note\n") }],
    ["empty rows", { "employees.csv": replaceText(/\n/g, "\n\n,,,\n") }],
    ["title rows", { "jobs.csv": (text) => `Jobs, by name\n\n${text.replaceAll(",", ";")}` }],
    ["a repeated header", { "rosters.csv": appendRow("job_code,employee_number") }],
    ["decomposed accents", { "employees.csv": (text) => text.normalize("NFD") }],
    ["a roster without leading zeros", { "rosters.csv": replaceText(/,00/g, ",") }],
    ["NUL padding", { "employees.csv": replaceText("Muñoz", "Muñoz\0\0") }],
    ["an exponent", { "tags.csv": replaceText("29.72178", "2.972178E+01") }],
    ["a decimal comma", { "tags.csv": replaceText("29.72178", '"29,72178"') }],
    ["keywords in other spellings", { "tags.csv": replaceText("tube_and_clamp", "Tube and Clamp") }],
    ["a lowercase time zone", { "sites.csv": replaceText("America/Chicago", "america/chicago") }],
    ["an uppercase email", { "users.csv": replaceText("maria.lopez", "Maria.Lopez") }],
  ])("gives the same records for %s", (_name, overrides) => {
    expect(readRecords(overrides)).toEqual(readRecords());
  });

  test("decodes windows-1252 when it is named", () => {
    const { employees } = readRecords({ "employees.csv": windows1252Employees }, "windows-1252");

    expect(employees.slice(0, 2).map(({ name }) => name)).toEqual(["José Muñoz", "Anna O’Neill"]);
  });

  test("warns about a CSV file with an unknown name", () => {
    const directory = createImportDirectory({ "tags.csv": null, "tag.csv": "site_code" });

    expect(readCompanyDirectory(directory).warnings.map(formatProblem)).toEqual([
      expect.stringContaining("tag.csv: the file name is not one of: users.csv"),
    ]);
  });

  test("warns about an ignored column", () => {
    const directory = createImportDirectory({ "employees.csv": replaceText("active", "Status") });

    expect(readCompanyDirectory(directory).warnings.map(formatProblem)).toEqual([
      'employees.csv, row 1: ignored the columns "Status"',
    ]);
  });
});

describe("errors", () => {
  test("lists every error with its file, row, column and cause", () => {
    const errors = listErrors({
      "employees.csv": appendRow("\n00106,,Laborer,maybe"),
      "users.csv": appendRow("pat,Pat Lee,boss,J-999,yes"),
    });

    expect(errors).toEqual([
      "employees.csv, row 8, column name: a value is required",
      'employees.csv, row 8, column active: "maybe" is neither yes nor no',
      'users.csv, row 5, column email: "pat" is not an email address',
      'users.csv, row 5, column roles: "boss" is not one of: foreman, supervisor, approver',
      'users.csv, row 5, column jobs: "J-999" is not in jobs.csv',
    ]);
  });

  test.each<[string, FileOverrides, string]>([
    [
      "undecodable bytes",
      { "employees.csv": windows1252Employees },
      "not valid utf-8. Save it as UTF-8, or name",
    ],
    ["a missing file", { "jobs.csv": null }, "jobs.csv: the file does not exist"],
    ["an empty file", { "employees.csv": "" }, "employees.csv: the file is empty"],
    [
      "a header without rows",
      { "users.csv": "email,name,roles,jobs\n" },
      "users.csv: the file has a header and no rows",
    ],
    [
      "a truncated last row",
      { "employees.csv": (text) => `${text}00106,Pat L` },
      "row 7: the row has 2 cells",
    ],
    [
      "an unclosed quote",
      { "employees.csv": appendRow('00106,"Pat Lee,Laborer,yes') },
      "row 7: a quoted value is not closed",
    ],
    [
      "an unquoted delimiter",
      { "employees.csv": appendRow("00106,Lee, Pat,Laborer,yes") },
      "row 7: the row has 5 cells",
    ],
    ["a missing column", { "users.csv": replaceText("jobs", "projects") }, "column jobs: the header lacks"],
    [
      "a duplicate column",
      { "employees.csv": replaceText("trade", "Name") },
      "column name: the header has this column 2 times",
    ],
    [
      "numbers that differ only in leading zeros",
      { "employees.csv": appendRow("101,Pat Lee,,yes") },
      '"101" duplicates "00101" in row 2',
    ],
    [
      "scientific notation",
      { "employees.csv": appendRow("1.23E+11,Pat Lee,,yes") },
      "is in scientific notation",
    ],
    ["a spreadsheet error", { "tasks.csv": replaceText("PO-1001", "#N/A") }, "is a spreadsheet error"],
    [
      "a bound that is no number",
      { "sites.csv": replaceText("-95.1012", "95.1012 W") },
      "is not a number of decimal degrees",
    ],
    ["an unknown employee", { "rosters.csv": appendRow("J-100,999") }, '"999" is not in employees.csv'],
    [
      "a duplicate tag number",
      { "tags.csv": appendRow("MILL,sc-0001,frame,,,29.721,-95.1") },
      '"sc-0001" duplicates "SC-0001"',
    ],
    [
      "a tag number that cannot be scanned",
      { "tags.csv": appendRow("MILL,SC:9,frame,,,29.721,-95.1") },
      "is not a tag number",
    ],
    [
      "a tag outside its site",
      { "tags.csv": appendRow("MILL,SC-9,frame,,,29.721,95.1") },
      'column longitude: 95.1 is outside site "MILL"',
    ],
    ["a type without a checklist", { "checklists.csv": null }, '"stair_tower" has no checklist'],
    [
      "a time zone abbreviation",
      { "sites.csv": replaceText("America/Chicago", "CST") },
      "is not an IANA time zone",
    ],
    ["two schedules", { "sites.csv": replaceText("18:00,", "18:00,7") }, "conflicts with shift_starts"],
    [
      "reversed bounds",
      { "sites.csv": replaceText("-95.0989", "-95.2") },
      "must be greater than min_longitude",
    ],
    ["a map that is no image", { "maps/mill.png": "%PDF" }, "neither a PNG nor a JPEG"],
    [
      "a map outside the directory",
      { "sites.csv": replaceText("maps/", "../") },
      "outside the import directory",
    ],
    [
      "a misspelled setting",
      { "company.json": replaceText("allowSelfApproval", "selfApproval") },
      'Unrecognized key: "selfApproval"',
    ],
    [
      "a missing setting",
      { "company.json": replaceText('"overtimeRule": "federal",', "") },
      "setting overtimeRule: a value is required",
    ],
    [
      "a note below the rows",
      { "sites.csv": appendRow("End of report") },
      'row 4: the row has only the cell "End of report"',
    ],
    [
      "the invalid item of a list",
      { "users.csv": replaceText("; supervisor", "; boss") },
      'column roles: "boss" is not one of',
    ],
    [
      "a map path that continues past a file",
      { "sites.csv": replaceText("mill.png", "mill.png/a.png") },
      "the file does not exist",
    ],
    ["invalid JSON", { "company.json": "{" }, "company.json: invalid JSON"],
  ])("reports %s once", (_name, overrides, expectedText) => {
    expect(listErrors(overrides)).toEqual([expect.stringContaining(expectedText)]);
  });

  test("reports a checklist above 200 items", () => {
    const rows = Array.from({ length: 201 }, (_, index) => `frame,item${index},Base,Check ${index},,,,,`);

    expect(listErrors({ "checklists.csv": appendRow(rows.join("\n")) })).toEqual([
      'checklists.csv, row 205, column scaffold_type: "frame" has more than 200 items',
    ]);
  });

  test("refuses a file above 50 MB", () => {
    const directory = createImportDirectory();
    truncateSync(path.join(directory, "employees.csv"), 50_000_001);

    expect(readCompanyDirectory(directory).errors.map(formatProblem)).toEqual([
      "employees.csv: the file has 50000001 bytes, above the limit of 50 MB",
    ]);
  });
});
