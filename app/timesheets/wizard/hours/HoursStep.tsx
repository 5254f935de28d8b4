import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/src/components/AppText";
import { EmptyState } from "@/src/components/EmptyState";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { getSplitContext } from "@/src/services/knownHours";
import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import { SheetNotices } from "../SheetNotices";
import { StepFooter } from "../StepFooter";
import { useStepNavigation } from "../useStepNavigation";
import { useWizard } from "../wizardContext";
import { WizardHeader } from "../WizardHeader";
import { ColumnChooser } from "./ColumnChooser";
import { ColumnSheet } from "./ColumnSheet";
import { HoursFooter } from "./HoursFooter";
import { KeypadPanel } from "./KeypadPanel";
import { PhoneGrid } from "./PhoneGrid";
import { TabletGrid } from "./TabletGrid";
import { useColumnEditing } from "./useColumnEditing";
import { useKeypadLayout } from "./useKeypadLayout";

const NoCrewScreen = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const { openStep } = useStepNavigation();
  return (
    <Screen header={<WizardHeader />}>
      <EmptyState
        icon="people-outline"
        title={t("hours.noCrewTitle")}
        message={t("hours.noCrewMessage")}
        action={{ label: t("hours.noCrewAction"), onPress: () => openStep("crew") }}
      />
    </Screen>
  );
};

const FirstColumnScreen = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const { openStep } = useStepNavigation();
  const { chooseColumn } = useColumnEditing();
  const jobId = useWizard((wizard) => wizard.content.jobId);
  const taskId = useWizard((wizard) => wizard.content.taskId);
  const footer = (
    <StepFooter
      summary={<AppText variant="secondary">{t("columns.required")}</AppText>}
      next={{ label: t("next.extras"), isDisabled: true, onPress: () => openStep("extras") }}
    />
  );
  return (
    <Screen header={<WizardHeader />} footer={footer}>
      <SheetNotices />
      <AppText role="heading" variant="heading">
        {t("columns.heading")}
      </AppText>
      <ColumnChooser jobId={jobId} initialTaskId={taskId} columns={[]} onChoose={chooseColumn} />
    </Screen>
  );
};

const GridScreen = (): ReactElement => {
  const isWide = useIsWideLayout();
  const { isAtSide, replacesHeader } = useKeypadLayout();
  const timesheetId = useWizard((wizard) => wizard.timesheetId);
  const jobId = useWizard((wizard) => wizard.content.jobId);
  const date = useWizard((wizard) => wizard.content.date);
  const employeeIds = useWizard(
    useShallow((wizard) => wizard.content.crew.map((member) => member.employeeId)),
  );
  const splitQuery = useLocalQuery(getSplitContext, { timesheetId, jobId, date, employeeIds });
  const isHeaderHidden = useWizard((wizard) => wizard.keypadTarget !== null && replacesHeader);
  const Grid = isWide ? TabletGrid : PhoneGrid;

  return (
    <Screen isScrollable={false} isFullWidth header={!isHeaderHidden && <WizardHeader />}>
      <QueryBoundary query={splitQuery} skeletonStyle={styles.skeleton}>
        {(splitContext) => (
          <>
            <View style={[styles.fill, isAtSide && styles.sideBySide]}>
              <View style={styles.fill}>
                <Grid splitContext={splitContext} />
              </View>
              <KeypadPanel splitContext={splitContext} />
            </View>
            <HoursFooter splitContext={splitContext} />
          </>
        )}
      </QueryBoundary>
      <ColumnSheet />
    </Screen>
  );
};

export const HoursStep = (): ReactElement => {
  const hasCrew = useWizard((wizard) => wizard.content.crew.length > 0);
  const hasColumns = useWizard((wizard) => wizard.content.columns.length > 0);
  if (!hasCrew) return <NoCrewScreen />;
  return hasColumns ? <GridScreen /> : <FirstColumnScreen />;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  skeleton: { paddingHorizontal: spacing.lg },
});
