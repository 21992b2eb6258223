import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Palette from "lucide-react-native/icons/palette";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Vibrate from "lucide-react-native/icons/vibrate";
import { useState } from "react";
import { View } from "react-native";

import {
  BackHeader,
  IconBadge,
  ListItem,
  ListPanel,
  Screen,
  ScreenScrollView,
  SectionTitle,
  SegmentedControl,
  SwitchItem,
} from "../../components/ui";
import { HAPTICS_PREFERENCE, THEME_PREFERENCE, useStoredValue } from "../../services";
import { PremiumListItem } from "../access";
import { AccountListItem } from "../account";
import { CatalogListItem } from "../catalog-update";
import { ImageCacheItem } from "./image-cache-item";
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
