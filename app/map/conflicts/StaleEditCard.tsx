import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import { MINUTE_MS } from "@/src/domain/dates";
import { formatTagField } from "@/src/domain/tagChanges";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useNow } from "@/src/hooks/useNow";
import { keepMyTagVersion, keepServerTagVersion, type TagProblem } from "@/src/services/tagConflicts";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

import { useTagValueText } from "../useTagValueText";
import { useResolution } from "./useResolution";

interface StaleEditCardProps {
  tagId: string;
  problem: Extract<TagProblem, { kind: "stale" }>;
}

export const StaleEditCard = ({
  tagId,
  problem: { mine, theirs, fields },
}: StaleEditCardProps): ReactElement => {
  const { t } = useTranslation("map");
  const { formatAge } = useFormatters();
  const getValueText = useTagValueText();
  const now = useNow(MINUTE_MS);
  const keepMine = useResolution(keepMyTagVersion, tagId);
  const keepTheirs = useResolution(keepServerTagVersion, tagId);
  const name = theirs.editedByName?.split(" ")[0] ?? t("conflict.office");
  const theirLabel = capitalizeFirstLetter(
    t("conflict.theirs", { name, time: formatAge(theirs.editedAt, now) }),
  );

  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="git-compare" tone="warning" />}
        title={t("conflict.staleTitle", { number: mine.number })}
        subtitle={t("conflict.staleSubtitle")}
      />
      {fields.map((field) => (
        <Row key={field}>
          <ValueTile
            label={t(`conflict.mine.${field}`)}
            value={getValueText(field, formatTagField(mine, field))}
          />
          <ValueTile label={theirLabel} value={getValueText(field, formatTagField(theirs, field))} />
        </Row>
      ))}
      <Row>
        <Button
          variant="tonal"
          size="compact"
          label={t("conflict.keepMine")}
          onPress={keepMine}
          style={styles.choice}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t("conflict.keepTheirs", { name })}
          onPress={keepTheirs}
          style={styles.choice}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ choice: { flex: 1 } });
