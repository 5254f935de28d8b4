import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

interface RowNoteProps {
  text: string;
  isError?: boolean;
}

/** The strip under a list row that holds its comment or its error. */
export const RowNote = ({ text, isError = false }: RowNoteProps): ReactElement => {
  const styles = useStyles(getStyles);
  return (
    <View style={[styles.note, isError && styles.error]}>
      <AppText variant="secondary" color={isError ? "danger" : "textSecondary"} numberOfLines={3}>
        {text}
      </AppText>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing }) => ({
  note: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceInset,
  },
  error: { backgroundColor: colors.dangerTint },
}));
