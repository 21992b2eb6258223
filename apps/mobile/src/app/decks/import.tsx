export { DeckImportScreen as default } from "../../features/decks";
