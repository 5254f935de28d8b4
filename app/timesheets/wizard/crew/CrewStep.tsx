import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/src/components/AppText";
import { Avatar } from "@/src/components/Avatar";
import { CheckboxMark } from "@/src/components/Checkbox";
import { Chip } from "@/src/components/Chip";
import { EmptyState } from "@/src/components/EmptyState";
import { GroupedRow } from "@/src/components/GroupedRow";
import { ListRow } from "@/src/components/ListRow";
import { QueryBoundary } from "@/src/components/QueryBoundary";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { SearchField } from "@/src/components/SearchField";
import { SectionHeader } from "@/src/components/SectionHeader";
import { type CrewCandidate, type CrewScope, listCrewCandidates } from "@/src/domain/crewCandidates";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { listEmployees, listJobs } from "@/src/services/reference";
import { spacing } from "@/src/theme/scales";
import { joinParts } from "@/src/utils/joinParts";

import { SheetNotices } from "../SheetNotices";
import { StepFooter } from "../StepFooter";
import { useStepNavigation } from "../useStepNavigation";
import { useWizard } from "../wizardContext";
import { WizardHeader } from "../WizardHeader";
import { CopyCrewCard } from "./CopyCrewCard";
import { useCrewEditing } from "./useCrewEditing";

const CrewFooter = (): ReactElement => {
  const { t } = useTranslation(["wizard", "common"]);
  const { openStep } = useStepNavigation();
  const crewCount = useWizard((wizard) => wizard.content.crew.length);
  return (
    <StepFooter
      summary={
        <AppText variant={crewCount === 0 ? "secondary" : "bodyStrong"} aria-live="polite">
          {crewCount === 0 ? t("crew.required") : t("common:units.people", { count: crewCount })}
        </AppText>
      }
      next={{ label: t("next.hours"), isDisabled: crewCount === 0, onPress: () => openStep("hours") }}
    />
  );
};

export const CrewStep = (): ReactElement => {
  const { t } = useTranslation(["wizard", "common"]);
  const { addMembers, removeMembers } = useCrewEditing();
  const jobId = useWizard((wizard) => wizard.content.jobId);
  const crew = useWizard((wizard) => wizard.content.crew);
  const [scope, setScope] = useState<CrewScope>("roster");
  const [searchText, setSearchText] = useState("");
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The header shrinks during a search, or the keyboard would cover every match.
  const isSearching = isKeyboardVisible || searchText !== "";
  const employeesQuery = useLocalQuery(listEmployees);
  const jobsQuery = useLocalQuery(listJobs);
  const rosterIds = jobsQuery.data?.find((job) => job.id === jobId)?.employeeIds ?? [];
  const employees = jobsQuery.data && employeesQuery.data;
  const candidates = employees ? listCrewCandidates({ employees, rosterIds, crew, scope, searchText }) : [];
  const isAllSelected = candidates.every((candidate) => candidate.isSelected);
  const members = candidates.map((candidate) => candidate.member);

  const selectAllAction = isAllSelected
    ? { label: t("crew.clearAll"), onPress: () => removeMembers(members) }
    : { label: t("crew.selectAll"), onPress: () => addMembers(members) };

  const header = (
    <View style={styles.header}>
      {!isSearching && (
        <>
          <SheetNotices />
          <AppText role="heading" variant="heading">
            {t("crew.heading")}
          </AppText>
          <CopyCrewCard />
        </>
      )}
      <Row isWrapping>
        <Chip label={t("crew.roster")} isSelected={scope === "roster"} onPress={() => setScope("roster")} />
        <Chip
          label={t("crew.someoneElse")}
          trailingIcon="person-add-outline"
          isSelected={scope === "company"}
          onPress={() => setScope("company")}
        />
      </Row>
      <SearchField label={t(`crew.search.${scope}`)} value={searchText} onChangeText={setSearchText} />
      {candidates.length > 0 && !isKeyboardVisible && (
        <SectionHeader
          title={t(`crew.section.${scope}`)}
          count={candidates.length}
          action={scope === "roster" ? selectAllAction : undefined}
          style={styles.sectionHeader}
        />
      )}
    </View>
  );

  const emptyState = (
    <QueryBoundary<unknown> query={jobsQuery.data ? employeesQuery : jobsQuery}>
      {() => (
        <EmptyState
          icon={searchText ? "search-outline" : "people-outline"}
          title={searchText ? t("crew.noMatch") : t("crew.empty")}
          message={t(`crew.emptyMessage.${scope}`)}
          action={
            scope === "roster"
              ? { label: t("crew.search.company"), variant: "tonal", onPress: () => setScope("company") }
              : undefined
          }
        />
      )}
    </QueryBoundary>
  );

  const renderCandidate = ({ item, index }: { item: CrewCandidate; index: number }): ReactElement => {
    const { member, isSelected, note } = item;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === candidates.length - 1}>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={joinParts([member.trade, note ? t(`crew.notes.${note}`) : member.employeeNumber])}
          trailing={<CheckboxMark isChecked={isSelected} />}
          isChecked={isSelected}
          onPress={() => (isSelected ? removeMembers([member]) : addMembers([member]))}
        />
      </GroupedRow>
    );
  };

  return (
    <Screen isScrollable={false} header={<WizardHeader />} footer={<CrewFooter />}>
      <FlashList
        data={candidates}
        keyExtractor={(candidate) => candidate.member.employeeId}
        renderItem={renderCandidate}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: { marginTop: 0 },
});
