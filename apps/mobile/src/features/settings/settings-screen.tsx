import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Info from "lucide-react-native/icons/info";
import Palette from "lucide-react-native/icons/palette";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Vibrate from "lucide-react-native/icons/vibrate";
import { useState } from "react";
import { View } from "react-native";

import {
  BackHeader,
  Button,
  IconBadge,
  ListItem,
  ListPanel,
  Screen,
  ScreenScrollView,
  SectionTitle,
  SegmentedControl,
  showErrorToast,
  showToast,
  SwitchItem,
} from "../../components/ui";
import { HAPTICS_PREFERENCE, THEME_PREFERENCE, useServices, useStoredValue } from "../../services";
import { PremiumListItem } from "../access";
import { AccountListItem } from "../account";
import { CatalogListItem } from "../catalog-update";
import { ResetSheet } from "./reset-sheet";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function PreferencesPanel() {
  const theme = useStoredValue(THEME_PREFERENCE);
  const haptics = useStoredValue(HAPTICS_PREFERENCE);
  return (
    <ListPanel>
      <View className="pb-3">
        <ListItem
          title="Theme"
          subtitle="The table and booster reveals stay dark"
          leading={<IconBadge icon={Palette} size={40} />}
        />
        <SegmentedControl
          label="Theme"
          segments={THEMES}
          value={theme.value}
          onChange={theme.setValue}
        />
      </View>
      <SwitchItem
        title="Haptics"
        subtitle="Feel picks and reveals"
        leading={<IconBadge icon={Vibrate} colorRole="decorative" size={40} />}
        value={haptics.value}
        onChange={haptics.setValue}
      />
    </ListPanel>
  );
}

function ImageCacheItem() {
  const { imageCache } = useServices();
  const clearing = useMutation({
    mutationFn: () => imageCache.clear(),
    onSuccess: () => showToast("Saved card images cleared"),
    onError: () => showErrorToast("The images couldn't be cleared. Please try again."),
  });
  return (
    <ListItem
      title="Card images"
      subtitle="Kept for offline use"
      leading={<IconBadge icon={Images} colorRole="informative" size={40} />}
      trailing={
        <Button
          label="Clear"
          accessibilityLabel="Clear saved card images"
          variant="tonal"
          size="small"
          isLoading={clearing.isPending}
          onPress={() => clearing.mutate()}
        />
      }
    />
  );
}

export function SettingsScreen() {
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <Screen header={<BackHeader title="Settings" />}>
      <ScreenScrollView>
        <ListPanel>
          <AccountListItem />
          <PremiumListItem />
        </ListPanel>
        <SectionTitle title="Look and feel" />
        <PreferencesPanel />
        <SectionTitle title="On this phone" />
        <ListPanel>
          <CatalogListItem />
          <ImageCacheItem />
          <ListItem
            title="Reset app"
            titleColor="negative"
            subtitle="Erase everything and start fresh"
            leading={<IconBadge icon={RotateCcw} colorRole="negative" size={40} />}
            onPress={() => setIsResetOpen(true)}
          />
        </ListPanel>
        <ListPanel>
          <ListItem
            title="About Cardloft"
            subtitle="Fan project notice, credits and licences"
            leading={<IconBadge icon={Info} size={40} />}
            onPress={() => router.push("/about")}
          />
        </ListPanel>
      </ScreenScrollView>
      {isResetOpen && <ResetSheet onClose={() => setIsResetOpen(false)} />}
    </Screen>
  );
}
