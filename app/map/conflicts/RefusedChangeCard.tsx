import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { useAccount } from "@/src/hooks/useAccount";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { discardRefusedTagChange, type TagProblem } from "@/src/services/tagConflicts";
import { listUnsentItems, retryUnsentItem } from "@/src/services/unsentItems";

import { useResolution } from "./useResolution";

interface RefusedChangeCardProps {
  tagId: string;
  problem: Extract<TagProblem, { kind: "refused" }>;
}

export const RefusedChangeCard = ({ tagId, problem }: RefusedChangeCardProps): ReactElement | null => {
  const { t } = useTranslation(["map", "common"]);
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const getReasonText = useReasonText();
  const discardChange = useResolution(discardRefusedTagChange, tagId);
  const { data: items } = useLocalQuery(listUnsentItems);
  const item = items?.find(({ id }) => id === problem.entryId);
  if (!item) return null;
  const number = item.label;

  const handleDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t("conflict.discardTitle"),
      message: t("conflict.discardMessage", { number }),
      confirmLabel: t("common:actions.discard"),
      isDestructive: true,
    });
    if (isConfirmed) discardChange();
  };

  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="pricetag" tone="danger" />}
        title={t("conflict.refusedTitle", { number })}
        subtitle={getReasonText(problem.reason)}
      />
      <Row isWrapping>
        <Button
          variant="tonal"
          size="compact"
          label={t("common:actions.retry")}
          onPress={() => retryUnsentItem(account, item).catch(toast.showError)}
          style={styles.choice}
        />
        <Button
          variant="dangerTonal"
          size="compact"
          label={t("conflict.discard")}
          onPress={handleDiscard}
          style={styles.choice}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
