import { router } from "expo-router";
import UserRound from "lucide-react-native/icons/user-round";

import { useSession } from "../../../api";
import { Banner } from "../../../components/ui";

/** Shown to a signed-in user without a display name, whom the other seats see as "Player 2". */
export function DisplayNameBanner() {
  const { session } = useSession();
  return (
    session?.user.displayName === "" && (
      <Banner
        icon={UserRound}
        message="Choose the name your friends will see"
        onPress={() => router.navigate("/account")}
      />
    )
  );
}
