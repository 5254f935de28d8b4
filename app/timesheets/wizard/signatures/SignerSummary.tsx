import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HoursTiles } from "@/app/timesheets/HoursTiles";
import { AppText } from "@/src/components/AppText";
import { Avatar } from "@/src/components/Avatar";
import { Card } from "@/src/components/Card";
import { HoursFigure } from "@/src/components/HoursFigure";
import { getTotalHours } from "@/src/domain/hoursTotals";
import type { TimesheetContent } from "@/src/domain/timesheet";
import type { Signer } from "@/src/domain/timesheetSigning";
import { useFormatters } from "@/src/hooks/useFormatters";
import { spacing } from "@/src/theme/scales";

import { useSplitFormatter } from "../../useSplitFormatter";

interface SignerSummaryProps {
  content: TimesheetContent;
  signer: Signer;
  /** Gives the split as one line, which leaves more height for the pad. */
  isCompact: boolean;
}

/** Shows what a signature covers: the date, the job and the signer's totals. */
export const SignerSummary = ({ content, signer, isCompact }: SignerSummaryProps): ReactElement => {
  const formatters = useFormatters();
  const formatSplit = useSplitFormatter();
  return (
    <Card style={isCompact && styles.compactCard}>
      <View style={styles.identity}>
        {!isCompact && <Avatar name={signer.name} />}
        <View style={styles.text}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {signer.name}
          </AppText>
          {isCompact && <AppText variant="label">{formatSplit(signer.hours)}</AppText>}
        </View>
        <HoursFigure hours={getTotalHours(signer.hours)} variant="title" />
      </View>
      {!isCompact && <HoursTiles hours={signer.hours} />}
      <AppText variant="secondary">{`${formatters.formatDate(content.date)} · ${content.jobName}`}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  compactCard: { gap: 0, paddingVertical: spacing.sm },
});
