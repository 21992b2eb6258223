import {
  decideAccess,
  GATED_FEATURES,
  UNLOCK_DURATION_HOURS,
  type GatedFeature,
} from "@cardloft/rules/access";
import Clock from "lucide-react-native/icons/clock";
import Play from "lucide-react-native/icons/play";

import { Badge, Button, ListItem, ListPanel, SectionTitle } from "../../components/ui";
import { useClockValue, useServices } from "../../services";
import { AdNotice } from "./ad-notice";
import { FEATURE_DESCRIPTIONS } from "./feature-descriptions";
import { formatTimeLeft } from "./format-access";
import { useAdUnlock } from "./use-ad-unlock";
import { useEntitlements } from "./use-entitlements";

interface UnlockItemProps {
  feature: GatedFeature;
  adUnlock: ReturnType<typeof useAdUnlock>;
}

function UnlockItem({ feature, adUnlock }: UnlockItemProps) {
  const { ads } = useServices();
  const entitlements = useEntitlements();
  const { name } = FEATURE_DESCRIPTIONS[feature];
  const timeLeft = useClockValue((now) => {
    const access = decideAccess(feature, entitlements, now);
    return access.source === "unlock" ? formatTimeLeft(access.until - now) : null;
  });
  if (timeLeft !== null) {
    const badge = <Badge label={timeLeft} icon={Clock} colorRole="positive" />;
    return <ListItem title={name} subtitle="Unlocked" trailing={badge} />;
  }
  const isPlaying = adUnlock.isPending && adUnlock.variables === feature;
  return (
    <ListItem
      title={name}
      subtitle={`${UNLOCK_DURATION_HOURS} hours for one ad`}
      trailing={
        <Button
          label="Watch ad"
          accessibilityLabel={`Watch ad to unlock ${name.toLowerCase()}`}
          icon={Play}
          variant="tonal"
          size="small"
          isLoading={isPlaying}
          isDisabled={!ads.isAvailable() || (adUnlock.isPending && !isPlaying)}
          onPress={() => adUnlock.mutate(feature)}
        />
      }
    />
  );
}

export function UnlockList() {
  const adUnlock = useAdUnlock();
  return (
    <>
      <SectionTitle title="Or try it free for a day" />
      <AdNotice outcome={adUnlock.data} />
      <ListPanel>
        {GATED_FEATURES.map((feature) => (
          <UnlockItem key={feature} feature={feature} adUnlock={adUnlock} />
        ))}
      </ListPanel>
    </>
  );
}
