import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { type Answer, ANSWERS, getInspectionResult } from "@/src/domain/inspection";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";

interface ResultSummaryProps {
  title: string;
  items: { answer: Answer | null }[];
  children?: ReactNode;
}

const COUNT_KEYS = { pass: "passedCount", fail: "failedCount", na: "notApplicableCount" } as const;

export const ResultSummary = ({ title, items, children }: ResultSummaryProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const counts = ANSWERS.flatMap((answer) => {
    const count = items.filter((item) => item.answer === answer).length;
    return count > 0 ? [t(COUNT_KEYS[answer], { count })] : [];
  });
  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare {...STATUS_APPEARANCES[getInspectionResult(items)]} />}
        title={title}
        subtitle={counts.join(" · ")}
      />
      {children}
    </Card>
  );
};
