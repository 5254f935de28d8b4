import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/app/tags/FormSheet";
import { FormTextField } from "@/app/tags/FormTextField";
import { Button } from "@/src/components/Button";
import type { Tag } from "@/src/domain/tag";
import { getTagNumberRefusal } from "@/src/domain/tagValidation";
import { useCommand } from "@/src/hooks/useCommand";
import { useReasonText } from "@/src/hooks/useReasonText";
import { renumberTag } from "@/src/services/tagConflicts";

interface RenumberTagFormProps {
  tag: Tag;
  onClose: () => void;
}

export const RenumberTagForm = ({ tag, onClose }: RenumberTagFormProps): ReactElement => {
  const { t } = useTranslation(["map", "common"]);
  const getReasonText = useReasonText();
  const renumberCommand = useCommand(renumberTag);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { number: "" } });
  const { isDirty } = useFormState({ control });

  const submitForm = handleSubmit(({ number }) =>
    renumberCommand.mutate(
      { tagId: tag.id, number },
      { onSuccess: onClose, onError: (error) => setError("number", { message: getReasonText(error) }) },
    ),
  );

  return (
    <FormSheet
      title={t("conflict.renumberTitle", { number: tag.number })}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="number"
        label={t("conflict.newNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
        getRefusal={getTagNumberRefusal}
      />
      <Button
        label={t("common:actions.save")}
        isLoading={renumberCommand.isPending}
        onPress={() => submitForm()}
      />
    </FormSheet>
  );
};
