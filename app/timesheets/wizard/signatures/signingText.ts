import type { TFunction } from "i18next";

import type { StatementPart } from "@/src/domain/timesheet";
import type { Signer } from "@/src/domain/timesheetSigning";

/** A name written as "Muñoz, José" does not start with the given name, so it is kept whole. */
export const getShortName = (name: string): string =>
  name.includes(",") ? name : (name.trim().split(/\s+/)[0] ?? name);

export const getStatement = (t: TFunction<"signing">, signer: Signer): string => {
  if (signer.role === "foreman") return t("statement.foreman");
  const getClause = (part: StatementPart): string =>
    t(
      `statement.${signer.problems.some((problem) => problem.part === part) ? "reported" : "affirmed"}.${part}`,
    );
  return t("statement.crew", {
    hours: getClause("hours"),
    breaks: getClause("breaks"),
    injury: getClause("injury"),
  });
};
