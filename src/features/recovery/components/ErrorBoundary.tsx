import { Component } from "react";
import type { ReactNode } from "react";
import { RecoveryPage } from "features/recovery/pages/RecoveryPage";

/** Replaces `children` after a render error. Retry mounts them anew. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryPage
        problem="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
