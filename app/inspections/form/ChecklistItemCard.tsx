import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/AppText";
import { Card } from "@/src/components/Card";
import { IconButton } from "@/src/components/IconButton";
import { Notice } from "@/src/components/Notice";
import { Pill } from "@/src/components/Pill";
import { TextField } from "@/src/components/TextField";
import { getLocalizedText } from "@/src/domain/checklist";
import type { Answer } from "@/src/domain/inspection";
import { LIMITS } from "@/src/domain/limits";
import { useLocale } from "@/src/hooks/useLocale";
import { createStyleFactory, useStyles } from "@/src/theme/useStyles";

import { PhotoStrip } from "../photos/PhotoStrip";
import { AnswerButtons } from "./AnswerButtons";
import type { FormItem, FormStore } from "./formStore";
import { useItemPhotos } from "./useItemPhotos";

interface ChecklistItemCardProps {
  store: FormStore;
  itemIndex: number;
  onAnswer: (item: FormItem, answer: Answer) => void;
  onNoteFocus: (itemIndex: number) => void;
}

export const ChecklistItemCard = ({
  store,
  itemIndex,
  onAnswer,
  onNoteFocus,
}: ChecklistItemCardProps): ReactElement | null => {
  const { t } = useTranslation("inspections");
  const styles = useStyles(getStyles);
  const locale = useLocale();
  const item = useStore(store, ({ items }) => items[itemIndex]);
  const previousFailures = useStore(store, ({ draft }) => draft.previousFailures);
  const isHighlighted = useStore(
    store,
    ({ items, areBlanksHighlighted }) => areBlanksHighlighted && items[itemIndex]?.answer === null,
  );
  const { addPhotos, removePhoto, busyItemId } = useItemPhotos(store);
  // The list recycles cards, so this state names its item.
  const [autoFocusItemId, setAutoFocusItemId] = useState<string | null>(null);
  if (!item) return null;

  const text = getLocalizedText(item.text, locale);
  const hint = getLocalizedText(item.hint, locale);
  const isFailed = item.answer === "fail";
  const isNoteShown = isFailed || item.isNoteOpen;
  const arePhotosShown = isFailed || item.photoIds.length > 0 || busyItemId === item.id;
  const previousNote = previousFailures
    .flatMap(({ failedItems }) => failedItems)
    .find(({ itemId }) => itemId === item.id)?.note;

  const openNote = (): void => {
    setAutoFocusItemId(item.id);
    store.openNote(item.id);
  };

  return (
    <Card style={[styles.card, isFailed && styles.failed, isHighlighted && styles.highlighted]}>
      {isHighlighted && (
        <View accessible role="alert" aria-label={`${t("form.needsAnswer")}: ${text}`}>
          <Pill tone="warning" icon="alert-circle" label={t("form.needsAnswer")} />
        </View>
      )}
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="rowTitle">{text}</AppText>
          {hint !== "" && <AppText variant="secondary">{hint}</AppText>}
          {item.reference !== "" && (
            <AppText variant="secondary" style={styles.reference}>
              {item.reference}
            </AppText>
          )}
        </View>
        <View style={!(isNoteShown && arePhotosShown) && styles.tools}>
          {!isNoteShown && (
            <IconButton
              variant="plain"
              icon="create-outline"
              label={t("form.addNote", { item: text })}
              onPress={openNote}
            />
          )}
          {!arePhotosShown && (
            <IconButton
              variant="plain"
              icon="camera-outline"
              label={t("photos.addTo", { item: text })}
              onPress={() => addPhotos(item)}
            />
          )}
        </View>
      </View>
      {item.hasFailedBefore && (
        <Notice
          tone="warning"
          icon="time"
          title={previousNote ? t("form.failedBefore") : undefined}
          message={previousNote || t("form.failedBefore")}
        />
      )}
      <AnswerButtons itemText={text} value={item.answer} onChange={(answer) => onAnswer(item, answer)} />
      {isNoteShown && (
        <TextField
          key={item.id}
          label={t("form.noteFor", { item: text })}
          isLabelHidden
          placeholder={t(isFailed ? "form.failNotePlaceholder" : "form.notePlaceholder")}
          multiline
          autoFocus={autoFocusItemId === item.id}
          maxLength={LIMITS.commentLength}
          hasCounter={item.note.length >= LIMITS.commentLength}
          value={item.note}
          onChangeText={(note) => store.setNote(item.id, note)}
          onFocus={() => onNoteFocus(itemIndex)}
          onBlur={() => setAutoFocusItemId(null)}
        />
      )}
      {arePhotosShown && (
        <PhotoStrip
          itemText={text}
          photoIds={item.photoIds}
          isAdding={busyItemId === item.id}
          onAdd={() => addPhotos(item)}
          onRemove={(photoId) => removePhoto(item, photoId)}
        />
      )}
    </Card>
  );
};

const getStyles = createStyleFactory(({ colors, spacing, typography }) => ({
  card: { marginBottom: spacing.md },
  failed: { borderColor: colors.danger },
  highlighted: { borderColor: colors.warning, boxShadow: `0 0 0 2px ${colors.warning}` },
  header: { flexDirection: "row", alignItems: "flex-start" },
  text: { flex: 1 },
  reference: { fontSize: typography.caption.fontSize },
  tools: { flexDirection: "row", marginRight: -spacing.md, marginVertical: -spacing.xs },
}));
