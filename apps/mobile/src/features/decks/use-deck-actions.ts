import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { showToast } from "../../components/ui";
import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { fitDeckName } from "./deck-details";
import { deleteDeck, restoreDeck, updateDeck, type Deck } from "./deck-queries";
import { getDeckPath, useCreateDeck } from "./use-create-deck";
import { DECKS_QUERY_KEY } from "./use-decks";

/** Returns the mutations of a whole deck. */
export function useDeckActions() {
  const database = useDatabase();
  const { now } = useServices();
  const queryClient = useQueryClient();
  const invalidateDecks = () => queryClient.invalidateQueries({ queryKey: DECKS_QUERY_KEY });

  const update = useMutation({
    mutationFn: (deck: Deck) => updateDeck(database, deck, now()),
    onSuccess: invalidateDecks,
  });
  const restoration = useMutation({
    mutationFn: (deck: Deck) => restoreDeck(database, deck.id, now()),
    onSuccess: invalidateDecks,
  });
  const deletion = useMutation({
    mutationFn: (deck: Deck) => deleteDeck(database, deck.id, now()),
    onSuccess: (_, deck) => {
      showToast(`Deleted ${deck.name}`, {
        action: { label: "Undo", onPress: () => restoration.mutate(deck) },
      });
      // Not awaited: the refetch unmounts the Deckbuilder, which would drop its `onSuccess`.
      void invalidateDecks();
    },
  });
  const duplication = useCreateDeck((deckId) => {
    showToast("Deck duplicated", {
      action: { label: "Open", onPress: () => router.push(getDeckPath(deckId)) },
    });
  });

  return {
    updateDeck: update.mutate,
    deleteDeck: deletion.mutate,
    duplicateDeck: (deck: Deck) =>
      duplication.mutate({ ...deck, name: fitDeckName(deck.name, " (copy)") }),
  };
}
