import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { withTiming } from "react-native-reanimated";

import { AppText } from "@/src/components/AppText";
import { GroupedRow } from "@/src/components/GroupedRow";
import { Icon } from "@/src/components/Icon";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { type SlideProps, SlidingColumns, SlidingRow } from "./SlidingColumns";
import type { TableModel } from "./tableModel";

export const TableHeader = ({ table, layout, offset }: SlideProps & { table: TableModel }): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("reports");
  const { titleWidth, columnWidths, maxOffset } = layout;

  const showNextColumns = (): void => {
    const visibleWidth = columnWidths.reduce((sum, width) => sum + width, -maxOffset);
    const isAtEnd = offset.get() >= maxOffset - 1;
    offset.set(withTiming(isAtEnd ? 0 : Math.min(offset.get() + visibleWidth * 0.8, maxOffset)));
  };

  const cells = (
    <>
      <View style={[styles.title, { width: titleWidth }]}>
        <AppText variant="section" style={styles.titleText}>
          {table.titleHeader}
        </AppText>
        {maxOffset > 0 && <Icon name="swap-horizontal" size={16} color="primary" />}
      </View>
      <SlidingColumns layout={layout} offset={offset}>
        {table.headers.map((header, index) => (
          <AppText
            key={index}
            variant="section"
            align="right"
            style={[styles.cell, { width: columnWidths[index] }]}
          >
            {header}
          </AppText>
        ))}
      </SlidingColumns>
    </>
  );

  return (
    <GroupedRow isFirst isLast={false}>
      <SlidingRow
        layout={layout}
        offset={offset}
        label={maxOffset > 0 ? t("table.moreColumns") : undefined}
        onPress={maxOffset > 0 ? showNextColumns : undefined}
        style={styles.header}
      >
        {cells}
      </SlidingRow>
    </GroupedRow>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, sizes }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.target,
    backgroundColor: colors.surfaceInset,
  },
  title: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titleText: { flex: 1 },
  cell: { flexShrink: 0, paddingRight: spacing.md },
}));
