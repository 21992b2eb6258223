import { getCardsByIds, listBoosterCards } from "@cardloft/catalog/queries";
import { groupBy } from "@cardloft/rules/arrays";
import { chooseBotPick, type BotDifficulty } from "@cardloft/rules/bots";
import type { Card, CardSet } from "@cardloft/rules/cards";
import {
  dealDraft,
  getPickPosition,
  isDraftFinished,
  listPickRecords,
  playRound,
  SEAT_NUMBERS,
  type Draft,
} from "@cardloft/rules/draft";
import { evaluateDraft, type DraftEvaluation } from "@cardloft/rules/evaluation";
import type { RandomSource } from "@cardloft/rules/random";

import type { AppDatabase } from "../../../database";
import type { PickRequest } from "../draft-session";

export const OWN_SEAT_NO = 1;

export interface DraftRow {
  id: string;
  setId: string;
  setName: string;
  difficulty: BotDifficulty;
  createdAt: number;
}

export interface OfflineDraft extends DraftRow {
  draft: Draft;
  /** By `seatNo - 1`. Empty until the draft is finished. */
  evaluations: DraftEvaluation[];
}

interface NewDraft extends Omit<DraftRow, "setId" | "setName"> {
  set: CardSet;
}

/** Deals and stores all packs of a new draft. */
export async function createOfflineDraft(
  database: AppDatabase,
  { set, ...fields }: NewDraft,
  random: RandomSource,
): Promise<OfflineDraft> {
  if (!set.isDraftable || set.boosterSlots === null) {
    throw new RangeError(`Set ${set.id} is not draftable`);
  }
  const row = { ...fields, setId: set.id, setName: set.name };
  const draft = dealDraft(await listBoosterCards(database, set.id), set.boosterSlots, random);
  const packRows = draft.openedPacks.flatMap((packs, packIndex) =>
    packs.map((pack, seatIndex) => ({
      draftId: row.id,
      packNo: packIndex + 1,
      openerSeatNo: seatIndex + 1,
      cardIds: JSON.stringify(pack.map((card) => card.id)),
    })),
  );
  await database.transaction().execute(async (transaction) => {
    await transaction.insertInto("drafts").values(row).execute();
    await transaction.insertInto("draftPacks").values(packRows).execute();
  });
  return { ...row, draft, evaluations: [] };
}

/** Returns null when the catalog lacks any card of the draft. */
async function readDraft(database: AppDatabase, draftId: string): Promise<Draft | null> {
  const packRows = await database
    .selectFrom("draftPacks")
    .select(["packNo", "cardIds"])
    .where("draftId", "=", draftId)
    .orderBy("packNo")
    .orderBy("openerSeatNo")
    .execute();
  const pickRows = await database
    .selectFrom("draftPicks")
    .select(["packNo", "pickNo", "cardId"])
    .where("draftId", "=", draftId)
    .orderBy("packNo")
    .orderBy("pickNo")
    .orderBy("seatNo")
    .execute();
  const packs = packRows.map((row) => ({ ...row, cardIds: JSON.parse(row.cardIds) as string[] }));
  const dealtCardIds = packs.flatMap((pack) => pack.cardIds);
  const cardById = await getCardsByIds(database, dealtCardIds);
  if (!dealtCardIds.every((cardId) => cardById.has(cardId))) {
    return null;
  }
  const toCards = (cardIds: string[]): Card[] => cardIds.flatMap((id) => cardById.get(id) ?? []);
  return {
    openedPacks: [...groupBy(packs, (pack) => pack.packNo).values()].map((seatPacks) =>
      seatPacks.map((pack) => toCards(pack.cardIds)),
    ),
    rounds: [...groupBy(pickRows, (row) => `${row.packNo}:${row.pickNo}`).values()].map((rows) =>
      toCards(rows.map((row) => row.cardId)),
    ),
  };
}

export async function getOfflineDraft(
  database: AppDatabase,
  draftId: string,
): Promise<OfflineDraft | "notFound" | "cardsUnavailable"> {
  const row = await database
    .selectFrom("drafts")
    .selectAll()
    .where("id", "=", draftId)
    .executeTakeFirst();
  if (row === undefined) {
    return "notFound";
  }
  const draft = await readDraft(database, draftId);
  if (draft === null) {
    return "cardsUnavailable";
  }
  const evaluationRows = await database
    .selectFrom("draftEvaluations")
    .select("evaluation")
    .where("draftId", "=", draftId)
    .orderBy("seatNo")
    .execute();
  const evaluations = evaluationRows.map(
    ({ evaluation }) => JSON.parse(evaluation) as DraftEvaluation,
  );
  return { ...row, draft, evaluations };
}

/**
 * Plays the user's pick and the seven bot picks, and stores the round in one transaction. Returns
 * `offlineDraft` unchanged when `request` is not for its current pick.
 */
export async function confirmOfflinePick(
  database: AppDatabase,
  offlineDraft: OfflineDraft,
  { request, random }: { request: PickRequest; random: RandomSource },
): Promise<OfflineDraft> {
  const { id: draftId, difficulty } = offlineDraft;
  const position = getPickPosition(offlineDraft.draft.rounds.length);
  if (request.packNo !== position.packNo || request.pickNo !== position.pickNo) {
    return offlineDraft;
  }
  const draft = playRound(offlineDraft.draft, (view, seatNo) =>
    seatNo === OWN_SEAT_NO ? request.cardId : chooseBotPick(view, difficulty, random).id,
  );
  const evaluations = isDraftFinished(draft)
    ? SEAT_NUMBERS.map((seatNo) => evaluateDraft(listPickRecords(draft, seatNo)))
    : [];
  const pickRows = (draft.rounds.at(-1) ?? []).map((card, seatIndex) => ({
    draftId,
    seatNo: seatIndex + 1,
    ...position,
    cardId: card.id,
  }));
  const evaluationRows = evaluations.map((evaluation, seatIndex) => ({
    draftId,
    seatNo: seatIndex + 1,
    evaluation: JSON.stringify(evaluation),
  }));
  await database.transaction().execute(async (transaction) => {
    await transaction.insertInto("draftPicks").values(pickRows).execute();
    if (evaluationRows.length > 0) {
      await transaction.insertInto("draftEvaluations").values(evaluationRows).execute();
    }
  });
  return { ...offlineDraft, draft, evaluations };
}
