import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Screen } from "@/src/components/Screen";
import { SectionHeader } from "@/src/components/SectionHeader";
import { hasJob } from "@/src/domain/timesheetEditing";

import { SheetNotices } from "../SheetNotices";
import { useStepNavigation } from "../useStepNavigation";
import { useWizard } from "../wizardContext";
import { WizardHeader } from "../WizardHeader";
import { DateField } from "./DateField";
import { JobField } from "./JobField";
import { TaskField } from "./TaskField";

export const JobStep = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const { openStep } = useStepNavigation();
  const isJobChosen = useWizard((wizard) => hasJob(wizard.content));

  const footer = (
    <>
      {!isJobChosen && (
        <AppText variant="secondary" align="center">
          {t("job.required")}
        </AppText>
      )}
      <Button
        label={t("next.crew")}
        trailingIcon="arrow-forward"
        isDisabled={!isJobChosen}
        onPress={() => openStep("crew")}
      />
    </>
  );

  return (
    <Screen header={<WizardHeader />} footer={footer}>
      <SheetNotices />
      <AppText role="heading" variant="heading">
        {t("job.heading")}
      </AppText>
      <SectionHeader title={t("job.section")} />
      <JobField />
      {isJobChosen && (
        <>
          <SectionHeader title={t("date.section")} />
          <DateField />
          <SectionHeader title={t("task.section")} />
          <TaskField />
        </>
      )}
    </Screen>
  );
};
