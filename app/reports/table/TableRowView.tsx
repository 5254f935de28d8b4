import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { GroupedRow } from "@/src/components/GroupedRow";
import { Icon } from "@/src/components/Icon";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { type SlideProps, SlidingColumns, SlidingRow } from "./SlidingColumns";
import { EMPTY_CELL, type TableModel, type TableRow } from "./tableModel";

interface TableRowViewProps extends SlideProps {
  table: TableModel;
  row: TableRow;
  onPress: (row: TableRow) => void;
}

const describeRow = ({ headers }: TableModel, { title, subtitle, cells }: TableRow): string => {
  const values = cells.map(
    (cell, index) => cell !== "" && cell !== EMPTY_CELL && `${headers[index]} ${cell.replace(/\n/g, " + ")}`,
  );
  return [title, subtitle, ...values].filter(Boolean).join(", ");
};

export const TableRowView = ({ table, row, layout, offset, onPress }: TableRowViewProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { variant, action } = row;
  const isTotal = variant === "total";
  const isExpanded = action?.kind === "toggle" ? action.isExpanded : undefined;
  const rowStyle = [styles.row, variant !== "item" && styles[variant]];

  const content =
    variant === "link" ? (
      <>
        <AppText variant="label" color="primary" style={styles.titleText}>
          {row.title}
        </AppText>
        <Icon name="chevron-forward" size={16} color="primary" />
      </>
    ) : (
      <>
        <View style={[styles.title, { width: layout.titleWidth }]}>
          <View style={styles.titleText}>
            <AppText
              variant={isTotal ? "bodyStrong" : variant === "child" ? "secondary" : "body"}
              color="textPrimary"
            >
              {row.title}
            </AppText>
            {row.subtitle ? <AppText variant="caption">{row.subtitle}</AppText> : null}
          </View>
          {isExpanded !== undefined && (
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} color="textSecondary" />
          )}
        </View>
        <SlidingColumns layout={layout} offset={offset}>
          {row.cells.map((cell, index) => {
            const isEmphasized = isTotal || index === table.emphasizedColumnIndex;
            return (
              <AppText
                key={index}
                variant={variant === "child" ? "secondary" : isEmphasized ? "bodyStrong" : "body"}
                color="textPrimary"
                align="right"
                isTabular
                style={[styles.cell, { width: layout.columnWidths[index] }]}
              >
                {cell}
              </AppText>
            );
          })}
        </SlidingColumns>
      </>
    );

  return (
    <GroupedRow isFirst={false} isLast={isTotal}>
      <SlidingRow
        layout={layout}
        offset={offset}
        label={describeRow(table, row)}
        isExpanded={isExpanded}
        onPress={action && (() => onPress(row))}
        style={rowStyle}
      >
        {content}
      </SlidingRow>
    </GroupedRow>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, sizes }) => ({
  row: { flexDirection: "row", alignItems: "center", minHeight: sizes.target },
  child: { backgroundColor: colors.background },
  link: { paddingLeft: spacing.lg, paddingRight: spacing.md, backgroundColor: colors.background },
  total: { backgroundColor: colors.surfaceInset },
  title: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
  cell: { flexShrink: 0, paddingRight: spacing.md, paddingVertical: spacing.sm },
}));
