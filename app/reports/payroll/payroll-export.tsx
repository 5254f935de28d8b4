import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/app/navigation/routes";
import { Notice } from "@/src/components/Notice";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { getLocalDate, MINUTE_MS } from "@/src/domain/dates";
import { canReadOthersTimesheets } from "@/src/domain/permissions";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery, useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { useProfile } from "@/src/hooks/useProfile";
import { listJobs } from "@/src/services/reference";
import {
  type ApprovalFilter,
  filterApprovedSheets,
  getPayrollPreview,
} from "@/src/services/reports/payrollPreview";
import { joinParts } from "@/src/utils/joinParts";

import { MissingDates } from "../MissingDates";
import { useFreshness } from "../useFreshness";
import { PayrollChecks } from "./PayrollChecks";
import { PayrollFooter } from "./PayrollFooter";
import { PayrollSelection } from "./PayrollSelection";

export const PayrollExportScreen = ({
  navigation,
  route,
}: RootScreenProps<"PayrollExport">): ReactElement => {
  const range = route.params;
  const { t } = useTranslation(["reports", "common"]);
  const { formatDateRange } = useFormatters();
  const { mutate: pull, isSuccess: hasPulled } = useCommand(({ sync }) => sync.pull());
  const { user } = useProfile();
  const freshness = useFreshness();
  const today = getLocalDate(useNow(MINUTE_MS));
  const jobs = useLocalQuery(listJobs).data ?? [];
  const previewQuery = useLocalQueryWith({ keepPreviousData: true }, getPayrollPreview, range, today);
  const [chosenFilter, setChosenFilter] = useState<ApprovalFilter | null>(null);

  useEffect(() => pull(), [pull]);

  const jobName =
    range.jobId === null ? t("common:allJobs") : jobs.find(({ id }) => id === range.jobId)?.name;
  const getScopeText = (): string | null => {
    if (!canReadOthersTimesheets(user)) return t("ownSheetsOnly");
    return range.jobId === null ? t("payroll.ownJobsOnly", { count: user.jobIds.length }) : null;
  };
  const header = (
    <ScreenHeader
      title={t("payroll.title")}
      subtitle={joinParts([formatDateRange(range.fromDate, range.toDate), jobName])}
      onBack={() => navigation.goBack()}
    />
  );
  const preview = previewQuery.data?.data;
  if (!preview) {
    return (
      <Screen header={header}>
        <QueryBoundary query={previewQuery}>
          {({ missingDates }) => <MissingDates range={range} dates={missingDates} />}
        </QueryBoundary>
      </Screen>
    );
  }

  const filter = chosenFilter ?? { kind: preview.lastExportAt === null ? "all" : "sinceLastExport" };
  const selectedSheets = filterApprovedSheets(preview.approvedSheets, filter);
  const footer = (
    <PayrollFooter
      range={range}
      selectedSheets={selectedSheets}
      hasApprovedSheets={preview.approvedSheets.length > 0}
      isChecking={!hasPulled && !freshness.isStale}
      onExported={() => setChosenFilter(null)}
    />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <PayrollChecks
        preview={preview}
        isCurrent={hasPulled && !freshness.isStale}
        header={
          <>
            {freshness.isStale && (
              <Notice
                tone="warning"
                icon="cloud-offline"
                title={freshness.text}
                message={t("payroll.stale")}
              />
            )}
            <PayrollSelection
              preview={preview}
              selectedSheets={selectedSheets}
              scopeText={getScopeText()}
              filter={filter}
              onFilterChange={setChosenFilter}
            />
          </>
        }
      />
    </Screen>
  );
};
