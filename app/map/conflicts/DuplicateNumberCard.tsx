import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useScaffoldTypeName } from "@/app/tags/useScaffoldTypeName";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import { getDistanceM } from "@/src/domain/location";
import type { Tag } from "@/src/domain/tag";
import { useFormatters } from "@/src/hooks/useFormatters";
import { mergeIntoExistingTag, type TagProblem } from "@/src/services/tagConflicts";

import { RenumberTagForm } from "./RenumberTagForm";
import { useResolution } from "./useResolution";

interface DuplicateNumberCardProps {
  tagId: string;
  problem: Extract<TagProblem, { kind: "duplicate" }>;
}

export const DuplicateNumberCard = ({
  tagId,
  problem: { mine, existing },
}: DuplicateNumberCardProps): ReactElement => {
  const { t } = useTranslation("map");
  const { formatNumber } = useFormatters();
  const getTypeName = useScaffoldTypeName();
  const mergeTag = useResolution(mergeIntoExistingTag, tagId);
  const [isRenumbering, setIsRenumbering] = useState(false);
  const distance = formatNumber(Math.round(getDistanceM(mine, existing)));
  const describeTag = (tag: Tag): string =>
    [getTypeName(tag.scaffoldType), tag.size, tag.description].filter(Boolean).join(" · ");

  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<IconSquare icon="copy" tone="warning" />}
        title={t("conflict.duplicateTitle", { number: mine.number })}
        subtitle={t("conflict.duplicateSubtitle")}
      />
      <Row>
        <ValueTile label={t("conflict.myTag")} value={describeTag(mine)} />
      </Row>
      <Row>
        <ValueTile label={t("conflict.existingTag", { distance })} value={describeTag(existing)} />
      </Row>
      <Row isWrapping>
        <Button
          variant="tonal"
          size="compact"
          label={t("conflict.renumber")}
          onPress={() => setIsRenumbering(true)}
          style={styles.choice}
        />
        <Button
          variant="tonal"
          size="compact"
          label={t("conflict.useExisting")}
          onPress={mergeTag}
          style={styles.choice}
        />
      </Row>
      {isRenumbering && <RenumberTagForm tag={mine} onClose={() => setIsRenumbering(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
