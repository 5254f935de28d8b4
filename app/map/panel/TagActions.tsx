import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { canEditTags } from "@/app/tags/tagPermissions";
import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { Row } from "@/src/components/Row";
import { isSupervisor } from "@/src/domain/permissions";
import type { Tag, TagSource } from "@/src/domain/tag";
import { useProfile } from "@/src/hooks/useProfile";
import type { IconName } from "@/src/theme/icons";

import type { TagFormRequest } from "../forms/TagChangeForm";
import { useTagEditor } from "../useTagEditor";

interface TagActionsProps {
  tag: Tag;
  source: TagSource;
  onChanged?: () => void;
  onOpenForm: (request: TagFormRequest) => void;
  onShowHistory?: () => void;
}

/** The buttons that the user's roles allow. */
export const TagActions = ({
  tag,
  source,
  onChanged,
  onOpenForm,
  onShowHistory,
}: TagActionsProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const { user } = useProfile();
  const confirm = useConfirm();
  const startInspection = useStartInspection();
  const editor = useTagEditor(source, onChanged);
  const { number, isReleased } = tag;
  const canEdit = canEditTags(user, tag.siteId);
  const canManage = canEdit && isSupervisor(user);
  const releaseKey = isReleased ? "restore" : "release";

  const toggleRelease = async (): Promise<void> => {
    const isConfirmed = await confirm({
      icon: "archive",
      title: t(`${releaseKey}.confirmTitle`, { number }),
      message: t(`${releaseKey}.confirmMessage`),
      confirmLabel: t(`${releaseKey}.confirm`),
      isDestructive: !isReleased,
    });
    if (isConfirmed)
      await editor.saveEdit(tag.id, { isReleased: !isReleased }, t(`${releaseKey}.done`, { number }));
  };

  const renderAction = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Button
      variant="outline"
      size="compact"
      icon={icon}
      label={label}
      onPress={onPress}
      style={styles.action}
    />
  );

  return (
    <>
      {canEdit && !isReleased && source === "map" && (
        <Button label={t("startInspection")} onPress={() => startInspection(tag.id)} />
      )}
      <Row isWrapping>
        {canEdit &&
          renderAction("create-outline", t("common:actions.edit"), () => onOpenForm({ kind: "edit", tag }))}
        {canManage &&
          !isReleased &&
          renderAction("move", t("move.action"), () => onOpenForm({ kind: "move", tag }))}
        {canManage &&
          renderAction(
            isReleased ? "arrow-undo-outline" : "archive-outline",
            t(`${releaseKey}.action`),
            toggleRelease,
          )}
        {canEdit &&
          !isReleased &&
          renderAction("close-circle-outline", t("fail.action"), () => onOpenForm({ kind: "fail", tag }))}
        {onShowHistory && renderAction("time-outline", t("history.title"), onShowHistory)}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
