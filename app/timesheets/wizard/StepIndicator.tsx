import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Touchable } from "@/src/components/Touchable";
import { hasJob } from "@/src/domain/timesheetEditing";
import { WIZARD_STEPS } from "@/src/domain/wizardState";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { useStepNavigation } from "./useStepNavigation";
import { useWizard } from "./wizardContext";

/** The five steps, each of which can be opened. */
export const StepIndicator = (): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const { openStep } = useStepNavigation();
  const currentIndex = useWizard((wizard) => WIZARD_STEPS.indexOf(wizard.state.step));
  const isJobChosen = useWizard((wizard) => hasJob(wizard.content));

  return (
    <View role="tablist" style={styles.steps}>
      {WIZARD_STEPS.map((step, index) => (
        <Touchable
          key={step}
          role="tab"
          aria-label={t("stepLabel", { number: index + 1, name: t(`steps.${step}`) })}
          aria-selected={index === currentIndex}
          disabled={!isJobChosen}
          onPress={() => openStep(step)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText
            variant="caption"
            color={index === currentIndex ? "primary" : "textSecondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {t(`steps.${step}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  // The 48-point targets extend into the header's gaps, so the indicator stays as slim as it is drawn.
  steps: { flexDirection: "row", gap: spacing.xs, marginVertical: -10 },
  step: { flex: 1, justifyContent: "center", gap: spacing.xs },
  bar: { height: 5, borderRadius: radius.round, backgroundColor: colors.divider },
  reachedBar: { backgroundColor: colors.primary },
}));
