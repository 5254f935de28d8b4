import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { addCalendarDays } from "@/src/domain/dates";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import {
  repeatLastTimesheet,
  type RepeatOption,
  type RepeatSuggestion,
} from "@/src/services/timesheetTemplates";

interface RepeatCardProps {
  suggestion: RepeatSuggestion;
  today: string;
}

export const RepeatCard = ({ suggestion, today }: RepeatCardProps): ReactElement => {
  const { t } = useTranslation(["timesheets", "common"]);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const toast = useToast();
  const repetition = useCommand(repeatLastTimesheet);
  const { timesheetId, options } = suggestion;
  const hasChoice = options.length > 1;

  const getTitle = ({ date }: RepeatSuggestion): string => {
    if (date >= today) return t("repeat.titleAgain");
    if (date === addCalendarDays(today, -1)) return t("repeat.titleYesterday");
    return t("repeat.title", {
      day: formatDate(date, date > addCalendarDays(today, -7) ? "weekday" : "monthDay"),
    });
  };

  const openDraft = (draftId: string): void =>
    navigation.navigate("TimesheetWizard", { timesheetId: draftId });

  const renderOption = ({ kind, date, draftId }: RepeatOption): ReactElement => {
    if (draftId !== null) {
      return (
        <Button
          key={kind}
          variant="tonal"
          icon="create-outline"
          label={t(`repeat.continueDraft.${kind}`)}
          onPress={() => openDraft(draftId)}
          style={styles.option}
        />
      );
    }
    const action = t("repeat.action");
    const day = t(`repeat.options.${kind}`);
    return (
      <Button
        key={kind}
        variant="tonal"
        icon={kind === "today" ? "repeat" : "moon-outline"}
        label={hasChoice ? day : action}
        accessibilityLabel={hasChoice ? `${action}: ${day}` : action}
        isLoading={repetition.isPending && repetition.variables.date === date}
        isDisabled={repetition.isPending && repetition.variables.date !== date}
        onPress={() =>
          repetition.mutate({ timesheetId, date }, { onSuccess: openDraft, onError: toast.showError })
        }
        style={styles.option}
      />
    );
  };

  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="people" />}
        title={getTitle(suggestion)}
        subtitle={`${suggestion.jobName} · ${t("common:units.people", { count: suggestion.crewCount })}`}
      />
      {options.map(
        ({ kind, hasSheetForCrew, draftId }) =>
          hasSheetForCrew &&
          draftId === null && (
            <Pill key={kind} icon="information-circle" tone="neutral" label={t(`repeat.hasSheet.${kind}`)} />
          ),
      )}
      {hasChoice && (
        <AppText variant="label" color="textSecondary">
          {t("repeat.prompt")}
        </AppText>
      )}
      <Row isWrapping>{options.map(renderOption)}</Row>
    </Card>
  );
};

const styles = StyleSheet.create({ option: { flexGrow: 1, maxWidth: "100%" } });
