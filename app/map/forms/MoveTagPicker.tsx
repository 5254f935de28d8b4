import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LocationPicker } from "@/app/tags/LocationPicker";
import type { Site } from "@/src/domain/company";
import type { Coordinates, Tag } from "@/src/domain/tag";

import type { TagEditor } from "../useTagEditor";

export type MovedTag = Pick<Tag, "id" | "number" | "lat" | "lng">;

interface MoveTagPickerProps {
  tag: MovedTag;
  site: Site;
  editor: TagEditor;
  onClose: () => void;
}

/** Moves a tag with the crosshair, for hands that cannot drag a pin precisely. */
export const MoveTagPicker = ({ tag, site, editor, onClose }: MoveTagPickerProps): ReactElement => {
  const { t } = useTranslation("map");
  const { number } = tag;

  const handleConfirm = async (location: Coordinates): Promise<void> => {
    if (await editor.saveEdit(tag.id, { location }, t("move.done", { number }))) onClose();
  };

  return (
    <LocationPicker
      site={site}
      title={t("move.title", { number })}
      initialPoint={tag}
      confirmLabel={t("move.confirmHere")}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
