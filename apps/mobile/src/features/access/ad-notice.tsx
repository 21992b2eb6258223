import Info from "lucide-react-native/icons/info";
import TvMinimalPlay from "lucide-react-native/icons/tv-minimal-play";

import { Banner } from "../../components/ui";
import { useServices } from "../../services";
import type { AdOutcome } from "../../services/ads";

/** Explains why the last ad unlocked nothing, or that this build has no ads. */
export function AdNotice({ outcome }: { outcome: AdOutcome | undefined }) {
  if (!useServices().ads.isAvailable()) {
    return <Banner icon={Info} message="Ads aren't available in this version of Cardloft." />;
  }
  if (outcome === "failed") {
    return (
      <Banner icon={TvMinimalPlay} colorRole="negative" message="No ad available, try later" />
    );
  }
  if (outcome === "cancelled") {
    return <Banner icon={Info} message="The ad was closed early. Watch it to the end to unlock." />;
  }
  return null;
}
