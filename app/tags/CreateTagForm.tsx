import type { ReactElement } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { useToast } from "@/src/components/useToast";
import type { Site } from "@/src/domain/company";
import { ReasonError } from "@/src/domain/reason";
import type { Coordinates, TagSource } from "@/src/domain/tag";
import { normalizeTagNumber } from "@/src/domain/tagNumber";
import { getTagNumberRefusal } from "@/src/domain/tagValidation";
import { useCommand } from "@/src/hooks/useCommand";
import { useReasonText } from "@/src/hooks/useReasonText";
import { useDependencies } from "@/src/hooks/useRuntime";
import { addTag } from "@/src/services/tagCommands";

import { FormSheet } from "./FormSheet";
import { FormTextField } from "./FormTextField";
import { TagFormFields, type TagFormValues } from "./TagFormFields";
import { useFixOnSite } from "./useFixOnSite";

interface CreateTagFormProps {
  site: Site;
  initialNumber?: string;
  /** Without it, the first accurate GPS fix on the site fills in the location. */
  initialPoint?: Coordinates;
  source: TagSource;
  onCreated: (tagId: string, number: string) => void;
  onCancel: () => void;
}

/** A sheet that is open while it is mounted. */
export const CreateTagForm = ({
  site,
  initialNumber = "",
  initialPoint,
  source,
  onCreated,
  onCancel,
}: CreateTagFormProps): ReactElement => {
  const { t } = useTranslation("map");
  const { system } = useDependencies();
  const toast = useToast();
  const getReasonText = useReasonText();
  const addCommand = useCommand(addTag);
  const { control, handleSubmit, setError, setValue } = useForm<TagFormValues>({
    defaultValues: {
      number: initialNumber,
      scaffoldType: "",
      size: "",
      description: "",
      location: initialPoint ?? null,
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const hasLocation = useWatch({ control, name: "location" }) !== null;
  useFixOnSite(site, !hasLocation, (point) => setValue("location", point, { shouldValidate: true }));

  const handleError = (error: unknown): void => {
    if (error instanceof ReasonError && error.reason.code === "tagNumberTaken") {
      setError("number", { message: getReasonText(error) }, { shouldFocus: true });
    } else {
      toast.showError(error);
    }
  };

  const submitForm = handleSubmit(async ({ location, ...fields }) => {
    if (!location) return;
    const tagId = await addCommand
      .mutateAsync({ siteId: site.id, source, fields: { ...fields, ...location } })
      .catch(handleError);
    if (!tagId) return;
    system.playHaptic("success");
    const number = normalizeTagNumber(fields.number);
    toast.showSuccess(t("form.created", { number }));
    onCreated(tagId, number);
  });

  return (
    <FormSheet title={t("newTag")} subtitle={site.name} isDirty={isDirty} onClose={onCancel}>
      <FormTextField
        control={control}
        name="number"
        label={t("fields.number")}
        placeholder={t("form.numberPlaceholder")}
        autoCapitalize="characters"
        autoCorrect={false}
        getRefusal={getTagNumberRefusal}
      />
      <TagFormFields control={control} site={site} />
      <Button label={t("form.create")} isLoading={isSubmitting} onPress={() => submitForm()} />
    </FormSheet>
  );
};
