import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { STATUS_APPEARANCES, type StatusName } from "@/src/theme/statusAppearance";

import { Pill } from "./Pill";

interface StatusPillProps {
  status: StatusName;
  /** Replaces the status name, as in "Failed · do not use". */
  label?: string;
}

export const StatusPill = ({ status, label }: StatusPillProps): ReactElement => {
  const { t } = useTranslation();
  return <Pill {...STATUS_APPEARANCES[status]} label={label ?? t(`status.${status}`)} />;
};
