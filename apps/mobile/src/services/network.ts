export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
