export { LobbyScreen as default } from "../../features/draft";
