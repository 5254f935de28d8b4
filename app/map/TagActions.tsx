import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useStartInspection } from "@/app/tags/useStartInspection";
import { Button } from "@/src/components/Button";
import { useConfirm } from "@/src/components/ConfirmProvider";
import { Row } from "@/src/components/Row";
import type { Site } from "@/src/domain/company";
import { isSupervisor } from "@/src/domain/permissions";
import type { Tag, TagSource } from "@/src/domain/tag";
import { useProfile } from "@/src/hooks/useProfile";
import type { IconName } from "@/src/theme/icons";

import { EditTagForm } from "./EditTagForm";
import { MarkFailedForm } from "./MarkFailedForm";
import { MoveTagPicker } from "./MoveTagPicker";
import { canEditTags } from "./tagPermissions";
import { useTagEditor } from "./useTagEditor";

interface TagActionsProps {
  tag: Tag;
  site: Site;
  source: TagSource;
  onChanged?: () => void;
  onShowHistory?: () => void;
}

/** The buttons that the user's roles allow, and the forms that they open. */
export const TagActions = ({
  tag,
  site,
  source,
  onChanged,
  onShowHistory,
}: TagActionsProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const { user } = useProfile();
  const confirm = useConfirm();
  const openInspection = useStartInspection();
  const editor = useTagEditor(source, onChanged);
  const [openForm, setOpenForm] = useState<"edit" | "move" | "fail" | null>(null);
  const closeForm = (): void => setOpenForm(null);
  const { number, isReleased } = tag;
  const canEdit = canEditTags(user, site.id);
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
        <Button label={t("startInspection")} onPress={() => openInspection(tag.id)} />
      )}
      <Row isWrapping>
        {canEdit && renderAction("create-outline", t("common:actions.edit"), () => setOpenForm("edit"))}
        {canManage && !isReleased && renderAction("move", t("move.action"), () => setOpenForm("move"))}
        {canManage &&
          renderAction(
            isReleased ? "arrow-undo-outline" : "archive-outline",
            t(`${releaseKey}.action`),
            toggleRelease,
          )}
        {canEdit &&
          !isReleased &&
          renderAction("close-circle-outline", t("fail.action"), () => setOpenForm("fail"))}
        {onShowHistory && renderAction("time-outline", t("history.title"), onShowHistory)}
      </Row>
      {openForm === "edit" && (
        <EditTagForm
          tag={tag}
          site={site}
          onSave={(edit) => editor.saveEdit(tag.id, edit, t("form.saved", { number }))}
          onClose={closeForm}
        />
      )}
      {openForm === "move" && <MoveTagPicker tag={tag} site={site} editor={editor} onClose={closeForm} />}
      {openForm === "fail" && (
        <MarkFailedForm tag={tag} source={source} onChanged={onChanged} onClose={closeForm} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
