import { listCardsByIds, selectJsonValues } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { Card, GameCode } from "@cardloft/rules/cards";
import { createFooterScorer, NameIndex, type NameMatch } from "@cardloft/rules/scan";

import type { AppDatabase } from "../../database";

const MAX_CANDIDATE_COUNT = 5;
/** Names indexed between two queries, during which taps have to wait. */
const NAME_BATCH_SIZE = 2_000;

/** Indexes every full, face and printed name of `game`. */
export async function loadNameIndex(database: AppDatabase, game: GameCode): Promise<NameIndex> {
  const index = new NameIndex();
  let lastNameKey: string | undefined = "";
  while (lastNameKey !== undefined) {
    const rows: { nameKey: string }[] = await database
      .selectFrom("cardNames")
      .innerJoin("oracleCards", "oracleCards.oracleKey", "cardNames.oracleKey")
      .select("nameKey")
      .distinct()
      .where("game", "=", game)
      .where("nameKey", ">", lastNameKey)
      .orderBy("nameKey")
      .limit(NAME_BATCH_SIZE)
      .execute();
    index.addNameKeys(rows.map((row) => row.nameKey));
    lastNameKey = rows.at(-1)?.nameKey;
  }
  return index;
}

export interface CandidateRequest {
  game: GameCode;
  /** The best match first. */
  matches: NameMatch[];
  footerLines: string[];
  lockedSetId: string | null;
}

/**
 * Returns one printing of each of the likeliest cards. The footer chooses among the printings with
 * one name; without it, the printing that shows that name comes first, or else the default.
 */
export async function listCandidates(
  database: AppDatabase,
  { game, matches, footerLines, lockedSetId }: CandidateRequest,
): Promise<Card[]> {
  const rows = await database
    .selectFrom("cardNames")
    .innerJoin("oracleCards", "oracleCards.oracleKey", "cardNames.oracleKey")
    .innerJoin("printings", "printings.oracleKey", "cardNames.oracleKey")
    .innerJoin("cardSets", "cardSets.id", "printings.setId")
    .select(["nameKey", "cardNames.oracleKey", "printings.id", "code as setCode", "collectorNo"])
    .where("nameKey", "in", selectJsonValues(matches.map((match) => match.nameKey)))
    .where("oracleCards.game", "=", game)
    .$if(lockedSetId !== null, (query) => query.where("printings.setId", "=", lockedSetId))
    .orderBy("isDeckCard", "desc")
    .orderBy("kind")
    .orderBy(
      (builder) =>
        builder("printings.id", "=", builder.fn.coalesce("printingId", "defaultPrintingId")),
      "desc",
    )
    .orderBy("releaseDate", "desc")
    .orderBy("collectorIndex")
    .execute();

  const scoreFooter = createFooterScorer(footerLines);
  const rowsByNameKey = groupBy(rows, (row) => row.nameKey);
  const rankedRows = matches.flatMap(({ nameKey }) =>
    (rowsByNameKey.get(nameKey) ?? [])
      .map((row) => ({ ...row, footerScore: scoreFooter(row) }))
      .sort((first, second) => second.footerScore - first.footerScore),
  );
  const cardIds = [...groupBy(rankedRows, (row) => row.oracleKey).values()].map(([row]) => row.id);
  return listCardsByIds(database, cardIds.slice(0, MAX_CANDIDATE_COUNT));
}
