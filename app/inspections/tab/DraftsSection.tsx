import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/AppText";
import { ErrorState } from "@/src/components/ErrorState";
import { RowGroup } from "@/src/components/GroupedRow";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { SectionHeader } from "@/src/components/SectionHeader";
import { useLocalQueryWith } from "@/src/hooks/useLocalQuery";
import { listInspectionDrafts } from "@/src/services/inspectionDrafts";

/** The drafts of all sites, so that none is forgotten after a change of site. */
export const DraftsSection = (): ReactElement | null => {
  const { t } = useTranslation("inspections");
  const navigation = useNavigation();
  // Paused under the form, where every keystroke commits to the drafts' tables.
  const query = useLocalQueryWith({ enabled: useIsFocused() }, listInspectionDrafts);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (!query.data?.length) return null;

  return (
    <>
      <SectionHeader title={t("tab.inProgress")} />
      <RowGroup>
        {query.data.map(({ id, tagNumber, answeredCount, itemCount }) => {
          const subtitle = t("tab.answered", { answeredCount, itemCount });
          return (
            <ListRow
              key={id}
              leading={<IconSquare icon="clipboard" tone="primary" />}
              title={tagNumber}
              subtitle={subtitle}
              trailing={
                <AppText variant="action" color="primary">
                  {t("tab.resume")}
                </AppText>
              }
              accessibilityLabel={`${t("tab.resume")} ${tagNumber}, ${subtitle}`}
              onPress={() => navigation.navigate("InspectionForm", { inspectionId: id })}
            />
          );
        })}
      </RowGroup>
    </>
  );
};
