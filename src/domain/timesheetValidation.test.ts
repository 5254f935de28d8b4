import {
  buildColumn,
  buildContent,
  buildCrewMember,
  buildExtra,
  buildLaborLine,
  buildSignature,
  type ContentOptions,
} from "@/tests/support/builders";

import type { TimesheetContent, TimesheetSignature } from "./timesheet";
import { listDayTotalRefusals, validateSubmission } from "./timesheetValidation";

const validateContent = (content: TimesheetContent) =>
  validateSubmission(content, { latestDate: "2027-01-12", foremanId: "foreman-1" });

const listCodes = (options: ContentOptions) =>
  validateContent(buildContent(options)).map((reason) => reason.code);

const changeSignature = (signerId: string, fields: Partial<TimesheetSignature>) =>
  buildContent().signatures.map((signature) =>
    signature.signerId === signerId ? { ...signature, ...fields } : signature,
  );

const buildFullGrid = (orderLength: number) => {
  const orders = { poNumber: "P".repeat(orderLength), workOrder: "W".repeat(orderLength) };
  const crew = Array.from({ length: 100 }, (_, index) => ({
    ...buildCrewMember(index + 1),
    employeeId: `${index}`.padStart(36, "e"),
  }));
  const columns = Array.from({ length: 10 }, (_, index) =>
    buildColumn({ id: `${index}`.padStart(36, "c"), costCodeId: `${index}`.padStart(36, "k"), ...orders }),
  );
  const laborLines = crew.flatMap(({ employeeId }) =>
    columns.map(({ id, costCodeId }) =>
      buildLaborLine({ employeeId, columnId: id, costCodeId, regular: 1, ...orders }),
    ),
  );
  const content = buildContent({ crew, columns, laborLines });
  return {
    ...content,
    signatures: content.signatures.map((signature) => ({ ...signature, imageRef: "M".repeat(2048) })),
  };
};

describe("validateSubmission", () => {
  test.each<[string, ContentOptions]>([
    ["a signed sheet", {}],
    ["the latest date", { date: "2027-01-12" }],
    ["exactly 24 hours", { hours: { regular: 8, overtime: 4, doubleTime: 12 } }],
    ["production without a description", { extras: [buildExtra({ description: "" })] }],
    [
      "a crew refusal",
      {
        signatures: changeSignature("employee-1", {
          refused: true,
          refusalReason: "not_present",
          imageRef: "",
        }),
      },
    ],
  ])("accepts %s", (_, options) => {
    expect(listCodes(options)).toEqual([]);
  });

  test.each<[string, string, ContentOptions]>([
    ["a date after latestDate", "dateTooLate", { date: "2027-01-13" }],
    ["no labor line", "laborRequired", { laborLines: [] }],
    ["only zero hours", "laborRequired", { hours: { regular: 0 } }],
    ["25 hours in one value", "laborHoursInvalid", { crewCount: 1, hours: { regular: 25 } }],
    ["7.3 hours", "laborHoursInvalid", { crewCount: 1, hours: { regular: 7.3 } }],
    ["negative hours", "laborHoursInvalid", { crewCount: 1, hours: { overtime: -1 } }],
    ["a total above 24", "dayTotalExceeded", { crewCount: 1, hours: { regular: 20, overtime: 4.25 } }],
    ["a quantity of 0", "extraQuantityInvalid", { extras: [buildExtra({ quantity: 0 })] }],
    [
      "an unnamed material",
      "extraDescriptionRequired",
      { extras: [buildExtra({ kind: "material", description: " " })] },
    ],
    [
      "a 301-character description",
      "sheetTextTooLong",
      { extras: [buildExtra({ description: "x".repeat(301) })] },
    ],
    ["101 people", "tooManyPeople", { crewCount: 101 }],
    [
      "101 extras",
      "tooManyExtras",
      { extras: Array.from({ length: 101 }, (_, index) => buildExtra({ id: `e${index}` })) },
    ],
    ["a duplicate crew member", "sheetInconsistent", { crew: [buildCrewMember(1), buildCrewMember(1)] }],
    [
      "two lines in one cell",
      "sheetInconsistent",
      { laborLines: [buildLaborLine(), buildLaborLine({ id: "other" })] },
    ],
    [
      "a line outside the crew",
      "sheetInconsistent",
      { laborLines: [buildLaborLine({ employeeId: "employee-9" })] },
    ],
    [
      "a line outside the columns",
      "sheetInconsistent",
      { laborLines: [buildLaborLine({ columnId: "column-9" })] },
    ],
    [
      "a PO that differs from the column's",
      "sheetInconsistent",
      { laborLines: [buildLaborLine({ poNumber: "PO-1" })] },
    ],
    ["another foreman's signature", "sheetInconsistent", { foremanId: "foreman-2" }],
    [
      "an empty crew signature",
      "crewSignatureRequired",
      { signatures: changeSignature("employee-1", { imageRef: "" }) },
    ],
    [
      "a refusal without a reason",
      "crewSignatureRequired",
      { signatures: changeSignature("employee-1", { refused: true, imageRef: "" }) },
    ],
    ["no foreman signature", "foremanSignatureRequired", { crewCount: 1, signatures: [buildSignature()] }],
    [
      "a foreman refusal",
      "foremanSignatureRequired",
      { signatures: changeSignature("foreman-1", { refused: true, refusalReason: "refused", imageRef: "" }) },
    ],
    [
      "a signature for other hours",
      "signatureOutdated",
      {
        signatures: changeSignature("employee-1", {
          coveredHours: { regular: 7, overtime: 1, doubleTime: 0 },
        }),
      },
    ],
  ])("rejects %s with %s", (_, code, options) => {
    expect(listCodes(options)).toEqual([code]);
  });

  test("accepts 100 people with 1,000 lines and full-length signatures", () => {
    expect(validateContent(buildFullGrid(12))).toEqual([]);
  });

  test("rejects a sheet within every count limit whose size exceeds 768 KiB", () => {
    expect(validateContent(buildFullGrid(120))).toEqual([{ code: "sheetTooLarge" }]);
  });
});

describe("listDayTotalRefusals", () => {
  test("names the person whose hours across sheets exceed 24", () => {
    const otherHours = new Map([
      ["employee-1", 16],
      ["employee-2", 16.25],
    ]);

    expect(listDayTotalRefusals(buildContent(), otherHours)).toEqual([
      { code: "dayTotalExceeded", params: { name: "Amara Okoye", hours: 24.25, limit: 24 } },
    ]);
  });
});
