import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { HoursFigure } from "@/src/components/HoursFigure";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { useOptionPicker } from "@/src/components/useOptionPicker";
import { getLocalDate, MINUTE_MS } from "@/src/domain/dates";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import { useDependencies } from "@/src/hooks/useRuntime";
import {
  type ApprovalFilter,
  type PayrollPreview,
  type PayrollSheet,
  sumSheetHours,
} from "@/src/services/reports/payrollPreview";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface PayrollSelectionProps {
  preview: PayrollPreview;
  selectedSheets: PayrollSheet[];
  /** Says whose sheets the total covers, where the header does not. */
  scopeText: string | null;
  filter: ApprovalFilter;
  onFilterChange: (filter: ApprovalFilter) => void;
}

export const PayrollSelection = ({
  preview,
  selectedSheets,
  scopeText,
  filter,
  onFilterChange,
}: PayrollSelectionProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("reports");
  const { formatDate, formatHours, formatRecentTime } = useFormatters();
  const { DatePicker } = useDependencies();
  const pickOption = useOptionPicker();
  const now = useNow(MINUTE_MS);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { approvedSheets, lastExportAt } = preview;
  const selectedHours = sumSheetHours(selectedSheets);
  const omittedCount = approvedSheets.length - selectedSheets.length;
  const repeatedCount = selectedSheets.filter((sheet) => sheet.exportedAt !== null).length;
  const getOptionLabel = (kind: ApprovalFilter["kind"]): string =>
    t(`payroll.filter.${kind}`, { time: formatRecentTime(lastExportAt ?? now, now) });
  const filterText = filter.kind === "sinceDate" ? formatDate(filter.date) : getOptionLabel(filter.kind);

  const pickFilter = async (): Promise<void> => {
    const kinds: ApprovalFilter["kind"][] =
      lastExportAt === null ? ["all", "sinceDate"] : ["sinceLastExport", "all", "sinceDate"];
    const kind = await pickOption({
      title: t("payroll.filter.title"),
      options: kinds.map((value) => ({ label: getOptionLabel(value), value })),
      selectedValue: filter.kind,
    });
    if (kind === "sinceDate") setIsDatePickerOpen(true);
    else if (kind !== undefined) onFilterChange({ kind });
  };

  return (
    <>
      <Card isPadded={false}>
        <View accessible style={styles.total}>
          <AppText variant="secondary">{t("payroll.approvedHours")}</AppText>
          <HoursFigure hours={selectedHours} variant="display" />
          {scopeText !== null && <AppText variant="secondary">{scopeText}</AppText>}
          {omittedCount > 0 && (
            <AppText variant="secondary">
              {t("payroll.leftOut", {
                count: omittedCount,
                hours: formatHours(sumSheetHours(approvedSheets) - selectedHours),
              })}
            </AppText>
          )}
        </View>
        <ListRow
          title={t("payroll.filter.title")}
          subtitle={filterText}
          chevron="down"
          onPress={pickFilter}
        />
      </Card>
      {repeatedCount > 0 && (
        <Notice tone="warning" message={t("payroll.repeated", { count: repeatedCount })} />
      )}
      {isDatePickerOpen && (
        <DatePicker
          title={t("payroll.filter.title")}
          value={filter.kind === "sinceDate" ? filter.date : getLocalDate(now)}
          maxDate={getLocalDate(now)}
          onSelect={(date) => {
            onFilterChange({ kind: "sinceDate", date });
            setIsDatePickerOpen(false);
          }}
          onCancel={() => setIsDatePickerOpen(false)}
        />
      )}
    </>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  total: { padding: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
