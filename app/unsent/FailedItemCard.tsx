import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useReasonText } from "@/src/hooks/useReasonText";
import { discardMissingPhoto } from "@/src/services/photos";
import {
  dismissRefusedReview,
  reopenRefusedTimesheet,
  retryUnsentItem,
  type UnsentItem,
} from "@/src/services/unsentItems";

import { ENTITY_ICONS, getItemTitle, hasConnectionError } from "./itemText";

/** The first action is the most likely one. */
const useItemActions = (item: UnsentItem, title: string): ButtonProps[] => {
  const { t } = useTranslation(["sync", "common"]);
  const navigation = useNavigation();
  const onError = useToast().showError;
  const retry = useCommand(retryUnsentItem);
  const reopen = useCommand(reopenRefusedTimesheet);
  const dismiss = useCommand(dismissRefusedReview);
  const discardPhoto = useCommand(discardMissingPhoto);

  const createAction = (label: string, onPress: () => void): ButtonProps => ({
    label,
    accessibilityLabel: `${label}, ${title}`,
    onPress,
  });
  const retryAction = createAction(t("common:actions.retry"), () => retry.mutate(item, { onError }));
  if (item.lastError?.code === "photoMissing") {
    return [createAction(t("dismiss"), () => discardPhoto.mutate(item.entityId, { onError }))];
  }
  const timesheetId = item.entityId;
  if (item.outcome !== "refused" || item.op === "delete") return [retryAction];

  if (item.entity === "timesheet") {
    // The commit can unmount this card, and callbacks given to `mutate` do not run after that.
    const openWizard = (): Promise<void> =>
      reopen
        .mutateAsync(timesheetId)
        .then(() => navigation.navigate("TimesheetWizard", { timesheetId }), onError);
    return [createAction(t("openAndFix"), openWizard), retryAction];
  }
  if (item.entity === "review") {
    return [
      createAction(t("openSheet"), () => navigation.navigate("ApprovalDetail", { timesheetId })),
      createAction(t("dismiss"), () => dismiss.mutate(timesheetId, { onError })),
    ];
  }
  return [retryAction];
};

export const FailedItemCard = ({ item }: { item: UnsentItem }): ReactElement => {
  const { t } = useTranslation("sync");
  const getReasonText = useReasonText();
  const title = getItemTitle(t, useFormatters(), item);
  const actions = useItemActions(item, title);
  const isUnanswered = hasConnectionError(item);

  const buttons = actions.map((action) => (
    <Button
      key={action.label}
      variant="tonal"
      size="compact"
      {...action}
      style={!isUnanswered && styles.button}
    />
  ));
  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon={ENTITY_ICONS[item.entity]} tone="danger" />}
        title={title}
        subtitle={isUnanswered ? t("noAnswer", { count: item.attempts }) : getReasonText(item.lastError)}
        trailing={isUnanswered && buttons}
      />
      {!isUnanswered && <Row>{buttons}</Row>}
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
