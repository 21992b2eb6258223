import { useEffect, useState } from "react";

import type { Deck } from "../deck-queries";
import { useSaveDeck } from "../use-decks";
import { createDeckEditor, type DeckEditor } from "./deck-editor";
import { dismissUndoToast } from "./entry-commands";

/** Creates the editor of `storedDeck` for the lifetime of the calling component. */
export function useDeckEditor(storedDeck: Deck): DeckEditor {
  const saveDeck = useSaveDeck();
  const [editor] = useState(() => createDeckEditor(storedDeck, saveDeck));

  useEffect(() => editor.getState().adoptStoredDeck(storedDeck), [editor, storedDeck]);
  useEffect(() => dismissUndoToast, []);
  return editor;
}
