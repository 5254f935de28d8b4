import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { EmptyState } from "@/src/components/EmptyState";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { MINUTE_MS } from "@/src/domain/dates";
import { useLocalQuery, useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { getInspection, getInspectionOutcome, type InspectionOutcome } from "@/src/services/inspections";
import { spacing } from "@/src/theme/scales";
import { STATUS_APPEARANCES } from "@/src/theme/statusAppearance";

import { FailureNotice } from "./FailureNotice";
import { NearestDueTag } from "./NearestDueTag";
import { UnsentNotice } from "./UnsentNotice";

type OutcomeName = "passed" | "failed" | "stillFailed" | "changed" | "expired" | "released";

const OUTCOME_STATUSES = {
  passed: "pass",
  failed: "fail",
  stillFailed: "failed",
  changed: "due",
  expired: "due",
  released: "released",
} as const;

const getOutcomeName = ({ result, tagState, dueReason }: InspectionOutcome): OutcomeName => {
  if (tagState === "released") return "released";
  if (result === "fail") return "failed";
  if (tagState === "failed") return "stillFailed";
  if (tagState === "due") return dueReason === "schedule" ? "expired" : "changed";
  return "passed";
};

export const InspectionResultScreen = ({
  route,
  navigation,
}: RootScreenProps<"InspectionResult">): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const { inspectionId } = route.params;
  const now = useNow(MINUTE_MS);
  const startInspection = useStartInspection();
  const inspection = useLocalQuery(getInspection, inspectionId).data?.inspection;
  const query = useLocalQueryWith({ keepPreviousData: true }, getInspectionOutcome, { inspectionId, now });

  const renderOutcome = (outcome: InspectionOutcome | null): ReactElement => {
    if (!outcome || !inspection) return <UnsentNotice inspectionId={inspectionId} />;
    const name = getOutcomeName(outcome);
    const { tagId, tagNumber: number } = inspection;
    const needsNewInspection = name === "stillFailed" || outcome.tagState === "due";
    return (
      <>
        <EmptyState
          {...STATUS_APPEARANCES[OUTCOME_STATUSES[name]]}
          title={t(`result.outcomes.${name}.title`, { number })}
          message={t(`result.outcomes.${name}.message`)}
          style={styles.outcome}
        />
        {outcome.remainingFailures.map((failure) => (
          <FailureNotice key={failure.id} failure={failure} now={now} />
        ))}
        {needsNewInspection && (
          <Button
            variant="tonal"
            label={t("inspectAgain")}
            onPress={() => startInspection(tagId, { replace: true })}
          />
        )}
        <Button
          variant="text"
          icon="document-text-outline"
          label={t("result.view")}
          onPress={() => navigation.navigate("InspectionDetail", { inspectionId })}
        />
        <NearestDueTag tagId={tagId} now={now} />
        <UnsentNotice inspectionId={inspectionId} />
      </>
    );
  };

  return (
    <Screen
      header={<ScreenHeader title={t("result.title")} onClose={navigation.goBack} />}
      footer={
        <Row isWrapping>
          <Button
            variant="outline"
            label={t("common:actions.done")}
            onPress={navigation.goBack}
            style={styles.action}
          />
          <Button
            icon="qr-code-outline"
            label={t("result.scanNext")}
            onPress={() => navigation.replace("ScanTag")}
            style={styles.action}
          />
        </Row>
      }
    >
      <QueryBoundary query={query}>{renderOutcome}</QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  outcome: { flexGrow: 0, paddingTop: spacing.xl, paddingBottom: spacing.xs, paddingHorizontal: 0 },
  action: { flexGrow: 1 },
});
