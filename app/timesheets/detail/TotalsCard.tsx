import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { HoursFigure } from "@/src/components/HoursFigure";
import { Row } from "@/src/components/Row";
import { StatusPill } from "@/src/components/StatusPill";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { TimesheetContent, TimesheetStatus } from "@/src/domain/timesheet";
import { joinParts } from "@/src/utils/joinParts";

import { HoursTiles } from "../HoursTiles";

interface TotalsCardProps {
  content: TimesheetContent;
  status?: TimesheetStatus;
}

export const TotalsCard = ({ content, status }: TotalsCardProps): ReactElement => {
  const hours = sumHours(content.laborLines);
  const orders = joinParts([content.poNumber, content.workOrder, content.taskName]);
  return (
    <Card>
      <Row isWrapping style={styles.total}>
        <HoursFigure hours={getTotalHours(hours)} variant="display" />
        {status && <StatusPill status={status} />}
      </Row>
      <HoursTiles hours={hours} />
      {orders !== "" && <AppText variant="secondary">{orders}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({ total: { alignItems: "center", justifyContent: "space-between" } });
