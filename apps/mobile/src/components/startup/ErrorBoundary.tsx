import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";

import { t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { HeaderlessScreen } from "../common/HeaderlessScreen";

type ErrorBoundaryProps = { onRecover: () => void; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Replaces its children with a recovery screen after a render error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <HeaderlessScreen>
        <EmptyState
          icon={TriangleAlert}
          title={t("renderError.title")}
          message={t("renderError.message")}
        >
          <Button label={t("renderError.action")} onPress={this.props.onRecover} />
        </EmptyState>
      </HeaderlessScreen>
    );
  }
}
