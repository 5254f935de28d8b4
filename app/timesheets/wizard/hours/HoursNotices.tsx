import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/Notice";
import { hasSameDayHours, type SplitContext } from "@/src/domain/timesheetHours";
import { useFormatters } from "@/src/hooks/useFormatters";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

import { SheetNotices } from "../SheetNotices";
import { useIsNarrowLayout } from "../useIsNarrowLayout";
import { useStepNavigation } from "../useStepNavigation";
import { useWizard } from "../wizardContext";

export const HoursNotices = ({ splitContext }: { splitContext: SplitContext }): ReactElement => {
  const { t } = useTranslation("wizard");
  const { formatDate } = useFormatters();
  const { openStep } = useStepNavigation();
  const isNarrow = useIsNarrowLayout();
  const repeat = useWizard((wizard) => wizard.state.repeat);
  const date = useWizard((wizard) => wizard.content.date);

  return (
    <>
      <SheetNotices />
      {repeat && (
        <Notice
          tone="info"
          icon="repeat"
          title={capitalizeFirstLetter(formatDate(date, "long"))}
          message={t("repeat.source", { date: formatDate(repeat.sourceDate) })}
          action={isNarrow ? undefined : { label: t("repeat.changeDate"), onPress: () => openStep("job") }}
        />
      )}
      {repeat && hasSameDayHours(splitContext) && (
        <Notice tone="warning" message={t("repeat.duplicate", { date: formatDate(date) })} />
      )}
      {repeat && repeat.omittedNames.length > 0 && (
        <Notice tone="warning" message={t("omitted", { names: repeat.omittedNames.join(", ") })} />
      )}
    </>
  );
};
