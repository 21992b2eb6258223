import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useConfirmation, type ConfirmationRequest } from "../../components/ui";

/** Asks before the Back button, Android's back or the iOS edge swipe leaves the current screen. */
export function useLeaveConfirmation(request: ConfirmationRequest, onLeave?: () => void): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(true, async ({ data }) => {
    if (await requestConfirmation(request)) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });
}
