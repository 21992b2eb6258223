export interface CrashReporter {
  /** Reports an error that reached an error boundary or aborted the app's startup. */
  reportUnhandledError(error: unknown): void;
}
