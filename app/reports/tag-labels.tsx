import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { useTagList } from "@/app/tags/useTagQueries";
import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { CheckboxMark } from "@/src/components/Checkbox";
import { EmptyState } from "@/src/components/EmptyState";
import { GroupedRow } from "@/src/components/GroupedRow";
import { ListRow } from "@/src/components/ListRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Screen } from "@/src/components/Screen";
import { ScreenHeader } from "@/src/components/ScreenHeader";
import { SearchField } from "@/src/components/SearchField";
import { SectionHeader } from "@/src/components/SectionHeader";
import { LABELS_PER_PAGE_COUNT } from "@/src/exports/tagLabelsPdf";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { listSites } from "@/src/services/reference";
import {
  createTagLabelsPdf,
  getLabelCountRefusal,
  TAG_LABEL_MAX_COUNT,
} from "@/src/services/reports/pdfFiles";
import { spacing } from "@/src/theme/scales";

import { useSharePdf } from "./useSharePdf";

export const TagLabelsScreen = ({ navigation, route }: RootScreenProps<"TagLabels">): ReactElement => {
  const { siteId, tagIds: initialIds = [] } = route.params;
  const { t } = useTranslation(["reports", "common"]);
  const getReasonText = useReasonText();
  const [search, setSearch] = useState("");
  const [limit, setLimit] = useState(TAG_LABEL_MAX_COUNT);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const site = useLocalQuery(listSites).data?.find(({ id }) => id === siteId);
  const tagsQuery = useTagList({ siteId, search, limit });
  const { sharePdf, isSharing } = useSharePdf((account, language) =>
    createTagLabelsPdf(account, language, { siteId, tagIds: selectedIds }),
  );
  const listedIds = tagsQuery.data?.map(({ id }) => id) ?? [];
  const selectedCount = selectedIds.length;
  const refusal = getLabelCountRefusal(selectedCount);

  const isPreselected = ({ id }: { id: string }): boolean => initialIds.includes(id);

  const toggleTag = (tagId: string): void =>
    setSelectedIds((ids) => (ids.includes(tagId) ? ids.filter((id) => id !== tagId) : [...ids, tagId]));

  const hasUnselectedTags = listedIds.some((id) => !selectedIds.includes(id));
  const selectionAction =
    hasUnselectedTags && selectedCount < TAG_LABEL_MAX_COUNT
      ? {
          label: t(listedIds.length < TAG_LABEL_MAX_COUNT ? "labels.selectAll" : "labels.selectFirst", {
            count: TAG_LABEL_MAX_COUNT,
          }),
          onPress: () =>
            setSelectedIds([...new Set([...selectedIds, ...listedIds])].slice(0, TAG_LABEL_MAX_COUNT)),
        }
      : { label: t("labels.clear"), onPress: () => setSelectedIds([]) };

  const header = (
    <>
      <ScreenHeader title={t("labels.title")} subtitle={site?.name} onBack={() => navigation.goBack()} />
      <SearchField label={t("labels.search")} value={search} onChangeText={setSearch} />
      {listedIds.length > 0 && (
        <SectionHeader title={t("labels.selected", { count: selectedCount })} action={selectionAction} />
      )}
    </>
  );
  const footer = (
    <>
      {(refusal !== null || selectedCount === 0) && (
        <AppText variant="secondary" align="center">
          {refusal ? getReasonText(refusal) : t("labels.hint", { count: LABELS_PER_PAGE_COUNT })}
        </AppText>
      )}
      <Button
        icon="qr-code-outline"
        label={selectedCount === 0 ? t("labels.shareNothing") : t("labels.share", { count: selectedCount })}
        isDisabled={refusal !== null || selectedCount === 0}
        isLoading={isSharing}
        onPress={sharePdf}
      />
    </>
  );
  const emptyState = search ? (
    <EmptyState
      icon="search-outline"
      title={t("labels.noMatchTitle")}
      message={t("labels.noMatchMessage")}
      action={{ label: t("common:actions.clearSearch"), variant: "tonal", onPress: () => setSearch("") }}
    />
  ) : (
    <EmptyState icon="pricetag-outline" title={t("labels.emptyTitle")} message={t("labels.emptyMessage")} />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryBoundary query={tagsQuery} skeletonStyle={styles.content}>
        {(tags) => (
          <FlashList
            data={[...tags.filter(isPreselected), ...tags.filter((tag) => !isPreselected(tag))]}
            keyExtractor={(tag) => tag.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => tags.length === limit && setLimit(limit + TAG_LABEL_MAX_COUNT)}
            renderItem={({ item: tag, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === tags.length - 1}>
                <ListRow
                  title={tag.number}
                  subtitle={tag.description}
                  leading={<CheckboxMark isChecked={selectedIds.includes(tag.id)} />}
                  isChecked={selectedIds.includes(tag.id)}
                  onPress={() => toggleTag(tag.id)}
                />
              </GroupedRow>
            )}
            ListEmptyComponent={emptyState}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
