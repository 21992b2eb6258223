export { GameSwitcher } from "./game-switcher";
export { MODULE_APPEARANCES } from "./modules";
export { ACTIVE_GAME, useActiveGame, useIsGameAvailable } from "./use-active-game";
export { useTabGame } from "./use-tab-game";
