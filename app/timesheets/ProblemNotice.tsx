import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import type { ReportedProblem } from "@/src/domain/timesheet";

import { PROBLEM_APPEARANCES } from "./problemAppearances";

export const ProblemNotice = ({ problem }: { problem: ReportedProblem }): ReactElement => {
  const { t } = useTranslation("signing");
  return (
    <Notice
      {...PROBLEM_APPEARANCES[problem.part]}
      title={t(`problems.reportedBy.${problem.part}`, { name: problem.signerName })}
      message={problem.note === "" ? t("problems.noNote") : `“${problem.note}”`}
    />
  );
};
