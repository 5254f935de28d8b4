import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { RowGroup } from "./GroupedRow";

export const SkeletonRows = ({ rowCount = 5 }: { rowCount?: number }): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} aria-busy>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.square} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.subtitleLine]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  square: { width: 44, height: 44, borderRadius: radius.iconSquare, backgroundColor: colors.surfaceInset },
  lines: { flex: 1, gap: spacing.sm },
  line: { borderRadius: radius.round, backgroundColor: colors.surfaceInset },
  titleLine: { width: "50%", height: 14 },
  subtitleLine: { width: "75%", height: 12 },
}));
