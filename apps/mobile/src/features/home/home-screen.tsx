import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Dices from "lucide-react-native/icons/dices";
import Settings from "lucide-react-native/icons/settings";
import { useDeferredValue } from "react";

import { Badge, IconButton, Screen, ScreenScrollView, TabHeader } from "../../components/ui";
import { useIsOnline, useServices } from "../../services";
import { DraftHero } from "../draft";
import { GameSwitcher, useActiveGame } from "../games";
import { ModuleTiles } from "./module-tiles";
import { SetOverview } from "./set-overview";

function HomeHeader() {
  const hasServer = useServices().apiUrl !== null;
  const isOnline = useIsOnline();
  return (
    <TabHeader title="Cardloft">
      {!(hasServer && isOnline) && <Badge label="Offline" icon={CloudOff} colorRole="warning" />}
      <IconButton icon={Dices} label="Dice and coin" onPress={() => router.push("/dice")} />
      <IconButton icon={Settings} label="Settings" onPress={() => router.push("/settings")} />
    </TabHeader>
  );
}

export function HomeScreen() {
  // Deferred, so that the switcher shows a new choice before the tiles follow it.
  const game = useDeferredValue(useActiveGame());
  return (
    <Screen header={<HomeHeader />}>
      <ScreenScrollView>
        <GameSwitcher />
        {game.modules.includes("draft") && <DraftHero />}
        <ModuleTiles game={game} />
        <SetOverview game={game} />
      </ScreenScrollView>
    </Screen>
  );
}
