import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { SectionHeader } from "@/src/components/SectionHeader";
import { getLocalizedText } from "@/src/domain/checklist";
import { listBulkPassItemIds } from "@/src/domain/inspectionDraft";
import { useLocale } from "@/src/hooks/useLocale";
import { useDependencies } from "@/src/hooks/useRuntime";
import { sizes } from "@/src/theme/scales";

import type { SectionRow } from "./checklistRows";
import type { FormStore } from "./formStore";

interface ChecklistSectionHeaderProps {
  store: FormStore;
  section: SectionRow;
}

export const ChecklistSectionHeader = ({ store, section }: ChecklistSectionHeaderProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const { system } = useDependencies();
  const title = getLocalizedText(section.title, useLocale());
  const canPassRemaining = useStore(store, ({ items }) =>
    listBulkPassItemIds(items).some((id) => section.itemIds.includes(id)),
  );

  const action = {
    label: t("form.passRest"),
    accessibilityLabel: `${t("form.passRest")}: ${title}`,
    onPress: (): void => {
      store.passRemaining(section.itemIds);
      system.playHaptic("selection");
    },
  };
  return (
    <SectionHeader
      isInList
      title={title}
      action={canPassRemaining ? action : undefined}
      style={styles.header}
    />
  );
};

// The height is the same with and without the action, so that the list does not shift under the finger.
const styles = StyleSheet.create({ header: { minHeight: sizes.target } });
