import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useDatabase } from "../../../database";
import { useServices } from "../../../services";
import { updateDeck, type Deck } from "../deck-queries";
import { DECKS_QUERY_KEY } from "../use-decks";
import { createDeckEditor, type DeckEditor } from "./deck-editor";
import { dismissUndoToast } from "./entry-commands";

/** Creates the editor of `storedDeck` for the lifetime of the calling component. */
export function useDeckEditor(storedDeck: Deck): DeckEditor {
  const database = useDatabase();
  const { now } = useServices();
  const queryClient = useQueryClient();
  const [editor] = useState(() =>
    createDeckEditor(storedDeck, async (deck) => {
      const updatedAt = await updateDeck(database, deck, now());
      // The screens below the Deckbuilder refetch once, when it closes, instead of after each tap.
      void queryClient.invalidateQueries({ queryKey: DECKS_QUERY_KEY, refetchType: "none" });
      return updatedAt;
    }),
  );

  useEffect(() => editor.getState().adoptStoredDeck(storedDeck), [editor, storedDeck]);
  useEffect(
    () => () => {
      dismissUndoToast();
      void queryClient.invalidateQueries({ queryKey: DECKS_QUERY_KEY });
    },
    [queryClient],
  );
  return editor;
}
