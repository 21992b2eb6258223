export { DeckbuilderScreen } from "./builder/deckbuilder-screen";
export { useShareAllDecks } from "./export/use-share-all-decks";
export { DeckImportScreen } from "./import/deck-import-screen";
export { DecksScreen } from "./list/decks-screen";
export { useOpenDraftDeck } from "./use-create-deck";
export { useDeckCount } from "./use-decks";
