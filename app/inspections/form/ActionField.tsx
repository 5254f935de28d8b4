import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { TextField } from "@/src/components/TextField";
import { LIMITS } from "@/src/domain/limits";

import type { FormStore } from "./formStore";

interface ActionFieldProps {
  store: FormStore;
  field: "actionTaken" | "furtherAction";
}

export const ActionField = ({ store, field }: ActionFieldProps): ReactElement => {
  const { t } = useTranslation("inspections");
  const text = useStore(store, (state) => state[field]);
  return (
    <TextField
      label={t("sign.optional", { label: t(field) })}
      placeholder={t(`sign.placeholders.${field}`)}
      multiline
      maxLength={LIMITS.commentLength}
      hasCounter={text.length >= LIMITS.commentLength}
      value={text}
      onChangeText={(newText) => store.setActionText(field, newText)}
    />
  );
};
