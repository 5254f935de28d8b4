import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReasonText } from "@/src/hooks/useReasonText";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  /** A `Reason` or a thrown error. */
  error: unknown;
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
}

export const ErrorState = ({ error, onRetry, title, isRetrying }: ErrorStateProps): ReactElement => {
  const { t } = useTranslation();
  const getReasonText = useReasonText();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t("loadFailed")}
      message={getReasonText(error)}
      action={{ label: t("actions.retry"), icon: "refresh", isLoading: isRetrying, onPress: onRetry }}
    />
  );
};
