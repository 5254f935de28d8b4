import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/src/components/Notice";
import { HOUR_MS, MINUTE_MS } from "@/src/domain/dates";
import type { InspectionDraft } from "@/src/domain/inspectionDraft";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import { spacing } from "@/src/theme/scales";

import { FailureNotice } from "../FailureNotice";

/** About one shift. */
const OLD_DRAFT_AGE_MS = 8 * HOUR_MS;

interface ChecklistNoticesProps {
  draft: InspectionDraft;
  onRestart: () => void;
}

export const ChecklistNotices = ({ draft, onRestart }: ChecklistNoticesProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const { formatRecentTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  return (
    <View style={styles.notices}>
      {now - draft.startedAt > OLD_DRAFT_AGE_MS && (
        <Notice
          tone="warning"
          icon="time"
          title={t("form.oldDraft.title", { time: formatRecentTime(draft.startedAt, now) })}
          message={t("form.oldDraft.message")}
          action={{ label: t("form.oldDraft.restart"), onPress: onRestart }}
        />
      )}
      {draft.previousFailures.map((failure) => (
        <FailureNotice key={failure.id} failure={failure} now={now} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
