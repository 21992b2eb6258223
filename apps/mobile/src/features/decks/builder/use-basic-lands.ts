import { listBasicLands } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import { isAvailableEntry } from "@cardloft/rules/deck";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useDatabase } from "../../../database";
import { isPoolDeck } from "../deck-details";
import type { Deck } from "../deck-queries";
import type { DeckEditor } from "./deck-editor";

/** Returns the set of most cards in a deck built from a draft, and null for any other deck. */
function getDraftedSetId(deck: Deck): string | null {
  const entries = isPoolDeck(deck) ? deck.entries.filter(isAvailableEntry) : [];
  const groups = [...groupBy(entries, ({ card }) => card.setId)];
  return groups.sort(([, first], [, second]) => second.length - first.length)[0]?.[0] ?? null;
}

/** Loads the five basic lands, in the drafted set's printings where it has them. */
export function useBasicLands(editor: DeckEditor) {
  const database = useDatabase();
  const setId = useStore(editor, ({ deck }) => getDraftedSetId(deck));
  return useQuery({
    queryKey: ["catalog", "basicLands", setId],
    queryFn: () => listBasicLands(database, setId),
  });
}
