import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { showToast } from "../../components/ui";
import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { fitDeckName } from "./deck-details";
import { deleteDeck, restoreDeck, type Deck } from "./deck-queries";
import { getDeckPath, useCreateDeck } from "./use-create-deck";
import { useInvalidateDeck, useSaveDeck } from "./use-decks";

/** Returns the mutations of a whole deck. */
export function useDeckActions() {
  const database = useDatabase();
  const { now } = useServices();
  const invalidateDeck = useInvalidateDeck();

  const update = useMutation({ mutationFn: useSaveDeck() });
  const restoration = useMutation({
    mutationFn: (deck: Deck) => restoreDeck(database, deck.id, now()),
    onSuccess: (_, deck) => invalidateDeck(deck.id),
  });
  const deletion = useMutation({
    mutationFn: (deck: Deck) => deleteDeck(database, deck.id, now()),
    onSuccess: (_, deck) => {
      showToast(`Deleted ${deck.name}`, {
        action: { label: "Undo", onPress: () => restoration.mutate(deck) },
      });
      invalidateDeck(deck.id);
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
