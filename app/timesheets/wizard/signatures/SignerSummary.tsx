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

interface SignerSummaryProps {
  content: TimesheetContent;
  signer: Signer;
}

/** Shows what a signature covers: the date, the job and the signer's totals. */
export const SignerSummary = ({ content, signer }: SignerSummaryProps): ReactElement => {
  const { formatDate } = useFormatters();
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={signer.name} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            {signer.name}
          </AppText>
          <AppText variant="secondary">{`${formatDate(content.date)} · ${content.jobName}`}</AppText>
        </View>
        <HoursFigure hours={getTotalHours(signer.hours)} variant="title" />
      </View>
      <HoursTiles hours={signer.hours} />
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
