import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Draws one row's share of a card, so a virtualized list can show consecutive rows as one card. */
export const GroupedRow = ({ isFirst, isLast, children, style }: GroupedRowProps): ReactElement => {
  const styles = useStyles(getStyles);
  return <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>{children}</View>;
};

/** Shows a short list of rows as one card with dividers. */
export const RowGroup = ({ children }: { children: ReactNode }): ReactElement => {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, radius }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
