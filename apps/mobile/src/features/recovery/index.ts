export { ErrorBoundary } from "./error-boundary";
export { RecoveryScreen } from "./recovery-screen";
