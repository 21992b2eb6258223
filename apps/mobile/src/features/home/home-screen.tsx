import CloudOff from "lucide-react-native/icons/cloud-off";

import { Badge, Screen, ScreenScrollView, TabHeader } from "../../components/ui";
import { useIsOnline } from "../../services";
import { GameSwitcher } from "../games";

export function HomeScreen() {
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <TabHeader title="Cardloft">
          {!isOnline && <Badge label="Offline" icon={CloudOff} colorRole="warning" />}
        </TabHeader>
      }
    >
      <ScreenScrollView>
        <GameSwitcher />
      </ScreenScrollView>
    </Screen>
  );
}
