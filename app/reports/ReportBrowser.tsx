import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Chip, ChipRow } from "@/src/components/Chip";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import type { RangePreset } from "@/src/domain/reportRange";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listJobs } from "@/src/services/reference";
import { REPORT_KINDS, type ReportQuery } from "@/src/services/reports/reports";
import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import { ExportButton } from "./ExportButton";
import { ReportResult } from "./ReportResult";
import { useRangePicker } from "./useRangePicker";

type ReportChoices = Omit<ReportQuery, "fromDate" | "toDate">;

/** Below this width at normal text size, the job and date chips scroll instead of truncating. */
const MIN_UNSCROLLED_WIDTH = 350;
const CRAMPED_JOB_CHIP_WIDTH = 112;

const INITIAL_CHOICES: ReportChoices = {
  kind: "dailyHours",
  grouping: "costCode",
  jobId: null,
  isApprovedOnly: false,
};

export const ReportBrowser = ({
  defaultPreset,
  today,
}: {
  defaultPreset: RangePreset;
  today: string;
}): ReactElement => {
  const { t } = useTranslation(["reports", "common"]);
  const { formatDate, formatDateRange } = useFormatters();
  const pickOption = useOptionPicker();
  const isWide = useIsWideLayout();
  const { width, fontScale } = useWindowDimensions();
  const isCramped = !isWide && width / fontScale < MIN_UNSCROLLED_WIDTH;
  const jobs = useLocalQuery(listJobs).data ?? [];
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const { range, pickRange, rangeSheet } = useRangePicker(defaultPreset, today);
  const updateChoices = (change: Partial<ReportChoices>): void =>
    setChoices((current) => ({ ...current, ...change }));

  // A job that the user has lost falls back to all jobs.
  const job = jobs.find(({ id }) => id === choices.jobId);
  const query: ReportQuery = { ...choices, ...range, jobId: job?.id ?? null };
  const jobName = job?.name ?? t("common:allJobs");
  const rangeText = formatDateRange(range.fromDate, range.toDate);
  // A range across New Year would name both years, which do not fit the chip.
  const shortRangeText =
    range.fromDate.slice(0, 4) === range.toDate.slice(0, 4)
      ? rangeText
      : `${formatDate(range.fromDate, "monthDay")} – ${formatDate(range.toDate, "monthDay")}`;

  const pickJob = async (): Promise<void> => {
    const jobId = await pickOption<string | null>({
      title: t("job.title"),
      options: [
        { label: t("common:allJobs"), value: null },
        ...jobs.map(({ id, code, name }) => ({ label: `${code} · ${name}`, value: id })),
      ],
      selectedValue: query.jobId,
    });
    if (jobId !== undefined) updateChoices({ jobId });
  };

  const filterChips = (
    <>
      <View style={[styles.jobChip, isCramped && { maxWidth: CRAMPED_JOB_CHIP_WIDTH * fontScale }]}>
        <Chip
          isDropdown
          label={job?.name ?? t("job.all")}
          accessibilityLabel={t("job.label", { name: jobName })}
          onPress={pickJob}
        />
      </View>
      <View style={styles.rangeChip}>
        <Chip
          isDropdown={!isCramped}
          label={shortRangeText}
          accessibilityLabel={t("range.label", { range: rangeText })}
          onPress={pickRange}
        />
      </View>
    </>
  );

  return (
    <>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        <ChipRow>
          {REPORT_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`kinds.${kind}`)}
              isSelected={kind === query.kind}
              onPress={() => updateChoices({ kind })}
            />
          ))}
        </ChipRow>
        <View style={styles.filters}>
          {isCramped ? (
            <View style={styles.chipScroller}>
              <ChipRow>{filterChips}</ChipRow>
            </View>
          ) : (
            filterChips
          )}
          <ExportButton query={query} />
        </View>
      </View>
      {/* The key discards the previous figures and expanded rows, so they never appear under new filters. */}
      <ReportResult
        key={[query.kind, query.jobId, query.fromDate, query.toDate].join()}
        query={query}
        onChange={updateChoices}
        onPickRange={pickRange}
      />
      {rangeSheet}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  wideControls: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  filters: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  jobChip: { flexShrink: 1 },
  rangeChip: { marginRight: "auto" },
  chipScroller: { flex: 1, overflow: "hidden", marginLeft: -spacing.lg, paddingHorizontal: spacing.lg },
});
