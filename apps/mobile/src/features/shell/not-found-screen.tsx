import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";

import { Button, EmptyState, Screen } from "../../components/ui";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="That link leads nowhere"
        message="It may be mistyped, or made for a newer version of Cardloft."
      >
        <Button label="Go to Home" onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
