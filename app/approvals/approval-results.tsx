import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { RowNote } from "@/app/timesheets/list/RowNote";
import { Button } from "@/src/components/Button";
import { GroupedRow } from "@/src/components/GroupedRow";
import { HoursFigure } from "@/src/components/HoursFigure";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { Pill } from "@/src/components/Pill";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { type ApprovalResult, listApprovalResults } from "@/src/services/approvals";
import { spacing } from "@/src/theme/scales";
import { STATUS_APPEARANCES, type StatusAppearance } from "@/src/theme/statusAppearance";

const RESULT_APPEARANCES: Record<ApprovalResult["state"], StatusAppearance> = {
  approved: STATUS_APPEARANCES.approved,
  unsent: STATUS_APPEARANCES.queued,
  refused: { tone: "danger", icon: "alert-circle" },
};

const ResultRow = ({ result, onPress }: { result: ApprovalResult; onPress: () => void }): ReactElement => {
  const { t } = useTranslation("approvals");
  const { formatDate } = useFormatters();
  const getReasonText = useReasonText();
  const subtitle = `${formatDate(result.date)} · ${result.jobName}`;
  const stateLabel = t(`results.states.${result.state}`);
  return (
    <>
      <ListRow
        title={result.foremanName}
        subtitle={subtitle}
        trailing={
          <>
            <HoursFigure hours={result.totalHours} />
            <Pill {...RESULT_APPEARANCES[result.state]} label={stateLabel} />
          </>
        }
        accessibilityLabel={[result.foremanName, subtitle, stateLabel].join(", ")}
        onPress={onPress}
      />
      {result.refusal && <RowNote isError text={getReasonText(result.refusal)} />}
    </>
  );
};

/** Follows a bulk approval sheet by sheet, as the server answers. */
export const ApprovalResults = ({ navigation, route }: RootScreenProps<"ApprovalResults">): ReactElement => {
  const { t } = useTranslation(["approvals", "common"]);
  const { timesheetIds } = route.params;
  const resultsQuery = useLocalQuery(listApprovalResults, timesheetIds);
  const approvedCount = resultsQuery.data?.filter(({ state }) => state === "approved").length ?? 0;
  const hasUnsent = resultsQuery.data?.some(({ state }) => state === "unsent") ?? false;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t("results.title")}
          subtitle={t("results.progress", { approvedCount, total: timesheetIds.length })}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t("common:actions.done")} onPress={() => navigation.goBack()} />}
    >
      <QueryBoundary query={resultsQuery} skeletonStyle={styles.content}>
        {(results) => (
          <FlashList
            data={results}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === results.length - 1}>
                <ResultRow
                  result={item}
                  onPress={() => navigation.navigate("ApprovalDetail", { timesheetId: item.id })}
                />
              </GroupedRow>
            )}
            ListHeaderComponent={
              hasUnsent ? (
                <Notice tone="info" icon="cloud-upload" message={t("results.unsent")} style={styles.notice} />
              ) : null
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  notice: { marginBottom: spacing.md },
});
