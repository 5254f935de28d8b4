import type { ReactElement } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/src/components/TextField";
import type { Reason } from "@/src/domain/reason";
import { useReasonText } from "@/src/hooks/useReasonText";

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The domain rule that the server also applies. */
  getRefusal: (text: string) => Reason | null;
}

export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  getRefusal,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement => {
  const getReasonText = useReasonText();
  const validate = (text: string): string | true => {
    const refusal = getRefusal(text);
    return refusal ? getReasonText(refusal) : true;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
};
