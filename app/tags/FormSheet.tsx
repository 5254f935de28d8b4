import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/src/components/ConfirmProvider";
import { Sheet } from "@/src/components/Sheet";

interface FormSheetProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it discards input. */
export const FormSheet = ({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactElement => {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const handleClose = async (): Promise<void> => {
    const canClose =
      !isDirty ||
      (await confirm({
        title: t("discardChanges.title"),
        message: t("discardChanges.message"),
        confirmLabel: t("actions.discard"),
        cancelLabel: t("actions.keepEditing"),
        isDestructive: true,
      }));
    if (canClose) onClose();
  };

  return <Sheet {...sheetProps} isDismissible={!isDirty} onClose={handleClose} />;
};
