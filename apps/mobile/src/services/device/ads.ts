import type { Ads } from "../ads";

/** No ad provider is linked, so no ad loads and nothing is unlocked. */
export const deviceAds: Ads = {
  isAvailable: () => false,
  load: async () => "failed",
  show: async () => "failed",
};
