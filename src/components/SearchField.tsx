import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. */
export const SearchField = (props: SearchFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      role="searchbox"
      variant="quiet"
      icon="search"
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== "" && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="textSecondary"
            label={t("actions.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
};
