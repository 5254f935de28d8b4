import { type ReactElement, type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Chip } from "@/src/components/Chip";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { ValueTile } from "@/src/components/ValueTile";
import { DEFAULT_SCAFFOLD_TYPES } from "@/src/domain/checklist";
import type { Site } from "@/src/domain/company";
import type { Reason } from "@/src/domain/reason";
import { getBoundsCenter, isInsideBounds } from "@/src/domain/siteBounds";
import type { Coordinates, TagFields } from "@/src/domain/tag";
import { formatCoordinates } from "@/src/domain/tagChanges";
import {
  getScaffoldTypeRefusal,
  getTagDescriptionRefusal,
  getTagSizeRefusal,
} from "@/src/domain/tagValidation";
import { useLocalQuery } from "@/src/hooks/useLocalQuery";
import { useReasonText } from "@/src/hooks/useReasonText";
import { listChecklistTemplates } from "@/src/services/reference";

import { FormTextField } from "./FormTextField";
import { LocationPicker } from "./LocationPicker";
import { useScaffoldTypeName } from "./useScaffoldTypeName";

export interface TagFormValues extends Omit<TagFields, "lat" | "lng"> {
  location: Coordinates | null;
}

interface TagFormFieldsProps {
  control: Control<TagFormValues>;
  site: Site;
  /** Shown in place of the button that changes the location. */
  moveRefusal?: Reason | null;
  sizeHint?: string;
}

const FieldError = ({ message }: { message?: string }): ReactNode =>
  message ? (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  ) : null;

const ScaffoldTypeField = ({ control }: Pick<TagFormFieldsProps, "control">): ReactElement => {
  const { t } = useTranslation("map");
  const getTypeName = useScaffoldTypeName();
  const getReasonText = useReasonText();
  const { data: templates } = useLocalQuery(listChecklistTemplates);
  const validate = (type: string): string | true => {
    const refusal = getScaffoldTypeRefusal(type);
    return refusal ? getReasonText(refusal) : true;
  };
  const { field, fieldState } = useController({ control, name: "scaffoldType", rules: { validate } });
  const templateTypes =
    templates?.filter(({ active }) => active).map(({ scaffoldType }) => scaffoldType) ?? [];
  // The default types keep their order, so no chip moves under a finger when the templates load.
  const defaultTypes = DEFAULT_SCAFFOLD_TYPES.filter(
    (type) => templateTypes.length === 0 || templateTypes.includes(type),
  );
  const types = [...new Set([...defaultTypes, ...templateTypes, field.value])].filter(Boolean);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t("fields.scaffoldType")}
      </AppText>
      <Row isWrapping>
        {types.map((type) => (
          <Chip
            key={type}
            label={getTypeName(type)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

const LocationField = ({ control, site, moveRefusal }: TagFormFieldsProps): ReactElement => {
  const { t } = useTranslation("map");
  const getReasonText = useReasonText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: "location",
    rules: { required: t("form.locationRequired") },
  });
  const location = field.value;

  const handleConfirm = (point: Coordinates): void => {
    field.onChange(point);
    setIsPickerOpen(false);
  };
  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  return (
    <View style={styles.field}>
      <Row>
        <ValueTile
          label={t("fields.location")}
          value={location ? formatCoordinates(location) : t("notSet")}
        />
        {!moveRefusal && (
          <Button
            variant="tonal"
            size="compact"
            label={t(location ? "form.changeLocation" : "form.setLocation")}
            accessibilityLabel={t(location ? "form.changeLocationLabel" : "form.setLocation")}
            onPress={openPicker}
          />
        )}
      </Row>
      {moveRefusal && <AppText variant="secondary">{getReasonText(moveRefusal)}</AppText>}
      {location && !isInsideBounds(location, site.bounds) && (
        <Notice tone="warning" message={t("picker.outside")} />
      )}
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <LocationPicker
          site={site}
          title={t("form.pickerTitle")}
          initialPoint={location ?? getBoundsCenter(site.bounds)}
          confirmLabel={t("form.useLocation")}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

/** The fields that creating and editing a tag share. */
export const TagFormFields = (props: TagFormFieldsProps): ReactElement => {
  const { t } = useTranslation("map");
  const { control, sizeHint } = props;
  return (
    <>
      <ScaffoldTypeField control={control} />
      <FormTextField
        control={control}
        name="size"
        label={t("fields.size")}
        placeholder={t("form.sizePlaceholder")}
        hint={sizeHint}
        autoCapitalize="none"
        autoCorrect={false}
        getRefusal={getTagSizeRefusal}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("fields.description")}
        placeholder={t("form.descriptionPlaceholder")}
        multiline
        getRefusal={getTagDescriptionRefusal}
      />
      <LocationField {...props} />
    </>
  );
};

const styles = StyleSheet.create({ field: { gap: 6 } });
