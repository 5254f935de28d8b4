import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Row } from "@/src/components/Row";
import { StatusPill } from "@/src/components/StatusPill";
import { useIsLargeText } from "@/src/theme/useIsLargeText";

import { countAnswers, type FormStore } from "./formStore";

interface ChecklistFooterProps {
  store: FormStore;
  onContinue: () => void;
}

export const ChecklistFooter = ({ store, onContinue }: ChecklistFooterProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const failedCount = useStore(store, ({ items }) => countAnswers(items, "fail"));
  const blankCount = useStore(store, ({ items }) => countAnswers(items, null));
  const isLargeText = useIsLargeText();
  return (
    <Row isWrapping style={styles.row}>
      <View style={styles.summary}>
        {failedCount > 0 && <StatusPill status="fail" label={t("failedCount", { count: failedCount })} />}
        <AppText variant="secondary">
          {blankCount > 0 ? t("form.blankCount", { count: blankCount }) : t("form.allAnswered")}
        </AppText>
      </View>
      <Button
        label={t("form.continue")}
        trailingIcon="arrow-forward"
        onPress={onContinue}
        style={isLargeText && styles.fullWidth}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "center" },
  summary: { flexGrow: 1, gap: 2 },
  fullWidth: { width: "100%" },
});
