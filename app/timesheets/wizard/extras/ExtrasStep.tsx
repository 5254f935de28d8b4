import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimesheetTagsSection } from "@/app/map/TimesheetTagsSection";
import { AppText } from "@/src/components/AppText";
import { RowGroup } from "@/src/components/GroupedRow";
import { Icon } from "@/src/components/Icon";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionHeader } from "@/src/components/SectionHeader";
import { EXTRA_KINDS, type ExtraKind, type LaborColumn, type TimesheetExtra } from "@/src/domain/timesheet";
import { addTouchedTag } from "@/src/domain/timesheetEditing";
import { createExtraFields, getExtraFields } from "@/src/domain/timesheetForms";
import { useAccount } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listJobs } from "@/src/services/reference";
import type { IconName } from "@/src/theme/icons";

import { getColumnLabel } from "../columnLabels";
import { SheetNotices } from "../SheetNotices";
import { StepFooter } from "../StepFooter";
import { useEditContent } from "../useEditContent";
import { useStepNavigation } from "../useStepNavigation";
import { useWizard, useWizardSession } from "../wizardContext";
import { WizardHeader } from "../WizardHeader";
import { getSelectedColumn, updateWizardState } from "../wizardStore";
import { ExtraSheet } from "./ExtraSheet";

const KIND_ICONS: Record<ExtraKind, IconName> = {
  equipment: "construct",
  material: "cube",
  production: "stats-chart",
};

const ExtraSection = ({
  kind,
  defaultColumn,
}: {
  kind: ExtraKind;
  defaultColumn: LaborColumn;
}): ReactElement => {
  const { t } = useTranslation("wizard");
  const { formatNumber } = useFormatters();
  const account = useAccount();
  const { store } = useWizardSession();
  const columns = useWizard((wizard) => wizard.content.columns);
  const extras = useWizard((wizard) => wizard.content.extras).filter((extra) => extra.kind === kind);

  const addExtra = (): void =>
    updateWizardState(store, {
      extraFields: createExtraFields(account.dependencies.createId(), kind, defaultColumn),
    });

  const renderExtra = (extra: TimesheetExtra): ReactElement => {
    const column = columns.find(({ id }) => id === extra.columnId) ?? defaultColumn;
    const title = extra.description || column.costCodeName;
    const subtitle = extra.description ? getColumnLabel(column) : (column.poNumber ?? column.costCode);
    const quantity = `${formatNumber(extra.quantity)} ${extra.unit}`.trim();
    return (
      <ListRow
        key={extra.id}
        title={title}
        subtitle={subtitle}
        trailing={<AppText variant="rowTitle">{quantity}</AppText>}
        chevron="forward"
        accessibilityLabel={`${title}, ${quantity}, ${subtitle}`}
        onPress={() => updateWizardState(store, { extraFields: getExtraFields(extra) })}
      />
    );
  };

  return (
    <>
      <SectionHeader title={t(`extras.${kind}.section`)} count={extras.length || undefined} />
      <RowGroup>
        {extras.map(renderExtra)}
        <ListRow
          leading={<IconSquare icon={KIND_ICONS[kind]} />}
          title={t(`extras.${kind}.add`)}
          subtitle={extras.length === 0 ? t(`extras.${kind}.hint`) : undefined}
          trailing={<Icon name="add-circle" size={26} color="primary" />}
          accessibilityLabel={t(`extras.${kind}.add`)}
          onPress={addExtra}
        />
      </RowGroup>
    </>
  );
};

const TagsSection = (): ReactElement | null => {
  const editContent = useEditContent();
  const { jobId, touchedTags } = useWizard((wizard) => wizard.content);
  const job = useLocalQuery(listJobs).data?.find(({ id }) => id === jobId);
  if (!job) return null;
  return (
    <TimesheetTagsSection
      siteId={job.siteId}
      touchedTags={touchedTags}
      onTagTouched={(tag) => editContent((content) => addTouchedTag(content, tag))}
    />
  );
};

export const ExtrasStep = (): ReactElement => {
  const { t } = useTranslation("wizard");
  const { openStep, startSigning } = useStepNavigation();
  const defaultColumn = useWizard(getSelectedColumn);
  const openExtraId = useWizard((wizard) => wizard.state.extraFields?.id);

  return (
    <Screen
      header={<WizardHeader />}
      footer={<StepFooter next={{ label: t("next.signatures"), onPress: startSigning }} />}
    >
      <SheetNotices />
      <AppText role="heading" variant="heading">
        {t("extras.heading")}
      </AppText>
      {defaultColumn ? (
        EXTRA_KINDS.map((kind) => <ExtraSection key={kind} kind={kind} defaultColumn={defaultColumn} />)
      ) : (
        <Notice
          tone="info"
          message={t("extras.noColumns")}
          action={{ label: t("columns.add"), onPress: () => openStep("hours") }}
        />
      )}
      <TagsSection />
      {openExtraId && <ExtraSheet key={openExtraId} />}
    </Screen>
  );
};
