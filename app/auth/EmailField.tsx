import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/src/components/TextField";

interface EmailFieldProps extends Omit<TextFieldProps, "label" | "error"> {
  isInvalid: boolean;
}

const MAX_EMAIL_LENGTH = 254;

export const EmailField = ({ isInvalid, ...fieldProps }: EmailFieldProps): ReactElement => {
  const { t } = useTranslation("auth");
  return (
    <TextField
      label={t("email")}
      icon="mail-outline"
      placeholder={t("emailPlaceholder")}
      error={isInvalid ? t("errors.emailInvalid") : null}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...fieldProps}
    />
  );
};
