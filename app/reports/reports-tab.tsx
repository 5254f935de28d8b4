import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TabScreen } from "@/app/navigation/TabScreen";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { getLocalDate, MINUTE_MS } from "@/src/domain/dates";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { getDefaultPreset } from "@/src/services/reports/reports";
import { spacing } from "@/src/theme/scales";

import { ReportBrowser } from "./ReportBrowser";
import { useFreshness } from "./useFreshness";

export const ReportsTab = (): ReactElement => {
  const { t } = useTranslation("reports");
  const today = getLocalDate(useNow(MINUTE_MS));
  const presetQuery = useLocalQueryWith({ keepPreviousData: true }, getDefaultPreset, today);
  return (
    <TabScreen title={t("title")} subtitle={useFreshness().text}>
      <QueryBoundary query={presetQuery} skeletonStyle={styles.skeleton}>
        {(defaultPreset) => <ReportBrowser defaultPreset={defaultPreset} today={today} />}
      </QueryBoundary>
    </TabScreen>
  );
};

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
