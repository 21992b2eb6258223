import { createStore } from "zustand/vanilla";

import type { AdOutcome, Ads } from "../../src/services/ads";

export type FakeAdOutcome = AdOutcome | "unavailable";

export type FakeAds = ReturnType<typeof createFakeAds>;

/** Creates an `Ads` whose result is set through `controls`. `failed` fails at `load`. */
export function createFakeAds() {
  const controls = createStore<{ outcome: FakeAdOutcome }>(() => ({ outcome: "completed" }));

  function getAdOutcome(): AdOutcome {
    const { outcome } = controls.getState();
    return outcome === "unavailable" ? "failed" : outcome;
  }

  const ads: Ads = {
    isAvailable: () => controls.getState().outcome !== "unavailable",
    load: async () => (getAdOutcome() === "failed" ? "failed" : "loaded"),
    show: async () => getAdOutcome(),
  };

  return { ...ads, controls };
}
