import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ContextType, type ReactNode } from "react";

import { ServicesContext } from "../../services";
import { RecoveryScreen } from "./recovery-screen";

/** Reports a rendering error below it and shows the recovery screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  static override contextType = ServicesContext;

  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter.reportUnhandledError(error);
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return <RecoveryScreen failure="render" onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
