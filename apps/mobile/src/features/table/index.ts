export { GameScreen } from "./game/game-screen";
export { TableScreen } from "./table-screen";
