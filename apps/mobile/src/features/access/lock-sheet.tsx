import { UNLOCK_DURATION_HOURS, type GatedFeature } from "@cardloft/rules/access";
import Play from "lucide-react-native/icons/play";
import { useEffect } from "react";
import { View } from "react-native";

import { Button, IconBadge, Panel, Sheet, Text } from "../../components/ui";
import { useServices } from "../../services";
import { AdNotice } from "./ad-notice";
import { FEATURE_DESCRIPTIONS } from "./feature-descriptions";
import { PurchaseActions } from "./purchase-actions";
import { useAdUnlock } from "./use-ad-unlock";
import { settleAccessRequest, useFeatureAccess } from "./use-feature-access";

/** Explains a locked `feature` and offers both ways to unlock it, without leaving the screen. */
export function LockSheet({ feature }: { feature: GatedFeature }) {
  const { ads } = useServices();
  const { isUnlocked } = useFeatureAccess(feature);
  const adUnlock = useAdUnlock();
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
      <AdNotice outcome={adUnlock.data} />
      {ads.isAvailable() && (
        <Button
          label={`Watch an ad · unlock for ${UNLOCK_DURATION_HOURS} h`}
          icon={Play}
          variant="tonal"
          isLoading={adUnlock.isPending}
          onPress={() => adUnlock.mutateOnce(feature)}
        />
      )}
      <View className="gap-2">
        <PurchaseActions />
      </View>
    </Sheet>
  );
}
