import { decideAccess, type GatedFeature } from "@cardloft/rules/access";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { Button, Icon, IconBadge, Panel, Text } from "../../components/ui";
import { useClockValue, useServices } from "../../services";
import { FEATURE_DESCRIPTIONS } from "./feature-descriptions";
import { formatTimeLeft } from "./format-access";
import type { useAdUnlock } from "./use-ad-unlock";
import { useEntitlements } from "./use-entitlements";
import { useFeatureAccess } from "./use-feature-access";

interface FeatureTileProps {
  feature: GatedFeature;
  /** Shared by all tiles, so that one ad plays at a time. */
  adUnlock: ReturnType<typeof useAdUnlock>;
}

function UnlockStatus({ feature }: { feature: GatedFeature }) {
  const entitlements = useEntitlements();
  const detail = useClockValue((now) => {
    const access = decideAccess(feature, entitlements, now);
    return access.source === "unlock" ? formatTimeLeft(access.until - now) : "Premium";
  });
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon icon={Check} color="positive" />
      <View className="flex-1">
        <Text variant="captionStrong" color="positive">
          Unlocked
        </Text>
        <Text variant="caption" color="subtle" isTabular>
          {detail}
        </Text>
      </View>
    </View>
  );
}

function WatchAdButton({ feature, adUnlock }: FeatureTileProps) {
  const isPlaying = adUnlock.isPending && adUnlock.variables === feature;
  return (
    <Button
      label="Watch ad"
      accessibilityLabel={`Watch ad to unlock ${FEATURE_DESCRIPTIONS[feature].name.toLowerCase()}`}
      variant="tonal"
      size="small"
      isLoading={isPlaying}
      isDisabled={adUnlock.isPending && !isPlaying}
      onPress={() => adUnlock.mutateOnce(feature)}
    />
  );
}

function TileFooter({ feature, adUnlock }: FeatureTileProps) {
  const { ads } = useServices();
  const { isUnlocked } = useFeatureAccess(feature);
  if (isUnlocked) {
    return <UnlockStatus feature={feature} />;
  }
  if (ads.isAvailable()) {
    return <WatchAdButton feature={feature} adUnlock={adUnlock} />;
  }
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon icon={Lock} color="premium" />
      <Text variant="captionStrong" color="premium" className="flex-1">
        Premium
      </Text>
    </View>
  );
}

/** A Premium feature, with its unlock status or the ad that unlocks it. */
export function FeatureTile({ feature, adUnlock }: FeatureTileProps) {
  const { name, benefit, icon, colorRole } = FEATURE_DESCRIPTIONS[feature];
  return (
    <Panel className="flex-1 gap-2 p-3">
      <IconBadge icon={icon} colorRole={colorRole} size={40} />
      <View className="grow">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="subtle">
          {benefit}
        </Text>
      </View>
      <TileFooter feature={feature} adUnlock={adUnlock} />
    </Panel>
  );
}
