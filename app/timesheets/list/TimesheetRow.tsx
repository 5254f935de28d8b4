import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GroupedRow } from "@/src/components/GroupedRow";
import { HoursFigure } from "@/src/components/HoursFigure";
import { IconButton } from "@/src/components/IconButton";
import { ListRow } from "@/src/components/ListRow";
import { StatusPill } from "@/src/components/StatusPill";
import type { SummaryRow } from "@/src/database/timesheetSummaries";
import type { Reason } from "@/src/domain/reason";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

import { RowNote } from "./RowNote";

interface TimesheetRowProps {
  sheet: SummaryRow;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  /** Leads with the foreman's name, for a list of several foremen's sheets. */
  showsForeman: boolean;
  /** Why the sheet's upload failed. */
  uploadError?: Reason | null;
  onPress: () => void;
  onDelete?: () => void;
}

export const TimesheetRow = (props: TimesheetRowProps): ReactElement => {
  const { sheet, isFirst, isLast, isSelected, showsForeman, uploadError, onPress, onDelete } = props;
  const { t } = useTranslation(["timesheets", "common"]);
  const styles = useStyles(getStyles);
  const { formatDate, formatHours } = useFormatters();
  const getReasonText = useReasonText();
  const date = formatDate(sheet.date);
  const title = showsForeman ? sheet.foremanName : capitalizeFirstLetter(date);
  const subtitle = showsForeman ? `${date} · ${sheet.jobName}` : sheet.jobName;
  const returnEvent = sheet.status === "sent_back" || sheet.status === "rejected" ? sheet.lastEvent : null;
  const note = returnEvent?.comment
    ? `“${returnEvent.comment}”`
    : returnEvent?.reasons.map(getReasonText).join(" ");

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, isSelected && styles.selected]}>
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={
            <>
              <HoursFigure hours={sheet.totalHours} />
              <StatusPill status={sheet.status} />
            </>
          }
          isSelected={isSelected}
          accessibilityLabel={[
            title,
            subtitle,
            formatHours(sheet.totalHours),
            t(`common:status.${sheet.status}`),
          ].join(", ")}
          onPress={onPress}
          style={[styles.summary, onDelete && styles.summaryBesideAction]}
        />
        {onDelete && (
          <View style={styles.action}>
            <IconButton
              variant="plain"
              icon="trash-outline"
              color="textSecondary"
              label={t("deletion.rowAction", { date })}
              onPress={onDelete}
            />
          </View>
        )}
      </View>
      {note ? <RowNote text={note} /> : null}
      {uploadError && <RowNote isError text={`${t("unsent.failedTitle")}. ${getReasonText(uploadError)}`} />}
    </GroupedRow>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  selected: { backgroundColor: colors.primaryTint },
  summary: { flex: 1 },
  summaryBesideAction: { paddingRight: spacing.xs },
  action: { marginRight: spacing.xs },
}));
