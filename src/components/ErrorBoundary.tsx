import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

const CrashScreen = ({ onRetry }: { onRetry: () => void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
      />
    </Screen>
  );
};

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
