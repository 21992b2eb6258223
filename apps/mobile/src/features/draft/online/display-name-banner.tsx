import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";

import { useSession } from "../../../api";
import { Banner } from "../../../components/ui";
import { DisplayNameSheet } from "../../account";

/** Shown to a signed-in user without a display name, whom the other seats see as "Player 2". */
export function DisplayNameBanner() {
  const user = useSession().session?.user;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {user?.displayName === "" && (
        <Banner
          icon={UserRound}
          message="Choose the name your friends will see"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {user && isSheetOpen && (
        <DisplayNameSheet user={user} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
