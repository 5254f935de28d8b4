import { buildContent, buildSignature, TEST_DATE } from "@/tests/support/builders";

import {
  findNextSigner,
  getForemanSigner,
  listCrewSigners,
  recordProblems,
  recordSignature,
  type SigningInput,
} from "./timesheetSigning";
import { validateSubmission } from "./timesheetValidation";

const INK: SigningInput = {
  mark: { path: "M6 60L294 60" },
  statement: "Estas horas son correctas.",
  locale: "es",
};
const INJURY = {
  signerId: "employee-1",
  signerName: "Luis Herrera",
  part: "injury",
  note: "Cut hand",
} as const;

describe("findNextSigner", () => {
  const crew = listCrewSigners(
    buildContent({ crewCount: 3, signatures: [buildSignature({ signerId: "employee-2" })] }),
  );

  test("skips a person who has signed", () => {
    expect(findNextSigner(crew, crew[0])?.name).toBe("Tom Nowak");
  });

  test("wraps around to a person who was skipped", () => {
    expect(findNextSigner(crew, crew[2])?.name).toBe("Luis Herrera");
  });

  test("never returns the current signer", () => {
    expect(findNextSigner(crew.slice(0, 2), crew[0])).toBeUndefined();
  });
});

describe("recordSignature", () => {
  test("stores the statement, its language, the hours and the parts that were not reported", () => {
    const content = buildContent({ signatures: [], reportedProblems: [INJURY], hours: { overtime: 2 } });

    expect(recordSignature(content, listCrewSigners(content)[0]!, INK, 5000).signatures).toEqual([
      {
        signerId: "employee-1",
        signerRole: "crew",
        signerName: "Luis Herrera",
        imageRef: "M6 60L294 60",
        refused: false,
        refusalReason: null,
        signedAt: 5000,
        locale: "es",
        statement: "Estas horas son correctas.",
        affirmedParts: ["hours", "breaks"],
        coveredHours: { regular: 8, overtime: 2, doubleTime: 0 },
      },
    ]);
  });

  test("affirms nothing for a refusal", () => {
    const content = buildContent({ signatures: [] });

    const { signatures } = recordSignature(
      content,
      listCrewSigners(content)[0]!,
      { ...INK, mark: { refusalReason: "not_present" } },
      0,
    );

    expect(signatures).toMatchObject([
      { refused: true, refusalReason: "not_present", imageRef: "", statement: "", affirmedParts: [] },
    ]);
  });

  test("clears the foreman's signature when a crew member signs again", () => {
    const content = buildContent();

    const { signatures } = recordSignature(content, listCrewSigners(content)[0]!, INK, 0);

    expect(signatures.map(({ signerId }) => signerId)).toEqual(["employee-2", "employee-1"]);
  });

  test("completes a valid submission with the foreman's signature", () => {
    const content = buildContent();
    const change = recordSignature(
      content,
      getForemanSigner(content, { id: "foreman-1", name: "Sam Ortega" }),
      INK,
      0,
    );

    expect(
      validateSubmission({ ...content, ...change }, { latestDate: TEST_DATE, foremanId: "foreman-1" }),
    ).toEqual([]);
  });
});

describe("recordProblems", () => {
  const content = buildContent({ reportedProblems: [INJURY] });
  const change = recordProblems(content, listCrewSigners(content)[1]!, [
    { part: "breaks", note: " No lunch " },
  ]);

  test("keeps other people's reports", () => {
    expect(change.reportedProblems).toEqual([
      INJURY,
      { signerId: "employee-2", signerName: "Amara Okoye", part: "breaks", note: "No lunch" },
    ]);
  });

  test("clears the reporter's and the foreman's signatures", () => {
    expect(change.signatures.map(({ signerId }) => signerId)).toEqual(["employee-1"]);
  });
});
