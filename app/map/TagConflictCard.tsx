import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useScaffoldTypeName } from "@/app/tags/useScaffoldTypeName";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { ErrorState } from "@/src/components/ErrorState";
import { IconSquare } from "@/src/components/IconSquare";
import { ListRow } from "@/src/components/ListRow";
import { Row } from "@/src/components/Row";
import { useToast } from "@/src/components/useToast";
import { ValueTile } from "@/src/components/ValueTile";
import { MINUTE_MS } from "@/src/domain/dates";
import { getDistanceM } from "@/src/domain/location";
import type { Tag } from "@/src/domain/tag";
import { formatTagField } from "@/src/domain/tagChanges";
import { useAccount } from "@/src/hooks/useAccount";
import { useCommand } from "@/src/hooks/useCommand";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useNow } from "@/src/hooks/useNow";
import { useReasonText } from "@/src/hooks/useReasonText";
import {
  discardRefusedTagChange,
  getTagProblem,
  keepMyTagVersion,
  keepServerTagVersion,
  mergeIntoExistingTag,
  type TagProblem,
} from "@/src/services/tagConflicts";
import { listUnsentItems, retryUnsentItem } from "@/src/services/unsentItems";
import type { Account } from "@/src/sync/account";
import { capitalize } from "@/src/utils/formatters";

import { RenumberTagForm } from "./RenumberTagForm";
import { useTagValueText } from "./useTagValueText";

type ProblemProps<Kind> = { tagId: string; problem: Extract<TagProblem, { kind: Kind }> };

/** Returns a press handler that runs a resolution command and shows its error. */
const useResolution = (
  command: (account: Account, tagId: string) => Promise<unknown>,
  tagId: string,
): (() => void) => {
  const toast = useToast();
  const mutation = useCommand(command);
  return () => {
    if (!mutation.isPending) mutation.mutate(tagId, { onError: toast.showError });
  };
};

const StaleEditCard = ({ tagId, problem: { mine, theirs, fields } }: ProblemProps<"stale">): ReactElement => {
  const { t } = useTranslation("map");
  const { formatAge } = useFormatters();
  const getValueText = useTagValueText();
  const now = useNow(MINUTE_MS);
  const keepMine = useResolution(keepMyTagVersion, tagId);
  const keepTheirs = useResolution(keepServerTagVersion, tagId);
  const name = theirs.editedByName?.split(" ")[0] ?? t("conflict.office");
  const theirLabel = capitalize(t("conflict.theirs", { name, time: formatAge(theirs.editedAt, now) }));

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

const DuplicateNumberCard = ({
  tagId,
  problem: { mine, existing },
}: ProblemProps<"duplicate">): ReactElement => {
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
        <ValueTile label={t("conflict.existingTag", { distance })} value={describeTag(existing)} />
      </Row>
      <Row>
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

const RefusedChangeCard = ({ tagId, problem }: ProblemProps<"refused">): ReactElement | null => {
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
      <Row>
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

/** Lets the user resolve a tag change that the server did not accept. Renders nothing if there is none. */
export const TagConflictCard = ({ tagId }: { tagId: string }): ReactElement | null => {
  const { data: problem, error, refetch } = useLocalQuery(getTagProblem, tagId);
  switch (problem?.kind) {
    case "stale":
      return <StaleEditCard tagId={tagId} problem={problem} />;
    case "duplicate":
      return <DuplicateNumberCard tagId={tagId} problem={problem} />;
    case "refused":
      return <RefusedChangeCard tagId={tagId} problem={problem} />;
    case undefined:
      return error ? <ErrorState error={error} onRetry={() => refetch()} /> : null;
  }
};

const styles = StyleSheet.create({ choice: { flex: 1 } });
