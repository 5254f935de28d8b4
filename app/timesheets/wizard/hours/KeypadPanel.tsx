import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/components/AppText";
import { IconButton } from "@/src/components/IconButton";
import { TextField } from "@/src/components/TextField";
import type { SplitContext } from "@/src/domain/timesheetHours";
import { useReasonText } from "@/src/hooks/useReasonText";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";
import { joinParts } from "@/src/utils/joinParts";

import { getShortColumnLabel } from "../columnLabels";
import { useWizard, useWizardSession } from "../wizardContext";
import { getSelectedColumn, type KeypadTarget, openKeypad } from "../wizardStore";
import { CELL_GAP } from "./gridMetrics";
import { Keypad, type KeypadAction } from "./Keypad";
import { MAX_KEYPAD_TEXT_LENGTH } from "./keypadText";
import { useKeypadForm } from "./useKeypadForm";
import { useKeypadLayout } from "./useKeypadLayout";

interface KeypadEntryProps {
  target: KeypadTarget;
  splitContext: SplitContext;
}

const KeypadEntry = ({ target, splitContext }: KeypadEntryProps): ReactElement => {
  const styles = useStyles(getStyles);
  const { t } = useTranslation(["wizard", "common"]);
  const getReasonText = useReasonText();
  const { store } = useWizardSession();
  const form = useKeypadForm(target, splitContext);
  const crew = useWizard((wizard) => wizard.content.crew);
  const columns = useWizard((wizard) => wizard.content.columns);
  const column = useWizard(getSelectedColumn);
  const rowIndex = crew.findIndex((member) => member.employeeId === target.employeeId);
  const nextMember = crew[rowIndex + 1];
  const isTotal = target.field === "total";
  const fieldName = target.field === "total" ? t("keypad.total") : t(`common:hourTypes.${target.field}`);
  const closeKeypad = (): void => store.setState({ keypadTarget: null });

  const getMainAction = (): KeypadAction => {
    if (target.employeeId === null) {
      return {
        label: t("keypad.apply"),
        accessibilityLabel: t("keypad.applyLabel"),
        onPress: form.applyToEveryone,
      };
    }
    if (!nextMember) return { label: t("common:actions.done"), onPress: closeKeypad };
    return {
      label: t("keypad.next"),
      accessibilityLabel: t("keypad.nextLabel"),
      onPress: () => openKeypad(store, { ...target, employeeId: nextMember.employeeId }),
    };
  };
  const mainAction = getMainAction();
  const modeAction =
    target.employeeId === null
      ? null
      : {
          label: isTotal ? t("common:hourTypes.regular") : t("keypad.total"),
          accessibilityLabel: isTotal ? t("keypad.regularLabel") : t("keypad.totalLabel"),
          onPress: () => openKeypad(store, { ...target, field: isTotal ? "regular" : "total" }),
        };

  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {crew[rowIndex]?.name ?? t("hours.everyone")}
          </AppText>
          <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {joinParts([fieldName, column && getShortColumnLabel(column, columns)])}
          </AppText>
        </View>
        {/* The field takes a hardware keyboard and pasted text. The keys below replace the soft keyboard. */}
        <TextField
          label={t("keypad.field")}
          isLabelHidden
          variant="quiet"
          value={form.text}
          onChangeText={form.changeText}
          onSubmitEditing={mainAction.onPress}
          placeholder="0"
          maxLength={MAX_KEYPAD_TEXT_LENGTH}
          showSoftInputOnFocus={false}
          submitBehavior="submit"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus={form.isTextSelected}
          maxFontSizeMultiplier={1.3}
          style={styles.field}
        />
        <IconButton icon="chevron-down" label={t("keypad.close")} onPress={closeKeypad} />
      </View>
      {/* One person's error shows on their row. */}
      {form.error && target.employeeId === null && (
        <AppText role="alert" variant="label" color="danger">
          {getReasonText(form.error)}
        </AppText>
      )}
      <Keypad
        onKey={form.pressKey}
        onDelete={form.pressDelete}
        modeAction={modeAction}
        mainAction={mainAction}
      />
    </>
  );
};

/** Takes its room from the grid instead of covering it. */
export const KeypadPanel = ({ splitContext }: { splitContext: SplitContext }): ReactElement | null => {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const { isAtSide, replacesFooter } = useKeypadLayout();
  const target = useWizard((wizard) => wizard.keypadTarget);
  if (!target) return null;

  return (
    <View
      style={[
        isAtSide ? styles.sidePanel : styles.bottomPanel,
        replacesFooter && { paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView bounces={false} keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <KeypadEntry
          key={`${target.employeeId}/${target.columnId}/${target.field}`}
          target={target}
          splitContext={splitContext}
        />
      </ScrollView>
    </View>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, radius }) => ({
  bottomPanel: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  sidePanel: {
    width: 340,
    maxHeight: "100%",
    alignSelf: "flex-start",
    marginRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: {
    width: "100%",
    maxWidth: 520,
    alignSelf: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: { flexDirection: "row", alignItems: "center", gap: CELL_GAP },
  title: { flex: 1 },
  field: { width: 80 },
}));
