import { useTranslation } from "react-i18next";

import { DEFAULT_SCAFFOLD_TYPES } from "@/src/domain/checklist";
import { capitalizeFirstLetter } from "@/src/utils/formatters";

/** A company's own type has no translation, so its id is shown as words: `mast_climber` is "Mast climber". */
export const useScaffoldTypeName = (): ((scaffoldType: string) => string) => {
  const { t } = useTranslation("map");
  return (scaffoldType) => {
    const defaultType = DEFAULT_SCAFFOLD_TYPES.find((type) => type === scaffoldType);
    return defaultType
      ? t(`scaffoldTypes.${defaultType}`)
      : capitalizeFirstLetter(scaffoldType.replace(/[_-]+/g, " "));
  };
};
