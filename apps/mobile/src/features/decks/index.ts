export { useShareAllDecks } from "./export/use-share-all-decks";
export { useOpenDraftDeck } from "./use-create-deck";
export { useDeckCount } from "./use-decks";
