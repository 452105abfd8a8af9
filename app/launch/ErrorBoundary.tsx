import { Component, type ReactNode } from "react";

import { LaunchMessage } from "@/app/launch/LaunchMessage";
import type { CrashReporter } from "@/src/types/services.types";

type ErrorBoundaryProps = { crashReporter: CrashReporter; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Sits inside the session, so the editor can still write its draft as it unmounts. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, "render");
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <LaunchMessage
        title="Something went wrong"
        message="Your cards are safe, and a card that you were drawing is kept as a draft."
        action={{ label: "Reopen Chalkdeck", onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
