import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";

interface DragPromptProps {
  tagNumber: string;
  onUseCrosshair: () => void;
  onCancel: () => void;
}

export const DragPrompt = ({ tagNumber, onUseCrosshair, onCancel }: DragPromptProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="move" />}
        title={t("move.title", { number: tagNumber })}
        subtitle={t("move.dragHint")}
      />
      <Row>
        <Button
          variant="outline"
          size="compact"
          label={t("common:actions.cancel")}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t("move.useCrosshair")}
          onPress={onUseCrosshair}
          style={styles.button}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
