import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/Button";
import { useToast } from "@/src/components/useToast";
import type { Site } from "@/src/domain/company";
import { isFixFresh, MAX_ACCURACY_M } from "@/src/domain/location";
import { ReasonError } from "@/src/domain/reason";
import { isInsideBounds } from "@/src/domain/siteBounds";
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

interface CreateTagFormProps {
  site: Site;
  initialNumber?: string;
  /** Without it, the first accurate GPS fix on the site fills in the location. */
  initialPoint?: Coordinates;
  source: TagSource;
  onCreated: (tagId: string) => void;
  onCancel: () => void;
}

/** Reports accurate fixes inside the site while `isEnabled`. It never prompts for permission. */
const useFixOnSite = (site: Site, isEnabled: boolean, onFix: (point: Coordinates) => void): void => {
  const { locationService, clock, logger } = useDependencies();
  const { data: permission } = useQuery({
    queryKey: ["locationPermission"],
    queryFn: () => locationService.getPermission(),
    gcTime: 0,
  });
  const handleFix = useEffectEvent(onFix);

  useEffect(() => {
    if (!isEnabled || permission !== "granted") return;
    return locationService.watchLocation(
      (fix) => {
        const isAccurate = fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
        if (isAccurate && isFixFresh(fix, clock.getTime()) && isInsideBounds(fix, site.bounds)) {
          handleFix({ lat: fix.lat, lng: fix.lng });
        }
      },
      (error) => logger.reportError("No location fix is available for the new tag", error),
    );
  }, [isEnabled, permission, site.bounds, locationService, clock, logger]);
};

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
    toast.showSuccess(t("form.created", { number: normalizeTagNumber(fields.number) }));
    onCreated(tagId);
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
