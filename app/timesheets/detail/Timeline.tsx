import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { SectionHeader } from "@/src/components/SectionHeader";
import { MINUTE_MS } from "@/src/domain/dates";
import type { StatusEvent, Timesheet } from "@/src/domain/timesheet";
import { listTimelineEvents } from "@/src/domain/timesheetTimeline";
import { useAccount } from "@/src/hooks/useAccount";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import { useReasonText } from "@/src/hooks/useReasonText";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

const TimelineRow = ({ event, now }: { event: StatusEvent; now: number }): ReactElement => {
  const { t } = useTranslation("timesheets");
  const styles = useStyles(getStyles);
  const { formatRecentTime } = useFormatters();
  const getReasonText = useReasonText();
  const { userId } = useAccount();
  const { status, actorId, actorName, comment, reasons } = event;
  const notes = [...(comment ? [comment] : []), ...reasons.map(getReasonText)];

  const getTitle = (): string => {
    if (status === "pending_approval") return t("timeline.pending");
    if (actorName === null) return t("timeline.sentBackByChecks");
    return actorId === userId
      ? t(`timeline.byYou.${status}`)
      : t(`timeline.byOther.${status}`, { name: actorName });
  };

  return (
    <>
      <ListRow
        leading={<IconSquare {...STATUS_APPEARANCES[status === "queued" ? "submitted" : status]} />}
        title={getTitle()}
        subtitle={formatRecentTime(event.at, now)}
      />
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note, index) => (
            <AppText key={index} selectable>
              {note}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
};

export const Timeline = ({ timesheet }: { timesheet: Timesheet }): ReactElement => {
  const { t } = useTranslation("timesheets");
  const now = useNow(MINUTE_MS);
  return (
    <>
      <SectionHeader title={t("timeline.title")} />
      <RowGroup>
        {listTimelineEvents(timesheet).map((event, index) => (
          <TimelineRow key={index} event={event} now={now} />
        ))}
      </RowGroup>
    </>
  );
};

/** Aligns a comment with the row's title: the gutter, the icon square and the gap. */
const TITLE_INSET = 72;

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  notes: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginLeft: TITLE_INSET,
    marginRight: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.iconSquare,
    backgroundColor: colors.surfaceInset,
  },
}));
