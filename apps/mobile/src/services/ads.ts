/** Only `completed`, an ad watched to its end, earns a reward. */
export type AdOutcome = "completed" | "cancelled" | "failed";

/** Rewarded ads. The app shows one only when the user asks for it. */
export interface Ads {
  /** False when no ad provider is linked. */
  isAvailable(): boolean;
  load(): Promise<"loaded" | "failed">;
  /** Shows the loaded ad and resolves when it closes. */
  show(): Promise<AdOutcome>;
}
