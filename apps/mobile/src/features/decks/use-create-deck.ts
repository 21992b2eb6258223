import { getCardsByIds } from "@cardloft/catalog/queries";
import { mergeEntries } from "@cardloft/rules/deck";
import { router } from "expo-router";

import { useDatabase } from "../../database";
import { useExclusiveMutation } from "../../services";
import { FREE_DECK_LIMIT, useFeatureAccess } from "../access";
import { fitDeckName } from "./deck-details";
import { countDecks, findDraftDeckId, type NewDeck } from "./deck-queries";
import { DECKS_QUERY_KEY, useInsertDeck } from "./use-decks";

const CREATION_MUTATION_KEY = [...DECKS_QUERY_KEY, "create"];

export function getDeckPath(deckId: string) {
  return `/decks/${encodeURIComponent(deckId)}` as const;
}

/**
 * Returns the only function that creates decks. At the free limit it offers the unlock first, and
 * resolves to null instead of the new deck's id when the user does not get it.
 */
function useDeckFactory(): (deck: NewDeck) => Promise<string | null> {
  const database = useDatabase();
  const insertDeck = useInsertDeck();
  const { isUnlocked, requestAccess } = useFeatureAccess("unlimitedDecks");
  return async (deck) => {
    const hasFreeSlot = isUnlocked || (await countDecks(database)) < FREE_DECK_LIMIT;
    if (!hasFreeSlot && !(await requestAccess())) {
      return null;
    }
    return insertDeck(deck);
  };
}

/**
 * Runs `provideDeck` and calls `onSuccess` unless it resolves to null. A call during another
 * creation is ignored, so that a double tap makes one deck and cannot pass the limit.
 */
function useCreationMutation<Input>(
  provideDeck: (input: Input) => Promise<string | null>,
  onSuccess: (deckId: string) => void,
) {
  const { mutateOnce, isPending } = useExclusiveMutation({
    mutationKey: CREATION_MUTATION_KEY,
    mutationFn: provideDeck,
    onSuccess: (deckId) => deckId !== null && onSuccess(deckId),
  });
  return { mutate: mutateOnce, isPending };
}

/** Calls `onCreated` unless the deck limit refuses the deck. */
export function useCreateDeck(onCreated: (deckId: string) => void) {
  return useCreationMutation(useDeckFactory(), onCreated);
}

interface DraftPool {
  draftId: string;
  /** The name of a newly created deck. */
  name: string;
  /** One element per drafted copy. */
  poolCardIds: readonly string[];
}

/** Opens the deck built from a draft, first creating it with the whole pool in its sideboard. */
export function useOpenDraftDeck() {
  const database = useDatabase();
  const createDeck = useDeckFactory();
  const createDraftDeck = async ({ draftId, name, poolCardIds }: DraftPool) => {
    const cardById = await getCardsByIds(database, poolCardIds);
    const entries = mergeEntries(
      poolCardIds.map((cardId) => ({
        cardId,
        card: cardById.get(cardId) ?? null,
        zone: "side",
        count: 1,
      })),
    );
    return createDeck({
      game: "mtg",
      name: fitDeckName(name),
      format: "limited",
      sourceDraftId: draftId,
      entries,
    });
  };
  const { mutate, isPending } = useCreationMutation(
    async (pool: DraftPool) =>
      (await findDraftDeckId(database, pool.draftId)) ?? createDraftDeck(pool),
    (deckId) => router.navigate(getDeckPath(deckId)),
  );
  return { openDraftDeck: mutate, isPending };
}
