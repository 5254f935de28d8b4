import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/app/tags/FormSheet";
import { TagFormFields, type TagFormValues } from "@/app/tags/TagFormFields";
import { getMoveRefusal } from "@/app/tags/tagPermissions";
import { Button } from "@/src/components/Button";
import type { Site } from "@/src/domain/company";
import type { Tag } from "@/src/domain/tag";
import { reduceEdit } from "@/src/domain/tagChanges";
import { useProfile } from "@/src/hooks/useProfile";

import type { TagEditor } from "../useTagEditor";

interface EditTagFormProps {
  /** Only fields that differ from it are saved, so a field that someone else changes meanwhile is not reverted. */
  tag: Tag;
  site: Site;
  editor: TagEditor;
  onClose: () => void;
}

export const EditTagForm = ({ tag, site, editor, onClose }: EditTagFormProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const { user } = useProfile();
  const { number, scaffoldType, size, description, lat, lng } = tag;
  const { control, handleSubmit } = useForm<TagFormValues>({
    defaultValues: { number, scaffoldType, size, description, location: { lat, lng } },
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit(async (values) => {
    const edit = reduceEdit(tag, { ...values, location: values.location ?? undefined });
    if (await editor.saveEdit(tag.id, edit, t("form.saved", { number }))) onClose();
  });

  return (
    <FormSheet
      title={t("form.editTitle", { number })}
      subtitle={site.name}
      isDirty={isDirty}
      onClose={onClose}
    >
      <TagFormFields
        control={control}
        site={site}
        sizeHint={t("form.changeHint")}
        moveRefusal={getMoveRefusal(user, site.id, tag)}
      />
      <Button label={t("common:actions.save")} isLoading={isSubmitting} onPress={() => submitForm()} />
    </FormSheet>
  );
};
