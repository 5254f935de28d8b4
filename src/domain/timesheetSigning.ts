import type { Locale } from "./company";
import { sumHours, sumHoursByEmployee, ZERO_HOURS } from "./hoursTotals";
import {
  type HoursSplit,
  type ReportedProblem,
  STATEMENT_PARTS,
  type TimesheetContent,
  type TimesheetSignature,
} from "./timesheet";

export type RefusalReason = NonNullable<TimesheetSignature["refusalReason"]>;
type SigningFields = Pick<TimesheetContent, "signatures" | "reportedProblems">;

export interface Signer {
  id: string;
  role: TimesheetSignature["signerRole"];
  name: string;
  /** The person's totals; for the foreman, the sheet's. */
  hours: HoursSplit;
  signature: TimesheetSignature | null;
  problems: ReportedProblem[];
}

export interface SigningInput {
  mark: { path: string } | { refusalReason: RefusalReason };
  /** The statement as it was shown, and its language. */
  statement: string;
  locale: Locale;
}

export const listCrewSigners = (content: TimesheetContent): Signer[] => {
  const hoursByEmployeeId = sumHoursByEmployee(content.laborLines);
  return content.crew.map(({ employeeId, name }) => ({
    id: employeeId,
    role: "crew",
    name,
    hours: hoursByEmployeeId.get(employeeId) ?? ZERO_HOURS,
    signature:
      content.signatures.find(
        ({ signerRole, signerId }) => signerRole === "crew" && signerId === employeeId,
      ) ?? null,
    problems: content.reportedProblems.filter((problem) => problem.signerId === employeeId),
  }));
};

export const getForemanSigner = (
  content: TimesheetContent,
  foreman: { id: string; name: string },
): Signer => ({
  id: foreman.id,
  role: "foreman",
  name: foreman.name,
  hours: sumHours(content.laborLines),
  signature: content.signatures.find(({ signerRole }) => signerRole === "foreman") ?? null,
  problems: [],
});

/** Returns the first unsigned person after `current`, wrapping around to those who were skipped. */
export const findNextSigner = (crew: Signer[], current?: Signer): Signer | undefined => {
  const currentIndex = crew.findIndex((signer) => signer.id === current?.id);
  const candidates = [...crew.slice(currentIndex + 1), ...crew.slice(0, Math.max(0, currentIndex))];
  return candidates.find((signer) => signer.signature === null);
};

/** The foreman attests to what the crew stated, so a change for one signer clears the foreman's signature too. */
const listOtherCrewSignatures = (content: TimesheetContent, signer: Signer): TimesheetSignature[] =>
  content.signatures.filter(
    ({ signerRole, signerId }) =>
      signerRole === "crew" && (signer.role === "foreman" || signerId !== signer.id),
  );

export const recordSignature = (
  content: TimesheetContent,
  signer: Signer,
  { mark, statement, locale }: SigningInput,
  signedAt: number,
): Pick<SigningFields, "signatures"> => {
  const hasInk = "path" in mark;
  const affirmableParts = hasInk && signer.role === "crew" ? STATEMENT_PARTS : [];
  const signature: TimesheetSignature = {
    signerId: signer.id,
    signerRole: signer.role,
    signerName: signer.name,
    imageRef: hasInk ? mark.path : "",
    refused: !hasInk,
    refusalReason: hasInk ? null : mark.refusalReason,
    signedAt,
    locale,
    statement: hasInk ? statement : "",
    affirmedParts: affirmableParts.filter(
      (part) => !signer.problems.some((problem) => problem.part === part),
    ),
    coveredHours: signer.hours,
  };
  return { signatures: [...listOtherCrewSignatures(content, signer), signature] };
};

/** Replaces one person's reports. That changes their statement, so an earlier signature is cleared. */
export const recordProblems = (
  content: TimesheetContent,
  signer: Signer,
  problems: Pick<ReportedProblem, "part" | "note">[],
): SigningFields => ({
  signatures: listOtherCrewSignatures(content, signer),
  reportedProblems: [
    ...content.reportedProblems.filter((problem) => problem.signerId !== signer.id),
    ...problems.map(({ part, note }) => ({
      signerId: signer.id,
      signerName: signer.name,
      part,
      note: note.trim(),
    })),
  ],
});
