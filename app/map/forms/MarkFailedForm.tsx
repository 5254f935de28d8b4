import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/app/tags/FormSheet";
import { FormTextField } from "@/app/tags/FormTextField";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { useToast } from "@/src/components/useToast";
import { LIMITS } from "@/src/domain/limits";
import type { Tag, TagSource } from "@/src/domain/tag";
import { getFailureNoteRefusal } from "@/src/domain/tagValidation";
import { useCommand } from "@/src/hooks/useCommand";
import { useDependencies } from "@/src/hooks/useRuntime";
import { markTagFailed } from "@/src/services/tagCommands";

interface MarkFailedFormProps {
  tag: Tag;
  source: TagSource;
  onChanged?: () => void;
  onClose: () => void;
}

export const MarkFailedForm = ({ tag, source, onChanged, onClose }: MarkFailedFormProps): ReactElement => {
  const { t } = useTranslation("map");
  const { system } = useDependencies();
  const toast = useToast();
  const failCommand = useCommand(markTagFailed);
  const { control, handleSubmit } = useForm({ defaultValues: { note: "" } });
  const { isDirty } = useFormState({ control });

  const handleSuccess = (): void => {
    system.playHaptic("warning");
    toast.showInfo(t("fail.done", { number: tag.number }));
    onChanged?.();
    onClose();
  };
  const submitForm = handleSubmit(({ note }) =>
    failCommand.mutate(
      { tagId: tag.id, source, note },
      { onSuccess: handleSuccess, onError: toast.showError },
    ),
  );

  return (
    <FormSheet title={t("fail.title", { number: tag.number })} isDirty={isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="note"
        label={t("fail.reason")}
        multiline
        hasCounter
        maxLength={LIMITS.descriptionLength}
        getRefusal={getFailureNoteRefusal}
      />
      <Notice tone="warning" message={t("fail.reminder")} />
      <Button
        variant="danger"
        label={t("fail.confirm")}
        isLoading={failCommand.isPending}
        onPress={() => submitForm()}
      />
    </FormSheet>
  );
};
