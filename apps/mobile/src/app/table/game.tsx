export { GameScreen as default } from "../../features/table";
