import { GAME_CODES, type GameCode } from "../cards";
import type { GameDefinition } from "./game-definition";
import { MAGIC } from "./magic";
import { POKEMON } from "./pokemon";

function definePlannedGame(code: GameCode, name: string): GameDefinition {
  return {
    code,
    name,
    status: "planned",
    modules: [],
    hasUniqueCardNames: true,
    variants: [],
    colorFilter: { label: "Colour", options: [] },
    typeFilter: { label: "Type", options: [] },
    rarityLabels: MAGIC.rarityLabels,
    boosterSlotTables: [],
    cardFace: "magic",
  };
}

const GAME_BY_CODE: Record<GameCode, GameDefinition> = {
  mtg: MAGIC,
  pokemon: POKEMON,
  yugioh: definePlannedGame("yugioh", "Yu-Gi-Oh!"),
  onepiece: definePlannedGame("onepiece", "One Piece"),
};

export function getGame(code: GameCode): GameDefinition {
  return GAME_BY_CODE[code];
}

export const GAMES = GAME_CODES.map(getGame);
