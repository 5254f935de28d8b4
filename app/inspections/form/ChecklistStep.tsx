import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { Screen } from "@/src/components/Screen";
import { getLocalizedText } from "@/src/domain/checklist";
import { areAllItemsNotApplicable } from "@/src/domain/inspectionDraft";
import { useLocale } from "@/src/hooks/useLocale";
import { useDependencies } from "@/src/hooks/useRuntime";
import { spacing } from "@/src/theme/scales";

import { ChecklistFooter } from "./ChecklistFooter";
import { ChecklistItemCard } from "./ChecklistItemCard";
import { ChecklistNotices } from "./ChecklistNotices";
import { type ChecklistRow, createChecklistRows, findRowIndex } from "./checklistRows";
import { ChecklistSectionHeader } from "./ChecklistSectionHeader";
import { FormHeader } from "./FormHeader";
import type { FormStore } from "./formStore";
import { useAnswerHandler } from "./useAnswerHandler";

interface ChecklistStepProps {
  store: FormStore;
  onClose: () => void;
  onDiscard: () => void;
  onRestart: () => void;
  onComplete: () => void;
}

/** It subscribes to no input itself: each row, the header and the footer select their own part of `store`. */
export const ChecklistStep = ({
  store,
  onClose,
  onDiscard,
  onRestart,
  onComplete,
}: ChecklistStepProps): ReactElement => {
  const { t } = useTranslation(["inspections", "common"]);
  const { system } = useDependencies();
  const locale = useLocale();
  const confirm = useConfirm();
  const isMotionReduced = useReducedMotion();
  const handleAnswer = useAnswerHandler(store);
  const { draft } = store.getInitialState();
  const [rows] = useState(() => createChecklistRows(draft.items));
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  const focusedRowIndexRef = useRef<number | null>(null);

  // The keyboard shortens the list, which can leave the focused note below its edge.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const index = focusedRowIndexRef.current;
      if (index !== null)
        void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: !isMotionReduced });
    });
    return () => subscription.remove();
  }, [isMotionReduced]);

  const handleNoteFocus = (itemIndex: number): void => {
    focusedRowIndexRef.current = findRowIndex(rows, itemIndex);
  };

  const handleContinue = async (): Promise<void> => {
    Keyboard.dismiss();
    const { items } = store.getState();
    const blankIndex = items.findIndex(({ answer }) => answer === null);
    const blankItem = items[blankIndex];
    if (blankItem) {
      const itemText = getLocalizedText(blankItem.text, locale);
      AccessibilityInfo.announceForAccessibility(`${t("form.needsAnswer")}: ${itemText}`);
      store.highlightBlanks();
      system.playHaptic("warning");
      const index = findRowIndex(rows, blankIndex);
      return listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: !isMotionReduced });
    }
    const canContinue =
      !areAllItemsNotApplicable(items) ||
      (await confirm({
        icon: "help-circle",
        title: t("form.allNotApplicable.title"),
        message: t("form.allNotApplicable.message"),
        confirmLabel: t("common:actions.continue"),
        cancelLabel: t("form.allNotApplicable.cancel"),
      }));
    if (canContinue) onComplete();
  };

  const renderRow = ({ item: row }: { item: ChecklistRow }): ReactElement =>
    row.kind === "section" ? (
      <ChecklistSectionHeader store={store} section={row} />
    ) : (
      <ChecklistItemCard
        store={store}
        itemIndex={row.itemIndex}
        onAnswer={handleAnswer}
        onNoteFocus={handleNoteFocus}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={<FormHeader store={store} onClose={onClose} />}
      footer={<ChecklistFooter store={store} onContinue={handleContinue} />}
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={<ChecklistNotices store={store} onRestart={onRestart} />}
        ListFooterComponent={
          <Button variant="text" icon="trash-outline" label={t("form.discard.action")} onPress={onDiscard} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
