import { getCardsByIds } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import type { BotDifficulty } from "@cardloft/rules/bots";
import { getPickPosition, listPickRecords, SEAT_NUMBERS, type Draft } from "@cardloft/rules/draft";
import { evaluateDraft, type DraftEvaluation } from "@cardloft/rules/evaluation";

import type { AppDatabase } from "../../../database";
import type { DraftSeat } from "../draft-session";

export interface DraftRow {
  id: string;
  mode: "offline" | "online";
  setId: string;
  setName: string;
  difficulty: BotDifficulty;
  createdAt: number;
}

/** An offline draft in any state, or a finished online draft. */
export interface StoredDraft extends DraftRow {
  ownSeatNo: number;
  seats: DraftSeat[];
  draft: Draft;
  /** Indexes in the pool of `ownSeatNo`. */
  automaticPickIndexes: number[];
  /** By `seatNo - 1`. Empty until the draft is finished. */
  evaluations: DraftEvaluation[];
}

/** A `Draft` with card ids in place of cards. */
interface DraftCardIds {
  openedPacks: string[][][];
  rounds: string[][];
}

export function evaluateSeats(draft: Draft): DraftEvaluation[] {
  return SEAT_NUMBERS.map((seatNo) => evaluateDraft(listPickRecords(draft, seatNo)));
}

/** Returns null when the catalog lacks any card of the draft. */
export async function resolveDraftCards(
  database: AppDatabase,
  { openedPacks, rounds }: DraftCardIds,
): Promise<Draft | null> {
  const dealtCardIds = openedPacks.flat(2);
  const cardById = await getCardsByIds(database, dealtCardIds);
  if (!dealtCardIds.every((cardId) => cardById.has(cardId))) {
    return null;
  }
  const toCards = (cardIds: string[]) => cardIds.flatMap((id) => cardById.get(id) ?? []);
  return {
    openedPacks: openedPacks.map((packs) => packs.map(toCards)),
    rounds: rounds.map(toCards),
  };
}

/** Inserts the `drafts` row and the opened packs. */
export async function insertDraft(
  transaction: AppDatabase,
  storedDraft: StoredDraft,
): Promise<void> {
  const { id, mode, setId, setName, difficulty, ownSeatNo, createdAt, draft } = storedDraft;
  const seats = JSON.stringify(storedDraft.seats);
  const packRows = draft.openedPacks.flatMap((packs, packIndex) =>
    packs.map((pack, seatIndex) => ({
      draftId: id,
      packNo: packIndex + 1,
      openerSeatNo: seatIndex + 1,
      cardIds: JSON.stringify(pack.map((card) => card.id)),
    })),
  );
  await transaction
    .insertInto("drafts")
    .values({ id, mode, setId, setName, difficulty, ownSeatNo, seats, createdAt })
    .execute();
  await transaction.insertInto("draftPacks").values(packRows).execute();
}

/** Inserts the picks of the rounds from `startIndex` on, and the evaluations if there are any. */
export async function insertRounds(
  transaction: AppDatabase,
  { id: draftId, ownSeatNo, draft, automaticPickIndexes, evaluations }: StoredDraft,
  startIndex: number,
): Promise<void> {
  const pickRows = draft.rounds.slice(startIndex).flatMap((round, offset) =>
    round.map((card, seatIndex) => {
      const pickIndex = startIndex + offset;
      const seatNo = seatIndex + 1;
      const isAutomatic: 0 | 1 =
        seatNo === ownSeatNo && automaticPickIndexes.includes(pickIndex) ? 1 : 0;
      return { draftId, seatNo, ...getPickPosition(pickIndex), cardId: card.id, isAutomatic };
    }),
  );
  const evaluationRows = evaluations.map((evaluation, seatIndex) => ({
    draftId,
    seatNo: seatIndex + 1,
    evaluation: JSON.stringify(evaluation),
  }));
  await transaction.insertInto("draftPicks").values(pickRows).execute();
  if (evaluationRows.length > 0) {
    await transaction.insertInto("draftEvaluations").values(evaluationRows).execute();
  }
}

async function listOpenedPacks(database: AppDatabase, draftId: string): Promise<string[][][]> {
  const rows = await database
    .selectFrom("draftPacks")
    .select(["packNo", "cardIds"])
    .where("draftId", "=", draftId)
    .orderBy("packNo")
    .orderBy("openerSeatNo")
    .execute();
  return [...groupBy(rows, (row) => row.packNo).values()].map((packRows) =>
    packRows.map((row) => JSON.parse(row.cardIds) as string[]),
  );
}

async function listRounds(database: AppDatabase, draftId: string) {
  const rows = await database
    .selectFrom("draftPicks")
    .select(["packNo", "pickNo", "cardId", "isAutomatic"])
    .where("draftId", "=", draftId)
    .orderBy("packNo")
    .orderBy("pickNo")
    .orderBy("seatNo")
    .execute();
  return [...groupBy(rows, (row) => `${row.packNo}:${row.pickNo}`).values()];
}

async function listEvaluations(database: AppDatabase, draftId: string) {
  const rows = await database
    .selectFrom("draftEvaluations")
    .select("evaluation")
    .where("draftId", "=", draftId)
    .orderBy("seatNo")
    .execute();
  return rows.map(({ evaluation }) => JSON.parse(evaluation) as DraftEvaluation);
}

export async function getStoredDraft(
  database: AppDatabase,
  draftId: string,
): Promise<StoredDraft | "notFound" | "cardsUnavailable"> {
  const row = await database
    .selectFrom("drafts")
    .selectAll()
    .where("id", "=", draftId)
    .executeTakeFirst();
  if (row === undefined) {
    return "notFound";
  }
  const rounds = await listRounds(database, draftId);
  const draft = await resolveDraftCards(database, {
    openedPacks: await listOpenedPacks(database, draftId),
    rounds: rounds.map((picks) => picks.map((pick) => pick.cardId)),
  });
  if (draft === null) {
    return "cardsUnavailable";
  }
  return {
    ...row,
    seats: JSON.parse(row.seats) as DraftSeat[],
    draft,
    automaticPickIndexes: rounds.flatMap((picks, pickIndex) =>
      picks[row.ownSeatNo - 1]?.isAutomatic ? [pickIndex] : [],
    ),
    evaluations: await listEvaluations(database, draftId),
  };
}
