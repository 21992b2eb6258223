import { chooseBotPick, type BotDifficulty } from "@cardloft/rules/bots";
import type { Card, CardSet } from "@cardloft/rules/cards";
import {
  dealDraft,
  getPickIndex,
  isDraftFinished,
  playRound,
  SEAT_NUMBERS,
} from "@cardloft/rules/draft";
import type { RandomSource } from "@cardloft/rules/random";

import type { AppDatabase } from "../../../database";
import type { DraftSeat, PickRequest } from "../draft-session";
import {
  evaluateSeats,
  insertDraft,
  insertRounds,
  type StoredDraft,
} from "../history/stored-draft-queries";
import { getBotName, OWN_SEAT_NAME } from "../labels";

export const OFFLINE_SEAT_NO = 1;

interface NewDraft extends Pick<StoredDraft, "id" | "difficulty" | "createdAt"> {
  set: CardSet;
  boosterCards: Card[];
}

export function listOfflineSeats(difficulty: BotDifficulty): DraftSeat[] {
  return SEAT_NUMBERS.map((seatNo) =>
    seatNo === OFFLINE_SEAT_NO
      ? { seatNo, name: OWN_SEAT_NAME, botDifficulty: null }
      : { seatNo, name: getBotName(seatNo), botDifficulty: difficulty },
  );
}

/** Deals and stores all packs of a new draft. */
export async function createOfflineDraft(
  database: AppDatabase,
  { set, boosterCards, ...fields }: NewDraft,
  random: RandomSource,
): Promise<StoredDraft> {
  if (!set.isDraftable || set.boosterSlots === null) {
    throw new RangeError(`Set ${set.id} is not draftable`);
  }
  const storedDraft: StoredDraft = {
    ...fields,
    mode: "offline",
    setId: set.id,
    setName: set.name,
    ownSeatNo: OFFLINE_SEAT_NO,
    seats: listOfflineSeats(fields.difficulty),
    draft: dealDraft(boosterCards, set.boosterSlots, random),
    automaticPickIndexes: [],
    evaluations: [],
  };
  await database.transaction().execute((transaction) => insertDraft(transaction, storedDraft));
  return storedDraft;
}

/**
 * Plays the user's pick and the seven bot picks, and stores the round atomically. Returns
 * `offlineDraft` unchanged when `request` is not for its current pick.
 */
export async function confirmOfflinePick(
  database: AppDatabase,
  offlineDraft: StoredDraft,
  { request, random }: { request: PickRequest; random: RandomSource },
): Promise<StoredDraft> {
  const { difficulty, ownSeatNo } = offlineDraft;
  const roundIndex = offlineDraft.draft.rounds.length;
  if (getPickIndex(request) !== roundIndex) {
    return offlineDraft;
  }
  const draft = playRound(offlineDraft.draft, (view, seatNo) =>
    seatNo === ownSeatNo ? request.cardId : chooseBotPick(view, difficulty, random).id,
  );
  const evaluations = isDraftFinished(draft) ? evaluateSeats(draft) : [];
  const nextDraft = { ...offlineDraft, draft, evaluations };
  const storeRound = (target: AppDatabase) => insertRounds(target, nextDraft, roundIndex);
  // Without evaluations the round is one statement, which is atomic by itself.
  await (evaluations.length > 0
    ? database.transaction().execute(storeRound)
    : storeRound(database));
  return nextDraft;
}
