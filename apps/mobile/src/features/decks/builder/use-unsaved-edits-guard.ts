import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useStore } from "zustand";

import { useConfirmation } from "../../../components/ui";
import type { DeckEditor } from "./deck-editor";

/** After a failed save, asks before the screen closes and discards the editor's state. */
export function useUnsavedEditsGuard(editor: DeckEditor): void {
  const hasSaveFailed = useStore(editor, (state) => state.hasSaveFailed);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasSaveFailed, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: "Leave without saving?",
      message: "Your latest changes couldn't be saved. Stay to try again, or to export the deck.",
      confirmLabel: "Lose the changes",
      cancelLabel: "Stay",
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
