import { UNLOCK_DURATION_HOURS, type GatedFeature } from "@cardloft/rules/access";
import Play from "lucide-react-native/icons/play";
import TvMinimalPlay from "lucide-react-native/icons/tv-minimal-play";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Banner, Button, IconBadge, Panel, Sheet, Text } from "../../components/ui";
import { useServices } from "../../services";
import { FEATURE_DESCRIPTIONS } from "./feature-descriptions";
import { PurchaseActions } from "./purchase-actions";
import { useAdUnlock } from "./use-ad-unlock";
import { settleAccessRequest, useFeatureAccess } from "./use-feature-access";

function AdOffer({ feature }: { feature: GatedFeature }) {
  const [notice, setNotice] = useState<string | null>(null);
  const adUnlock = useAdUnlock(setNotice);

  function watchAd() {
    setNotice(null);
    adUnlock.mutateOnce(feature);
  }

  return (
    <View className="gap-2">
      {notice !== null && <Banner icon={TvMinimalPlay} colorRole="negative" message={notice} />}
      <Text variant="bodyStrong" className="px-1">
        Free for {UNLOCK_DURATION_HOURS} hours
      </Text>
      <Button
        label="Watch an ad"
        icon={Play}
        variant="tonal"
        isLoading={adUnlock.isPending}
        onPress={watchAd}
      />
    </View>
  );
}

/** Explains a locked `feature` and offers both ways to unlock it, without leaving the screen. */
export function LockSheet({ feature }: { feature: GatedFeature }) {
  const { ads } = useServices();
  const { isUnlocked } = useFeatureAccess(feature);
  const { name, lockReason, icon, colorRole } = FEATURE_DESCRIPTIONS[feature];

  useEffect(() => {
    if (isUnlocked) {
      settleAccessRequest(true);
    }
  }, [isUnlocked]);

  return (
    <Sheet
      isOpen
      title={`Unlock ${name.toLowerCase()}`}
      subtitle="Part of Cardloft Premium"
      onClose={() => settleAccessRequest(false)}
    >
      <Panel className="flex-row items-center gap-4 p-4">
        <IconBadge icon={icon} colorRole={colorRole} size={56} />
        <Text className="flex-1">{lockReason}</Text>
      </Panel>
      {ads.isAvailable() && <AdOffer feature={feature} />}
      <View className="gap-2">
        <PurchaseActions />
      </View>
    </Sheet>
  );
}
