import { useEffect, useState } from "react";

import type { Deck } from "../deck-queries";
import { useDeckCosts } from "../use-deck-costs";
import { useSaveDeck } from "../use-decks";
import { createDeckEditor, type DeckEditor } from "./deck-editor";
import { dismissUndoToast } from "./entry-commands";

/** Creates the editor of `storedDeck` for the lifetime of the calling component. */
export function useDeckEditor(storedDeck: Deck): DeckEditor {
  const saveDeck = useSaveDeck();
  const costs = useDeckCosts(storedDeck);
  const [editor] = useState(() => createDeckEditor(storedDeck, saveDeck, costs));

  useEffect(() => editor.getState().adoptStoredDeck(storedDeck), [editor, storedDeck]);
  useEffect(() => editor.getState().setCosts(costs), [editor, costs]);
  useEffect(() => dismissUndoToast, []);
  return editor;
}
