import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { useTabBarInset } from "@/app/navigation/useTabBarInset";
import { AppText } from "@/src/components/AppText";
import { Notice } from "@/src/components/Notice";
import { useToast } from "@/src/components/useToast";
import { canReadOthersTimesheets } from "@/src/domain/permissions";
import { useCommand } from "@/src/hooks/useCommand";
import { useProfile } from "@/src/hooks/useProfile";
import { useReasonText } from "@/src/hooks/useReasonText";
import { listRowSheets, type SheetSummary } from "@/src/services/reports/drillDown";
import type { Report } from "@/src/services/reports/reports";
import type { ReportFilter } from "@/src/services/reports/scope";
import { spacing } from "@/src/theme/scales";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { RowSheetList } from "./RowSheetList";
import { TableHeader } from "./table/TableHeader";
import { getTableLayout, type TableRow } from "./table/tableModel";
import { TableRowView } from "./table/TableRowView";
import { useReportTable } from "./table/useReportTable";

interface ReportViewProps {
  report: Report;
  filter: ReportFilter;
  /** Above the table, or beside it on a wide screen. */
  headline: ReactNode;
}

/** The page gutters and the card's borders. */
const TABLE_INSET = 2 * spacing.lg + 2;
const SIDE_PANE_WIDTH = 380;
const SIDE_PANE_MIN_VIEW_WIDTH = 960;
const MAX_FONT_SCALE = 2;
const HEADER_ITEM = { id: "header", variant: "header" } as const;

export const ReportView = ({ report, filter, headline }: ReportViewProps): ReactElement => {
  const { t } = useTranslation(["reports", "common"]);
  const styles = useStyles(getStyles);
  const navigation = useNavigation();
  const toast = useToast();
  const getReasonText = useReasonText();
  const { user } = useProfile();
  const bottomInset = useTabBarInset();
  const pullCommand = useCommand(({ sync }) => sync.pull());
  const dimensions = useWindowDimensions();
  const [viewWidth, setViewWidth] = useState(dimensions.width);
  const [sheetList, setSheetList] = useState<{ title: string; sheets: SheetSummary[] } | null>(null);
  const offset = useSharedValue(0);
  const sheetsCommand = useCommand(listRowSheets);
  const { table, toggleRow, failedQuery } = useReportTable(report, filter);
  const hasSidePane = viewWidth >= SIDE_PANE_MIN_VIEW_WIDTH;
  const listWidth = hasSidePane ? viewWidth - SIDE_PANE_WIDTH : viewWidth;
  const layout = getTableLayout(
    table,
    listWidth - TABLE_INSET,
    Math.min(dimensions.fontScale, MAX_FONT_SCALE),
  );

  const openSheet = (timesheetId: string): void => {
    setSheetList(null);
    navigation.navigate("TimesheetDetail", { timesheetId });
  };

  const handleRowPress = ({ id, title, variant, action }: TableRow): void => {
    if (action?.kind === "toggle") toggleRow(id);
    if (action?.kind === "openSheet") openSheet(action.timesheetId);
    if (action?.kind !== "listSheets") return;
    const showSheets = (sheets: SheetSummary[]): void => {
      if (sheets.length === 1 && sheets[0]) openSheet(sheets[0].id);
      else setSheetList({ title: variant === "link" ? t("sheetList.title") : title, sheets });
    };
    sheetsCommand.mutate(
      { filter, source: action.source },
      { onSuccess: showSheets, onError: toast.showError },
    );
  };

  return (
    <View style={styles.panes} onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}>
      {hasSidePane && (
        <ScrollView
          style={styles.sidePane}
          contentContainerStyle={[styles.sideContent, { paddingBottom: bottomInset }]}
        >
          {headline}
        </ScrollView>
      )}
      <FlashList
        refreshing={pullCommand.isPending}
        onRefresh={() => pullCommand.mutate()}
        data={[HEADER_ITEM, ...table.rows]}
        stickyHeaderIndices={[0]}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.variant}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.variant === "header" ? (
              <TableHeader table={table} layout={layout} offset={offset} />
            ) : (
              <TableRowView
                table={table}
                row={item}
                layout={layout}
                offset={offset}
                onPress={handleRowPress}
              />
            )}
          </View>
        )}
        ListHeaderComponent={
          <View style={(!hasSidePane || failedQuery) && styles.header}>
            {!hasSidePane && headline}
            {failedQuery && (
              <Notice
                tone="danger"
                message={getReasonText(failedQuery.error)}
                action={{ label: t("common:actions.retry"), onPress: () => failedQuery.refetch() }}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {table.footnote ? <AppText variant="secondary">{table.footnote}</AppText> : null}
            {!canReadOthersTimesheets(user) && <AppText variant="secondary">{t("ownSheetsOnly")}</AppText>}
          </View>
        }
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      {sheetList && <RowSheetList {...sheetList} onSelect={openSheet} onClose={() => setSheetList(null)} />}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  sidePane: { flexGrow: 0, flexShrink: 0, width: SIDE_PANE_WIDTH },
  sideContent: { gap: spacing.md, paddingLeft: spacing.lg },
  // The gutter is on each item, because the sticky header ignores the list's padding.
  item: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
}));
