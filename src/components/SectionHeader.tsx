import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { AppText } from "./AppText";
import { Button } from "./Button";

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  /** Adds the vertical spacing that a parent's `gap` would give, for use as a list item. */
  isInList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const SectionHeader = ({
  title,
  count,
  action,
  isInList = false,
  style,
}: SectionHeaderProps): ReactElement => {
  const styles = useStyles(getStyles);
  const textSpacing = isInList ? styles.listTitle : styles.stackTitle;
  return (
    <View style={[styles.header, action && !isInList && styles.compactHeader, style]}>
      <AppText role="heading" variant="section" style={[styles.title, textSpacing]}>
        {count === undefined ? title : `${title} · ${count}`}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
};

const getStyles = createStyleFactory(({ spacing }) => ({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  compactHeader: { marginVertical: -spacing.md },
  title: { flex: 1 },
  stackTitle: { paddingTop: spacing.xs },
  listTitle: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  action: { maxWidth: "55%", paddingHorizontal: 0 },
}));
