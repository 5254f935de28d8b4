import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SummaryRowItem } from "@/app/timesheets/list/SummaryList";
import { Avatar } from "@/src/components/Avatar";
import { Card } from "@/src/components/Card";
import { Checkbox } from "@/src/components/Checkbox";
import { GroupedRow } from "@/src/components/GroupedRow";
import { HoursFigure } from "@/src/components/HoursFigure";
import { ListRow } from "@/src/components/ListRow";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { TimesheetRow } from "@/app/timesheets/list/TimesheetRow";
import type { ReviewDecision } from "@/src/domain/review";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { ApprovalSectionKey } from "@/src/services/approvals";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { FLAG_APPEARANCES } from "./flagAppearances";
import { useFlagLabel } from "./useFlagLabel";

interface ApprovalRowProps {
  item: SummaryRowItem<ApprovalSectionKey>;
  isSelected: boolean;
  /** Whether an unflagged sheet is part of the bulk approval. */
  isChecked: boolean;
  unsentDecision?: ReviewDecision;
  onPress: () => void;
  onCheckChange: (isChecked: boolean) => void;
}

export const ApprovalRow = (props: ApprovalRowProps): ReactElement => {
  const { item, isSelected, isChecked, unsentDecision, onPress, onCheckChange } = props;
  const { sheet, sectionKey, isFirst, isLast } = item;
  const { t } = useTranslation("approvals");
  const styles = useStyles(getStyles);
  const { formatDate, formatHours } = useFormatters();
  const getFlagLabel = useFlagLabel();
  const subtitle = `${formatDate(sheet.date)} · ${sheet.jobName}`;
  const label = [sheet.foremanName, subtitle, formatHours(sheet.totalHours)].join(", ");
  const summary = { title: sheet.foremanName, subtitle, trailing: <HoursFigure hours={sheet.totalHours} /> };

  const renderCard = (pills: ReactNode, pillLabels: string[]): ReactElement => (
    <Card
      accessibilityLabel={[label, ...pillLabels].join(", ")}
      onPress={onPress}
      style={[!isLast && styles.cardGap, isSelected && styles.selectedCard]}
    >
      <ListRow {...summary} isPadded={false} leading={<Avatar name={sheet.foremanName} />} />
      <Row isWrapping>{pills}</Row>
    </Card>
  );

  switch (sectionKey) {
    case "reviewed":
      return <TimesheetRow {...item} showsForeman isSelected={isSelected} onPress={onPress} />;
    case "flagged":
      return renderCard(
        sheet.flags.map((flag) => (
          <Pill key={flag.kind} {...FLAG_APPEARANCES[flag.kind]} label={getFlagLabel(flag)} />
        )),
        sheet.flags.map(getFlagLabel),
      );
    case "unsent": {
      const text = unsentDecision ? t(`unsent.${unsentDecision}`) : t("sections.unsent");
      return renderCard(<Pill icon="cloud-upload" tone="warning" label={text} />, [text]);
    }
    case "own":
      return renderCard(<Pill icon="person" tone="neutral" label={t("ownSheet")} />, [t("ownSheet")]);
    case "unflagged":
      return (
        <GroupedRow
          isFirst={isFirst}
          isLast={isLast}
          style={[styles.checkableRow, isSelected && styles.selectedRow]}
        >
          <View style={styles.checkbox}>
            <Checkbox
              label={t("bulk.include", { sheet: label })}
              isChecked={isChecked}
              onChange={onCheckChange}
            />
          </View>
          <ListRow
            {...summary}
            isSelected={isSelected}
            accessibilityLabel={label}
            onPress={onPress}
            style={styles.summary}
          />
        </GroupedRow>
      );
  }
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  cardGap: { marginBottom: spacing.md },
  selectedCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  checkableRow: { flexDirection: "row", alignItems: "center" },
  selectedRow: { backgroundColor: colors.primaryTint },
  checkbox: { paddingLeft: spacing.xs },
  summary: { flex: 1, paddingLeft: spacing.xs },
}));
