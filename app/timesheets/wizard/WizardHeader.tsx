import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SavedIndicator } from "@/src/components/SavedIndicator";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { WIZARD_STEPS } from "@/src/domain/wizardState";
import { useFormatters } from "@/src/hooks/useFormatters";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

import { SaveFailureNotice } from "./SaveFailureNotice";
import { StepIndicator } from "./StepIndicator";
import { useIsNarrowLayout } from "./useIsNarrowLayout";
import { useWizard } from "./wizardContext";

const WizardSaveIndicator = (): ReactElement | null => {
  const saveState = useWizard((wizard) => wizard.saveState);
  const isNarrow = useIsNarrowLayout();
  return saveState && <SavedIndicator state={saveState} isCompact={isNarrow} />;
};

export const WizardHeader = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const step = useWizard((wizard) => wizard.state.step);
  const jobName = useWizard((wizard) => wizard.content.jobName);
  const date = useWizard((wizard) => wizard.content.date);
  const isSentBack = useWizard((wizard) => wizard.sentBackEvent !== null);
  const isNarrow = useIsNarrowLayout();
  const position = { number: WIZARD_STEPS.indexOf(step) + 1, total: WIZARD_STEPS.length };
  const dateText = capitalizeFirstLetter(formatDate(date));
  const subtitle = isNarrow ? dateText : t("datedProgress", { date: dateText, ...position });
  const firstStepTitle = isSentBack ? t("editTitle") : t("newTitle");

  return (
    <>
      <ScreenHeader
        title={step === "job" ? firstStepTitle : jobName}
        subtitle={step === "job" ? t("progress", position) : subtitle}
        onClose={navigation.goBack}
        trailing={<WizardSaveIndicator />}
      />
      <StepIndicator />
      <SaveFailureNotice />
    </>
  );
};
