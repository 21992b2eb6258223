import { UNLOCK_DURATION_HOURS, type GatedFeature } from "@cardloft/rules/access";
import { useQueryClient } from "@tanstack/react-query";

import { showToast } from "../../components/ui";
import { useDatabase } from "../../database";
import { useExclusiveMutation, useServices } from "../../services";
import type { AdOutcome, Ads } from "../../services/ads";
import { FEATURE_DESCRIPTIONS } from "./feature-descriptions";
import { saveUnlock } from "./unlock-queries";
import { ACCESS_QUERY_KEY } from "./use-entitlements";

const MESSAGE_BY_OUTCOME = {
  failed: "No ad available, try later",
  cancelled: "The ad was closed early. Watch it to the end to unlock.",
};

async function playAd(ads: Ads): Promise<AdOutcome> {
  try {
    return (await ads.load()) === "loaded" ? await ads.show() : "failed";
  } catch {
    return "failed";
  }
}

/**
 * The mutation that plays an ad, and unlocks its `feature` only when the ad is completed.
 * Otherwise `onIncomplete` receives the explanation for the user.
 */
export function useAdUnlock(onIncomplete: (message: string) => void) {
  const { ads, createId, now } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: async (feature: GatedFeature) => {
      const outcome = await playAd(ads);
      if (outcome !== "completed") {
        onIncomplete(MESSAGE_BY_OUTCOME[outcome]);
        return;
      }
      await saveUnlock(database, { id: createId(), feature, now: now() });
      await queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
      showToast(
        `${FEATURE_DESCRIPTIONS[feature].name} unlocked for ${UNLOCK_DURATION_HOURS} hours`,
      );
    },
  });
}
