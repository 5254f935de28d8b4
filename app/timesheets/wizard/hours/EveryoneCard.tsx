import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import type { SplitContext } from "@/src/domain/timesheetHours";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { useWizard, useWizardSession } from "../wizardContext";
import { openKeypad } from "../wizardStore";
import { CELL_GAP } from "./gridMetrics";
import { useHoursEditing } from "./useHoursEditing";

const COMMON_SHIFT_HOURS = [8, 10, 12];

interface EveryoneCardProps {
  columnId: string;
  splitContext: SplitContext;
}

export const EveryoneCard = ({ columnId, splitContext }: EveryoneCardProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation("wizard");
  const { store } = useWizardSession();
  const { enterEveryoneHours } = useHoursEditing(splitContext);
  const crewCount = useWizard((wizard) => wizard.content.crew.length);

  const fillColumn = (hours: number): void => {
    store.setState({ keypadTarget: null });
    void enterEveryoneHours(columnId, hours);
  };

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.title}>
        <AppText variant="bodyStrong">{t("hours.everyone")}</AppText>
        <AppText variant="secondary">{t("hours.everyoneHint", { count: crewCount })}</AppText>
      </View>
      <View style={styles.buttons}>
        {COMMON_SHIFT_HOURS.map((hours) => (
          <Touchable
            key={hours}
            aria-label={t("hours.everyoneLabel", { hours })}
            onPress={() => fillColumn(hours)}
            style={styles.button}
          >
            <AppText variant="figure" color="onPrimaryTint" maxFontSizeMultiplier={1.4}>
              {hours}
            </AppText>
          </Touchable>
        ))}
        <Touchable
          aria-label={t("hours.setEveryone")}
          onPress={() => openKeypad(store, { employeeId: null, columnId, field: "total" })}
          style={styles.button}
        >
          <Icon name="keypad-outline" color="onPrimaryTint" />
        </Touchable>
      </View>
    </Card>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius, sizes }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1 },
  buttons: { flexGrow: 10, flexBasis: 4 * sizes.target + 3 * CELL_GAP, flexDirection: "row", gap: CELL_GAP },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.iconSquare,
    backgroundColor: colors.primaryTint,
  },
}));
