import type { GameStore } from "../state/game-store";

export type GameSheetName = "menu" | "history" | "damage" | "phases" | "dice";

/** Props of a sheet over the game. Each is open for as long as it is mounted. */
export interface GameSheetProps {
  gameStore: GameStore;
  onClose: () => void;
}
