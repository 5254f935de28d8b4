import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/src/components/Button";
import { IconButton } from "@/src/components/IconButton";
import { spacing } from "@/src/theme/scales";
import { useIsWideLayout } from "@/src/theme/useIsWideLayout";

import { useIsNarrowLayout } from "./useIsNarrowLayout";
import { useStepNavigation } from "./useStepNavigation";

interface StepFooterProps {
  next: Pick<ButtonProps, "label" | "onPress" | "isDisabled" | "isLoading">;
  /** The step's total, and why `next` is disabled. */
  summary?: ReactNode;
  /** Further buttons, which only a wide layout has room for. */
  actions?: ReactNode;
}

export const StepFooter = ({ next, summary, actions }: StepFooterProps): ReactElement => {
  const { t } = useTranslation();
  const { openPreviousStep } = useStepNavigation();
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.footer}>
      {isWide ? (
        <Button variant="outline" icon="arrow-back" label={t("actions.back")} onPress={openPreviousStep} />
      ) : (
        <IconButton
          variant="outline"
          size="large"
          icon="arrow-back"
          label={t("actions.back")}
          onPress={openPreviousStep}
        />
      )}
      {actions}
      {(summary || isWide) && <View style={[styles.summary, isWide && styles.wideSummary]}>{summary}</View>}
      <Button
        {...next}
        trailingIcon={isNarrow && summary ? undefined : "arrow-forward"}
        style={[styles.next, !summary && !isWide && styles.soleNext]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
  // The summary takes the spare width. The button grows only when it is alone or wraps onto its own line.
  summary: { flexGrow: 1000, flexBasis: 56 },
  wideSummary: { alignItems: "flex-end", paddingRight: spacing.sm },
  soleNext: { flexBasis: 0 },
  next: { flexGrow: 1, maxWidth: "100%" },
});
