import {
  resolveCardReferences,
  type CardReference,
  type ResolvedReference,
} from "@cardloft/catalog/queries";
import {
  readRows,
  type CardIdentifiers,
  type FileLayout,
  type RowResult,
} from "@cardloft/formats/collection";
import type { CsvRow } from "@cardloft/formats/csv";
import { groupBy } from "@cardloft/rules/arrays";
import type { GameCode } from "@cardloft/rules/cards";
import { GAMES } from "@cardloft/rules/games";

import type { AppDatabase } from "../../../database/app-database";

const GAME_DETECTION_ROW_COUNT = 200;

export interface MatchedRow extends RowResult {
  game: GameCode;
  match: ResolvedReference | null;
}

function toCardReference(identifiers: CardIdentifiers): CardReference {
  const { cardId, tcgplayerId, cardmarketId, setCode, setName, collectorNo, name } = identifiers;
  return {
    id: cardId,
    tcgplayerId: Number(tcgplayerId) || undefined,
    cardmarketId: Number(cardmarketId) || undefined,
    setCode,
    setName,
    collectorNo,
    name,
  };
}

/** Reads `rows` and finds the printing of each. `defaultGame` applies unless a row names its game. */
export async function matchRows(
  database: AppDatabase,
  rows: CsvRow[],
  { layout, defaultGame }: { layout: FileLayout; defaultGame: GameCode },
): Promise<MatchedRow[]> {
  const matchedRows = readRows(rows, layout).map((result): MatchedRow => ({
    game: result.records[0]?.game ?? defaultGame,
    match: null,
    ...result,
  }));
  for (const [game, gameRows] of groupBy(matchedRows, (row) => row.game)) {
    const references = gameRows.map((row) => toCardReference(row.identifiers));
    const matches = await resolveCardReferences(database, references, game);
    gameRows.forEach((row, index) => (row.match = matches[index] ?? null));
  }
  return matchedRows;
}

/** Returns the game in which most of the first `rows` match. A tie goes to `activeGame`. */
export async function detectGame(
  database: AppDatabase,
  rows: CsvRow[],
  { layout, activeGame }: { layout: FileLayout; activeGame: GameCode },
): Promise<GameCode> {
  const otherGames = GAMES.filter(
    (game) => game.code !== activeGame && game.modules.includes("collection"),
  );
  let best = { game: activeGame, matchCount: 0 };
  for (const game of [activeGame, ...otherGames.map(({ code }) => code)]) {
    const sampleRows = rows.slice(0, GAME_DETECTION_ROW_COUNT);
    const matchedRows = await matchRows(database, sampleRows, { layout, defaultGame: game });
    const matchCount = matchedRows.filter(({ match }) => match?.card.game === game).length;
    if (matchCount > best.matchCount) {
      best = { game, matchCount };
    }
  }
  return best.game;
}
