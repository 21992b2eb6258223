export { GameSwitcher } from "./game-switcher";
export { MODULE_APPEARANCES } from "./modules";
export { ACTIVE_GAME, useActiveGame } from "./use-active-game";
