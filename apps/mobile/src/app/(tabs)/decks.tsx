export { DecksScreen as default } from "../../features/decks";
