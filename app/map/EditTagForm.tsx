import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/app/tags/FormSheet";
import { TagFormFields, type TagFormValues } from "@/app/tags/TagFormFields";
import { Button } from "@/src/components/Button";
import type { Site } from "@/src/domain/company";
import type { Tag, TagEdit } from "@/src/domain/tag";
import { reduceEdit } from "@/src/domain/tagChanges";
import { useProfile } from "@/src/hooks/useProfile";

import { getMoveRefusal } from "./tagPermissions";

interface EditTagFormProps {
  tag: Tag;
  site: Site;
  /** Resolves to true if the edit was saved. */
  onSave: (edit: TagEdit) => Promise<boolean>;
  onClose: () => void;
}

export const EditTagForm = ({ tag, site, onSave, onClose }: EditTagFormProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const { user } = useProfile();
  // Compared with the tag as it was opened, so that a field which someone else changes meanwhile is not reverted.
  const [initialTag] = useState(tag);
  const { number, scaffoldType, size, description, lat, lng } = initialTag;
  const { control, handleSubmit } = useForm<TagFormValues>({
    defaultValues: { number, scaffoldType, size, description, location: { lat, lng } },
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit(async (values) => {
    const edit = reduceEdit(initialTag, { ...values, location: values.location ?? undefined });
    if (await onSave(edit)) onClose();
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
