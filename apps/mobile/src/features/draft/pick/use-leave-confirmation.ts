import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useConfirmation } from "../../../components/ui";

/** Asks before the Back button, Android's back or the iOS edge swipe leaves the current screen. */
export function useLeaveConfirmation(): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: "Leave the draft?",
      message: "Your picks are saved. You can resume at this pack from Home or Draft.",
      confirmLabel: "Leave draft",
      cancelLabel: "Keep drafting",
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
