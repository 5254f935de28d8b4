import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { Chip } from "@/src/components/Chip";
import { EmptyState } from "@/src/components/EmptyState";
import { ErrorState } from "@/src/components/ErrorState";
import { Row } from "@/src/components/Row";
import { SkeletonRows } from "@/src/components/SkeletonRows";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { getReport, type ReportQuery, SUMMARY_GROUPINGS } from "@/src/services/reports/reports";
import { spacing } from "@/src/theme/scales";

import { MissingDates } from "./MissingDates";
import { ReportHeadline } from "./ReportHeadline";
import { ReportView } from "./ReportView";

interface ReportResultProps {
  query: ReportQuery;
  onChange: (change: Partial<Pick<ReportQuery, "grouping" | "isApprovedOnly">>) => void;
  onPickRange: () => void;
}

const StateContainer = ({ children }: { children: ReactNode }): ReactElement => (
  <ScrollView contentContainerStyle={[styles.state, { paddingBottom: useTabBarInset() }]}>
    {children}
  </ScrollView>
);

export const ReportResult = ({ query, onChange, onPickRange }: ReportResultProps): ReactElement => {
  const { t } = useTranslation("reports");
  const reportQuery = useLocalQueryWith({ keepPreviousData: true }, getReport, query);
  const { data: report, missingDates } = reportQuery.data ?? {};

  const renderState = (): ReactNode => {
    if (reportQuery.isError)
      return <ErrorState error={reportQuery.error} onRetry={() => reportQuery.refetch()} />;
    if (!missingDates) return <SkeletonRows />;
    if (!report) return <MissingDates range={query} dates={missingDates} />;
    const changeDatesAction = { label: t("empty.changeDates"), onPress: onPickRange };
    return query.isApprovedOnly ? (
      <EmptyState
        icon="checkmark-done-outline"
        title={t("empty.approvedTitle")}
        message={t("empty.approvedMessage")}
        action={{ label: t("empty.includeUnapproved"), onPress: () => onChange({ isApprovedOnly: false }) }}
        secondaryAction={changeDatesAction}
      />
    ) : (
      <EmptyState
        icon="bar-chart-outline"
        title={t("empty.title")}
        message={t("empty.message")}
        action={changeDatesAction}
      />
    );
  };

  if (reportQuery.isError || !report || report.sheetCount === 0)
    return <StateContainer>{renderState()}</StateContainer>;

  const headline = (
    <>
      <ReportHeadline
        report={report}
        filter={query}
        onApprovedOnlyChange={(isApprovedOnly) => onChange({ isApprovedOnly })}
      />
      {report.kind === "summary" && (
        <Row isWrapping>
          {SUMMARY_GROUPINGS.map((grouping) => (
            <Chip
              key={grouping}
              label={t(`groupings.${grouping}`)}
              isSelected={grouping === query.grouping}
              onPress={() => onChange({ grouping })}
            />
          ))}
        </Row>
      )}
    </>
  );
  return <ReportView report={report} filter={query} headline={headline} />;
};

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
