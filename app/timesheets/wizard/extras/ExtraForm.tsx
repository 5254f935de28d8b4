import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/AppText";
import { Button } from "@/src/components/Button";
import { Chip } from "@/src/components/Chip";
import { Row } from "@/src/components/Row";
import { TextField, type TextFieldProps } from "@/src/components/TextField";
import { LIMITS } from "@/src/domain/limits";
import type { LaborColumn } from "@/src/domain/timesheet";
import type { ExtraInput } from "@/src/domain/timesheetColumns";
import { type ExtraFields, extraFormSchema } from "@/src/domain/timesheetForms";
import { useReasonText } from "@/src/hooks/useReasonText";

import { getColumnLabel } from "../columnLabels";

const MAX_QUANTITY_TEXT_LENGTH = 12;

interface ExtraFormProps {
  initialFields: ExtraFields;
  columns: LaborColumn[];
  /** Runs on each keystroke, so that the wizard can save the text as it is entered. */
  onChange: (fields: ExtraFields) => void;
  onSave: (input: ExtraInput & { columnId: string }) => void;
  onRemove?: () => void;
}

export const ExtraForm = ({
  initialFields,
  columns,
  onChange,
  onSave,
  onRemove,
}: ExtraFormProps): ReactElement => {
  const { t } = useTranslation(["wizard", "common"]);
  const getReasonText = useReasonText();
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(extraFormSchema),
    defaultValues: initialFields,
  });
  const columnId = useWatch({ control, name: "columnId" });
  const { kind } = initialFields;
  const isProduction = kind === "production";

  const selectColumn = (column: LaborColumn): void => {
    setValue("columnId", column.id);
    if (isProduction) setValue("unit", column.unit);
    onChange(getValues());
  };

  const renderField = (name: "description" | "quantity" | "unit", props: TextFieldProps): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          error={error && getReasonText({ code: error.message, params: { limit: props.maxLength ?? 0 } })}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChange(getValues());
          }}
        />
      )}
    />
  );

  return (
    <>
      <AppText variant="label" color="textSecondary">
        {t("columns.section")}
      </AppText>
      <Row isWrapping>
        {columns.map((column) => (
          <Chip
            key={column.id}
            label={getColumnLabel(column)}
            isSelected={column.id === columnId}
            onPress={() => selectColumn(column)}
          />
        ))}
      </Row>
      {renderField("description", {
        label: isProduction ? t("extras.optionalDescription") : t("extras.description"),
        placeholder: t(`extras.${kind}.example`),
        maxLength: LIMITS.descriptionLength,
      })}
      <Row>
        {renderField("quantity", {
          label: t("extras.quantity"),
          keyboardType: "decimal-pad",
          maxLength: MAX_QUANTITY_TEXT_LENGTH,
          style: styles.quantity,
        })}
        {renderField("unit", {
          label: t("extras.unit"),
          placeholder: isProduction ? undefined : t(`extras.${kind}.unitExample`),
          // Reports add up production in the cost code's own unit.
          editable: !isProduction,
          autoCapitalize: "none",
          maxLength: LIMITS.nameLength,
          style: styles.unit,
        })}
      </Row>
      <Button label={t("common:actions.save")} onPress={() => handleSubmit((input) => onSave(input))()} />
      {onRemove && (
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={t("common:actions.remove")}
          onPress={onRemove}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ quantity: { flex: 3 }, unit: { flex: 2 } });
