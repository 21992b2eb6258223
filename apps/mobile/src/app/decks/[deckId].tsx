export { DeckbuilderScreen as default } from "../../features/decks";
