import { useTranslation } from "react-i18next";

import { useScaffoldTypeName } from "@/app/tags/useScaffoldTypeName";
import { TAG_STATUSES } from "@/src/domain/tag";
import type { EditableTagField } from "@/src/domain/tagChanges";

/** Turns a stored field value, from a tag or from its history, into text for the user. */
export const useTagValueText = (): ((field: EditableTagField, value: string) => string) => {
  const { t } = useTranslation(["map", "common"]);
  const getTypeName = useScaffoldTypeName();
  return (field, value) => {
    if (value === "") return t("notSet");
    if (field === "scaffoldType") return getTypeName(value);
    const status = field === "status" && TAG_STATUSES.find((name) => name === value);
    return status ? t(`common:status.${status}`) : value;
  };
};
